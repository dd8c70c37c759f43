import { range } from 'es-toolkit';

import { DHIKR_PHRASES } from '@/constants/dhikr';
import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { continueWithGrace, getReminderPhrase, isGraceAvailable } from '@/services/reminder/reminder-service';
import { restartPhone } from '@/test/support/test-phone';
import { createPhoneAtLimit, spendMinutesInApp } from '@/test/support/usage';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/local-date';

async function createPhoneInGrace() {
  const phone = await createPhoneAtLimit();
  await continueWithGrace(phone, phone.screenGuard.getRequest());
  return phone;
}

test.each([
  [10 * MINUTE_MS - 1000, 'app'],
  [10 * MINUTE_MS, 'request'],
])('%i ms into the grace, the phone shows the %s', async (elapsedMs, expectedType) => {
  const phone = await createPhoneInGrace();
  phone.clock.advance(elapsedMs);
  expect(phone.screenGuard.getForeground().type).toBe(expectedType);
});

test('the nine taps are three of each phrase', () => {
  const { subhanallah, alhamdulillah, allahuAkbar } = DHIKR_PHRASES;
  const expectedPhrases = [subhanallah, alhamdulillah, allahuAkbar].flatMap((phrase) => [phrase, phrase, phrase]);
  expect(range(9).map(getReminderPhrase)).toEqual(expectedPhrases);
});

test('a second grace on the same day does not reveal the app', async () => {
  const phone = await createPhoneInGrace();
  phone.clock.advance(10 * MINUTE_MS);
  await continueWithGrace(phone, phone.screenGuard.getRequest());
  expect(phone.screenGuard.getRequest()).toMatchObject({ type: 'reminder' });
});

test('each category has its own grace', async () => {
  expect(await isGraceAvailable(await createPhoneInGrace(), 'games')).toBe(true);
});

test('the used grace survives a restart', async () => {
  expect(await isGraceAvailable(restartPhone(await createPhoneInGrace()), 'social')).toBe(false);
});

test('the grace is available again after the process was stopped overnight', async () => {
  const phone = await createPhoneInGrace();
  phone.screenGuard.goHome();
  phone.screenGuard.setServiceRunning(false);
  phone.clock.advance(17 * HOUR_MS);
  phone.screenGuard.setServiceRunning(true);
  expect(await isGraceAvailable(phone, 'social')).toBe(true);
});

test('moving the wall clock forward a day does not renew the grace', async () => {
  const phone = await createPhoneInGrace();
  phone.clock.advance(10_000);
  phone.clock.setWallClock(phone.clock.getNowMs() + DAY_MS);
  expect(await isGraceAvailable(phone, 'social')).toBe(false);
});

test('a reboot ends the grace period', async () => {
  const phone = await createPhoneInGrace();
  phone.clock.reboot();
  spendMinutesInApp(phone, SAMPLE_APPS.instagram, 1);
  expect(phone.screenGuard.getRequest()).toMatchObject({ type: 'reminder' });
});
