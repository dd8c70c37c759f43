import { collectGuardEvents } from '@/services/guard/guard-events';
import { isRecentRun } from '@/services/guard/guard-liveness';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { preferencesRecord } from '@/services/preferences/preferences-service';
import { createTestPhone } from '@/test/support/test-phone';
import { createPhoneAtLimit } from '@/test/support/usage';

test('the labels are the texts that the guard shows without JavaScript', async () => {
  const phone = createTestPhone();
  await syncGuardPolicy(phone);

  expect(phone.screenGuard.getPolicy().labels).toMatchObject({
    serviceChannelName: 'Jeda in the background',
    alertChannelName: 'Limits and protection',
    serviceNotification: { title: 'Jeda is on', body: 'Everything it counts stays on this phone.' },
    limitWarnings: {
      games: { title: 'Games: 5 minutes or less left', body: 'A good moment to finish what you are doing.' },
    },
    protectionPaused: { title: 'Protection paused — permission needed', body: 'Open Jeda to turn it back on.' },
    overlayTitles: { reminder: 'Time to pause', prayerPause: 'It is time to pray', block: 'This content is hidden' },
    overlayButton: 'Open',
  });
});

test('the labels follow the language of the app', async () => {
  const phone = createTestPhone();
  await phone.repository.update(preferencesRecord, (preferences) => ({ ...preferences, language: 'id' }));
  await syncGuardPolicy(phone);

  expect(phone.screenGuard.getPolicy().labels.overlayButton).toBe('Buka');
});

test('a slow sync does not replace a newer policy', async () => {
  const phone = createTestPhone();
  const { setPolicy } = phone.screenGuard;
  jest.spyOn(phone.screenGuard, 'setPolicy').mockImplementationOnce(async (policy) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    await setPolicy(policy);
  });
  await Promise.all([syncGuardPolicy(phone), setDailyMinutes(phone, { games: 5 })]);

  expect(phone.screenGuard.getPolicy().limitSchedules.games).toEqual([{ fromDate: '2027-01-15', dailyMinutes: 5 }]);
});

test('collected events are acknowledged', async () => {
  const phone = await createPhoneAtLimit();
  phone.screenGuard.goHome();
  await collectGuardEvents(phone);

  expect(await phone.screenGuard.getEvents()).toEqual([]);
});

test.each([
  [10_000, true],
  [10_001, false],
  [-10_001, false],
])('a run with an age of %i ms is recent: %s', (ageMs, isExpectedRecent) => {
  const { clock } = createTestPhone();

  expect(isRecentRun(clock, clock.getNowMs() - ageMs)).toBe(isExpectedRecent);
});
