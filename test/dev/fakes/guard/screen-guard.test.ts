import { createFakeClock } from '@/dev/fakes/clock';
import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { createFakeScreenGuard } from '@/dev/fakes/guard/screen-guard';
import { createMemoryStorage } from '@/dev/fakes/key-value-store';
import { createFakePermissions } from '@/dev/fakes/permissions';
import basePolicy from '@/test/fixtures/guard/base-policy.json';
import { PERMISSION_NAMES } from '@/types/permissions';
import { MINUTE_MS } from '@/utils/local-date';

function createPhone(storage = createMemoryStorage()) {
  const startMs = Date.parse('2026-03-02T10:00:00+07:00');
  const clock = createFakeClock(storage, { startMs, timeZone: 'Asia/Jakarta' });
  const permissions = createFakePermissions(storage, PERMISSION_NAMES);
  return { storage, clock, guard: createFakeScreenGuard({ clock, permissions, storage }) };
}

async function reachLimit({ guard, clock }) {
  const social = [{ fromDate: '2026-03-02', dailyMinutes: 5 }];
  await guard.setPolicy({ ...basePolicy, limitSchedules: { ...basePolicy.limitSchedules, social } });
  guard.openApp(SAMPLE_APPS.instagram.packageName);
  clock.advance(6 * MINUTE_MS);
}

test('the state survives a reload of the preview', async () => {
  const phone = createPhone();
  await reachLimit(phone);

  expect(createPhone(phone.storage).guard.getForeground()).toEqual(phone.guard.getForeground());
});

test('request listeners are called once for a request that stays open', async () => {
  const phone = createPhone();
  const listener = jest.fn();
  phone.guard.subscribeToRequest(listener);

  await reachLimit(phone);
  phone.clock.advance(MINUTE_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('event listeners are called when an event is logged', async () => {
  const phone = createPhone();
  const listener = jest.fn();
  await reachLimit(phone);
  phone.guard.subscribeToEvents(listener);

  phone.guard.goHome();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('seeded usage is returned for dates in the range only', async () => {
  const { guard } = createPhone();
  guard.seedUsage('2026-02-20', { games: MINUTE_MS });
  guard.seedUsage('2026-03-01', { social: MINUTE_MS });

  expect(await guard.getDailyUsage('2026-02-24', '2026-03-02')).toEqual([
    { date: '2026-03-01', durationsMs: { social: MINUTE_MS, messaging: 0, games: 0 } },
  ]);
});
