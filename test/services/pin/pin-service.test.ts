import { ValiError } from 'valibot';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { AuthorizationRequiredError, requireAuthorization } from '@/services/pin/authorization';
import { enterPin, getPinStatus, removeEndedLockout, removePin, setPin } from '@/services/pin/pin-service';
import { guardLogRecord } from '@/services/protection/protection-records';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/utils/local-date';

import { enterWrongPins, setUpLockedPin, TEST_PIN, WRONG_PIN } from './pin-fixtures';

let phone: FakePhone;

beforeEach(async () => {
  phone = createTestPhone();
  await setUpLockedPin(phone);
});

const getRemainingMs = async (services = phone) => (await getPinStatus(services)).lockoutRemainingMs;
const expectRefusal = (services = phone) =>
  expect(requireAuthorization(services, 'changeLimit')).rejects.toThrow(AuthorizationRequiredError);

describe('storage', () => {
  test('the secure store does not hold the digits', async () => {
    expect(await phone.secureStore.getValue('pin')).not.toContain(TEST_PIN);
  });

  test.each(['salt', 'hash'])('a stored PIN with an empty %s is invalid', async (fieldName) => {
    const storedPin = JSON.parse(await phone.secureStore.getValue('pin'));
    storedPin.digest[fieldName] = '';
    await phone.secureStore.setValue('pin', JSON.stringify(storedPin));

    await expect(getPinStatus(phone)).rejects.toThrow(ValiError);
  });

  test('the same PIN has another hash on another phone', async () => {
    const otherPhone = createTestPhone();
    await setPin(otherPhone, TEST_PIN);
    const readHash = async (services) => JSON.parse(await services.secureStore.getValue('pin')).digest.hash;

    expect(await readHash(otherPhone)).not.toBe(await readHash(phone));
  });

  test('the repository, which is exported, holds nothing of the PIN', async () => {
    expect(await phone.repository.readAll()).toEqual({});
  });

  test.each([{ digest: {} }, { lockout: {} }, { failedAttemptCount: '0' }])(
    'a value with the damage %j does not count as no PIN',
    async (damage) => {
      const storedPin = JSON.parse(await phone.secureStore.getValue('pin'));
      await phone.secureStore.setValue('pin', JSON.stringify({ ...storedPin, ...damage }));

      await expect(requireAuthorization(phone, 'changeLimit')).rejects.toThrow(ValiError);
    },
  );

  test('a PIN that breaks a rule is not stored', async () => {
    const newPhone = createTestPhone();

    await expect(setPin(newPhone, '123456')).rejects.toThrow('ascending');
    expect((await getPinStatus(newPhone)).isSet).toBe(false);
  });

  test('a changed PIN replaces the old one', async () => {
    await enterPin(phone, TEST_PIN);
    await setPin(phone, '730194');

    expect([await enterPin(phone, TEST_PIN), await enterPin(phone, '730194')]).toEqual(['wrong', 'accepted']);
  });

  test('nothing is protected after the PIN is removed', async () => {
    await enterPin(phone, TEST_PIN);
    await removePin(phone);

    await expect(requireAuthorization(restartPhone(phone), 'changeLimit')).resolves.toBeUndefined();
  });
});

describe('lockout', () => {
  test('acceptance check 5: five wrong entries lock entry for 5 minutes', async () => {
    await enterWrongPins(phone, 5);

    phone.clock.advance(5 * MINUTE_MS - 1);
    expect(await enterPin(phone, TEST_PIN)).toBe('refused');
    phone.clock.advance(1);
    expect(await enterPin(phone, TEST_PIN)).toBe('accepted');
  });

  test('the correct PIN authorizes nothing during a lockout', async () => {
    await enterWrongPins(phone, 5);
    await enterPin(phone, TEST_PIN);

    await expectRefusal();
  });

  test('290 s remain after the wall clock moves 24 h and the monotonic clock 10 s', async () => {
    await enterWrongPins(phone, 5);
    phone.clock.advance(10 * SECOND_MS);
    phone.clock.setWallClock(phone.clock.getNowMs() + DAY_MS);

    expect(await getRemainingMs()).toBe(290 * SECOND_MS);
  });

  test('four wrong entries, a restart and a fifth lock entry', async () => {
    await enterWrongPins(phone, 4);

    expect(await enterPin(restartPhone(phone), WRONG_PIN)).toBe('lockedOut');
  });

  test('the countdown continues after a restart', async () => {
    await enterWrongPins(phone, 5);
    phone.clock.advance(MINUTE_MS);

    expect(await getRemainingMs(restartPhone(phone))).toBe(4 * MINUTE_MS);
  });

  test('a reboot restarts the lockout', async () => {
    await enterWrongPins(phone, 5);
    phone.clock.advance(4 * MINUTE_MS);
    phone.clock.reboot();

    expect(await getRemainingMs(restartPhone(phone))).toBe(5 * MINUTE_MS);
  });

  test('concurrent entries get five checks in total', async () => {
    const pins = [...Array(5).fill(WRONG_PIN), TEST_PIN];

    const results = await Promise.all(pins.map((pin) => enterPin(phone, pin)));

    expect(results).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'lockedOut', 'refused']);
  });

  test.each([TEST_PIN, WRONG_PIN])('the entry %s gives no result when it cannot be counted', async (pin) => {
    phone.secureStore.setValue = () => Promise.reject(new Error('No space left on device'));

    await expect(enterPin(phone, pin)).rejects.toThrow('No space left on device');
    await expectRefusal();
  });

  test('a correct entry resets the count of wrong ones', async () => {
    await enterWrongPins(phone, 4);
    await enterPin(phone, TEST_PIN);

    expect((await getPinStatus(phone)).remainingAttemptCount).toBe(5);
  });

  test('five more wrong entries after a lockout start another', async () => {
    await enterWrongPins(phone, 5);
    phone.clock.advance(5 * MINUTE_MS);
    await enterWrongPins(phone, 5);

    expect(await getRemainingMs()).toBe(5 * MINUTE_MS);
  });

  test('each wrong entry uses one attempt', async () => {
    await enterWrongPins(phone, 2);

    expect((await getPinStatus(phone)).remainingAttemptCount).toBe(3);
  });

  test.each([
    [5, 0],
    [4, 5],
  ])('a launch %i minutes into a lockout leaves %i minutes after a reboot', async (elapsedMinutes, expectedMinutes) => {
    await enterWrongPins(phone, 5);
    phone.clock.advance(elapsedMinutes * MINUTE_MS);
    await removeEndedLockout(phone);
    phone.clock.reboot();

    expect(await getRemainingMs()).toBe(expectedMinutes * MINUTE_MS);
  });

  test('the removal of an ended lockout keeps the PIN', async () => {
    await enterWrongPins(phone, 5);
    phone.clock.advance(5 * MINUTE_MS);
    await removeEndedLockout(phone);

    expect((await getPinStatus(phone)).isSet).toBe(true);
  });

  test('a launch without a PIN sets none', async () => {
    const newPhone = createTestPhone();
    await removeEndedLockout(newPhone);

    expect((await getPinStatus(newPhone)).isSet).toBe(false);
  });

  test('a launch without a lockout writes nothing', async () => {
    const setValue = jest.spyOn(phone.secureStore, 'setValue');
    await removeEndedLockout(phone);

    expect(setValue).not.toHaveBeenCalled();
  });

  test('a lockout is logged once', async () => {
    await enterWrongPins(phone, 7);

    expect(await phone.repository.read(guardLogRecord)).toMatchObject([{ type: 'pinLockout' }]);
  });
});

describe('authorization', () => {
  test('a correct entry authorizes', async () => {
    await enterPin(phone, TEST_PIN);

    await expect(requireAuthorization(phone, 'changeLimit')).resolves.toBeUndefined();
  });

  test.each([
    [2 * MINUTE_MS - 1, true],
    [2 * MINUTE_MS, false],
  ])('%i ms after an entry, isUnlocked is %s', async (elapsedMs, isExpectedUnlocked) => {
    await enterPin(phone, TEST_PIN);
    phone.clock.advance(elapsedMs);

    expect((await getPinStatus(phone)).isUnlocked).toBe(isExpectedUnlocked);
  });

  test('a wrong entry does not authorize', async () => {
    await enterPin(phone, WRONG_PIN);

    await expectRefusal();
  });

  test('an entry expires although the wall clock is set back', async () => {
    await enterPin(phone, TEST_PIN);
    phone.clock.advance(2 * MINUTE_MS);
    phone.clock.setWallClock(phone.clock.getNowMs() - DAY_MS);

    await expectRefusal();
  });

  test('an entry ends when the app leaves the foreground', async () => {
    await enterPin(phone, TEST_PIN);
    phone.lifecycle.setForeground(false);

    await expectRefusal();
  });

  test('an entry does not resume when the app returns', async () => {
    await enterPin(phone, TEST_PIN);
    phone.lifecycle.setForeground(false);
    phone.lifecycle.setForeground(true);

    await expectRefusal();
  });

  test('an entry is accepted when the PIN was removed while the keypad was open', async () => {
    expect(await enterPin(createTestPhone(), WRONG_PIN)).toBe('accepted');
  });

  test('an entry whose check finishes in the background does not authorize', async () => {
    const entry = enterPin(phone, TEST_PIN);
    phone.lifecycle.setForeground(false);
    await entry;
    phone.lifecycle.setForeground(true);

    await expectRefusal();
  });

  test('an entry ends with the process', async () => {
    await enterPin(phone, TEST_PIN);

    await expectRefusal(restartPhone(phone));
  });
});
