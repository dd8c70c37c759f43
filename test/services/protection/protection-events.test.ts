import { storeProtectionEvents } from '@/services/protection/protection-events';
import { blockEventsFamily, guardLogRecord } from '@/services/protection/protection-records';
import { createTestPhone } from '@/test/support/test-phone';
import type { GuardEvent } from '@/types/guard';

const AT = Date.parse('2027-01-15T23:59:00+07:00');
const BLOCK: GuardEvent = { id: 'block', at: AT, type: 'contentBlocked', packageName: 'com.android.chrome' };
const CLOCK_CHANGE: GuardEvent = { id: 'clock', at: AT, type: 'clockChanged', shiftMs: -60_000 };

test('a block event holds only its id, time and package', async () => {
  const phone = createTestPhone();

  await storeProtectionEvents(phone, [BLOCK]);

  expect(await phone.repository.readAll()).toEqual({
    'blockEvents/2027-01-15': [{ id: 'block', at: AT, packageName: 'com.android.chrome' }],
  });
});

test('block events are divided at local midnight', async () => {
  const phone = createTestPhone();

  await storeProtectionEvents(phone, [BLOCK, { ...BLOCK, id: 'later', at: AT + 60_000 }]);

  expect(await phone.repository.listIds(blockEventsFamily)).toEqual(['2027-01-15', '2027-01-16']);
});

test('events that are delivered twice are stored once', async () => {
  const phone = createTestPhone();
  await storeProtectionEvents(phone, [BLOCK, CLOCK_CHANGE]);
  const records = await phone.repository.readAll();

  await storeProtectionEvents(phone, [BLOCK, CLOCK_CHANGE]);

  expect(await phone.repository.readAll()).toEqual(records);
});

test('the log takes every interruption, and no block or reminder', async () => {
  const phone = createTestPhone();
  const interruptions: GuardEvent[] = [
    { id: '1', at: AT, type: 'notRunning', feature: 'limits', startedAt: AT - 600_000 },
    { id: '2', at: AT, type: 'permissionRevoked', permission: 'overlay' },
    { id: '3', at: AT, type: 'uninstallGuardDisabled' },
    CLOCK_CHANGE,
  ];
  const reminder: GuardEvent = {
    id: '4',
    at: AT,
    type: 'reminderEnded',
    category: 'games',
    tapCount: 9,
    outcome: 'closed',
  };

  await storeProtectionEvents(phone, [BLOCK, reminder, ...interruptions]);

  expect(await phone.repository.read(guardLogRecord)).toEqual(interruptions);
});

test('a full log drops its first entry, also for an entry dated years back', async () => {
  const phone = createTestPhone();
  await storeProtectionEvents(
    phone,
    Array.from({ length: 500 }, (_, index) => ({ ...CLOCK_CHANGE, id: `${index}` })),
  );

  await storeProtectionEvents(phone, [{ ...CLOCK_CHANGE, id: 'backdated', at: Date.parse('2010-01-01') }]);

  const entries = await phone.repository.read(guardLogRecord);
  expect([entries.length, entries[0]?.id, entries.at(-1)?.id]).toEqual([500, '1', 'backdated']);
});

test('a full day of block events drops its first', async () => {
  const phone = createTestPhone();
  const events = Array.from({ length: 2001 }, (_, index) => ({ ...BLOCK, id: `${index}` }));

  await storeProtectionEvents(phone, events);

  expect((await phone.repository.read(blockEventsFamily.getRecord('2027-01-15')))[0]?.id).toBe('1');
});
