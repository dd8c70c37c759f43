import type { FakePhone } from '@/dev/fakes/fake-phone';
import { deleteAllData } from '@/services/data/deletion-service';
import { createExportText } from '@/services/data/export-service';
import { replaceGuardSettings, syncGuardPolicy } from '@/services/guard/guard-policy';
import { setAppCategory } from '@/services/limits/app-assignment-service';
import { getLimits } from '@/services/limits/current-limits';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { guardLogRecord, protectionSettingsRecord } from '@/services/protection/protection-records';
import { setProtectionEnabled, setSensitivity } from '@/services/protection/protection-service';
import { createPrayerPhone } from '@/test/support/prayer-phone';
import { importText } from '@/test/support/stored-data';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

const COPY_KEY = 'guard.settings';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createPrayerPhone({ pauseMinutes: 10 });
  await setDailyMinutes(phone, { games: 30 });
  await setAppCategory(phone, { packageName: 'com.android.chrome', category: 'social' });
  await setProtectionEnabled(phone, true);
});

const damageRecord = (key: string) => phone.storage.setItem(`app/${key}`, '{');
const listLogTypes = async () => (await phone.repository.read(guardLogRecord)).map((entry) => entry.type);
const getGamesMinutes = async () => (await getLimits(phone)).games.dailyMinutes;

describe.each(['limits', 'app-choices', 'protectionSettings', 'prayer-settings'])('a damaged %s record', (key) => {
  beforeEach(() => damageRecord(key));

  test('leaves the policy as it was', async () => {
    const policy = phone.screenGuard.getPolicy();
    await syncGuardPolicy(phone);

    expect(phone.screenGuard.getPolicy()).toEqual(policy);
  });

  test('is logged once', async () => {
    await syncGuardPolicy(phone);
    await syncGuardPolicy(phone);

    expect(await listLogTypes()).toEqual(['settingRestored']);
  });
});

test('a record that an earlier process set aside is restored', async () => {
  damageRecord('limits');
  await getLimits(phone);
  phone = restartPhone(phone);
  await syncGuardPolicy(phone);

  expect(await getGamesMinutes()).toBe(30);
});

test('the loss of the whole database leaves the policy as it was', async () => {
  const policy = phone.screenGuard.getPolicy();
  await phone.keyValueStore.removeKeys(await phone.keyValueStore.listKeys());
  phone = restartPhone(phone);
  await syncGuardPolicy(phone);

  expect(phone.screenGuard.getPolicy()).toEqual(policy);
});

test('a change to a damaged record applies to its last value', async () => {
  damageRecord('protectionSettings');
  await setSensitivity(phone, 'high');

  expect(await phone.repository.read(protectionSettingsRecord)).toEqual({ isEnabled: true, sensitivity: 'high' });
});

test('a record whose copy is invalid too is logged once as lost', async () => {
  damageRecord('limits');
  await phone.secureStore.setValue(COPY_KEY, '{"limits":7}');
  await syncGuardPolicy(phone);
  await syncGuardPolicy(phone);

  expect(await listLogTypes()).toEqual(['settingLost']);
});

describe.each(['getValue', 'setValue'] as const)('when %s fails for the copy', (methodName) => {
  const error = new Error('Keystore is unavailable');

  beforeEach(async () => {
    const runMethod = phone.secureStore[methodName];
    phone.secureStore[methodName] = (key, value) => (key === COPY_KEY ? Promise.reject(error) : runMethod(key, value));
    await setDailyMinutes(phone, { games: 5 });
  });

  test('the policy still reaches the guard', () => {
    expect(phone.screenGuard.getPolicy().limitSchedules.games).toMatchObject([{ dailyMinutes: 5 }]);
  });

  test('the error is logged', () => {
    expect(phone.system.loggedErrors).toEqual([error]);
  });
});

test('an unchanged copy is not written again', async () => {
  const setValue = jest.spyOn(phone.secureStore, 'setValue');
  await syncGuardPolicy(phone);

  expect(setValue).not.toHaveBeenCalled();
});

test('a phone without settings gets no copy', async () => {
  const newPhone = createTestPhone();
  await syncGuardPolicy(newPhone);

  expect(await newPhone.secureStore.getValue(COPY_KEY)).toBeNull();
});

test('importing a file without limits does not restore the previous ones', async () => {
  await importText(phone, await createExportText(createTestPhone()));

  expect(await getGamesMinutes()).toBe(0);
});

test('deleted limits are not restored', async () => {
  await deleteAllData(phone);
  await syncGuardPolicy(phone);

  expect(await getGamesMinutes()).toBe(0);
});

test('a failed replacement keeps the copy', async () => {
  const copyText = await phone.secureStore.getValue(COPY_KEY);
  await expect(replaceGuardSettings(phone, () => Promise.reject(new Error('disk is full')))).rejects.toThrow('full');

  expect(await phone.secureStore.getValue(COPY_KEY)).toBe(copyText);
});
