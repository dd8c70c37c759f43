import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues } from 'es-toolkit';

import { createFakeClock } from '@/dev/fakes/clock';
import { createSampleApp } from '@/dev/fakes/guard/sample-apps';
import { createFakeScreenGuard } from '@/dev/fakes/guard/screen-guard';
import { createMemoryStorage } from '@/dev/fakes/key-value-store';
import { createFakePermissions } from '@/dev/fakes/permissions';
import { PERMISSION_NAMES } from '@/types/permissions';
import { MINUTE_MS, SECOND_MS } from '@/utils/local-date';

// ScenarioTest.kt replays the same files against the Kotlin core. docs/guard.md describes the format.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../../fixtures/guard');

function readFixture(fileName) {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));
}

function toMinutes(durationsMs) {
  return mapValues(durationsMs, (durationMs) => Math.round(durationMs / MINUTE_MS));
}

function describeForeground(foreground) {
  if (foreground.type === 'app') return foreground.app.packageName;
  return foreground.type === 'request' ? foreground.request.type : foreground.type;
}

async function createStepHandlers(startTime) {
  const storage = createMemoryStorage();
  const clock = createFakeClock(storage, { startMs: Date.parse(startTime), timeZone: 'Asia/Jakarta' });
  const permissions = createFakePermissions(storage, PERMISSION_NAMES);
  const guard = createFakeScreenGuard({ clock, permissions, storage });
  const setPolicy = (changes) => guard.setPolicy({ ...guard.getPolicy(), ...changes });
  guard.goHome();
  await setPolicy(readFixture('base-policy.json'));
  const firstUsageDay = await guard.getUsageDay();

  const observePhone = async () => {
    const status = await guard.getStatus();
    const usageDay = await guard.getUsageDay();
    const days = await guard.getDailyUsage('0000-01-01', '9999-12-31');
    return {
      foreground: describeForeground(guard.getForeground()),
      request: guard.getRequest(),
      usageMinutes: toMinutes(usageDay.durationsMs),
      dailyMinutes: Object.fromEntries(days.map(({ date, durationsMs }) => [date, toMinutes(durationsMs)])),
      isSameUsageDay: usageDay.id === firstUsageDay.id,
      events: await guard.getEvents(),
      notifications: guard.getNotifications().map(({ title }) => title),
      isSampling: status.lastFrameAt !== null && clock.getNowMs() - status.lastFrameAt <= 2 * SECOND_MS,
      wasActivityStartBlocked: status.wasActivityStartBlocked,
    };
  };

  return {
    setPolicy,
    startGrace: (category) => {
      const untilElapsedMs = clock.getElapsedRealtimeMs() + 10 * MINUTE_MS;
      return setPolicy({ graceDeadlines: { [category]: { bootCount: clock.getBootCount(), untilElapsedMs } } });
    },
    addPrayerPause: ({ prayer, startTime: pauseTime, minutes }) => {
      const startsAt = Date.parse(pauseTime);
      const endsAt = startsAt + minutes * MINUTE_MS;
      return setPolicy({ prayerPauses: [{ prayer, date: pauseTime.slice(0, 10), startsAt, endsAt }] });
    },
    setTapCount: (tapCount) => guard.setReminderTapCount(guard.getRequest().id, tapCount),
    finishRequest: (resolution) => guard.finishRequest(guard.getRequest().id, resolution),
    acknowledgeEvents: async () => guard.acknowledgeEvents((await guard.getEvents()).map(({ id }) => id)),
    removeDeviceAdmin: guard.removeDeviceAdmin,
    clearData: guard.clearData,
    waitSeconds: (seconds) => clock.advance(seconds * SECOND_MS),
    waitMinutes: (minutes) => clock.advance(minutes * MINUTE_MS),
    shiftWallClockMinutes: (minutes) => clock.setWallClock(clock.getNowMs() + minutes * MINUTE_MS),
    setTimeZone: clock.setTimeZone,
    reboot: clock.reboot,
    openApp: (packageNames) => guard.openApp(...packageNames),
    goHome: guard.goHome,
    openRequest: guard.openRequest,
    setScreenOn: guard.setScreenOn,
    setLocked: guard.setLocked,
    setInCall: guard.setInCall,
    setServiceRunning: guard.setServiceRunning,
    setDeviceProfile: guard.setDeviceProfile,
    installApp: ({ packageName, systemCategory }) =>
      guard.installApp(createSampleApp(packageName, packageName, systemCategory)),
    uninstallApp: guard.uninstallApp,
    showContent: ({ score, survivesBack }) => guard.showContent(score, { survivesBack }),
    revokePermission: (name) => permissions.setGranted(name, false),
    grantPermission: (name) => permissions.setGranted(name, true),
    expect: async (expected) => {
      const observed = await observePhone();
      expect(observed).toMatchObject(expected);
      if (expected.dailyMinutes) expect(Object.keys(observed.dailyMinutes)).toEqual(Object.keys(expected.dailyMinutes));
    },
  };
}

const scenarioFileNames = readdirSync(FIXTURE_DIRECTORY).filter((fileName) => fileName.endsWith('.scenarios.json'));

describe.each(scenarioFileNames)('%s', (fileName) => {
  test.each(readFixture(fileName).map((scenario) => [scenario.name, scenario]))('%s', async (_name, scenario) => {
    const stepHandlers = await createStepHandlers(scenario.startTime);

    for (const [stepName, argument] of scenario.steps.flatMap(Object.entries)) await stepHandlers[stepName](argument);
  });
});
