import fc from 'fast-check';

import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { getLimits, storeDueSteps } from '@/services/limits/current-limits';
import { setDailyMinutes, setTherapy } from '@/services/limits/limits-service';
import { applyDueSteps, listTherapySteps } from '@/services/limits/therapy';
import { createTestPhone } from '@/test/support/test-phone';
import { spendMinutesInApp } from '@/test/support/usage';
import { addDays, DAY_MS } from '@/utils/local-date';

async function createPhoneInTherapy(plan = { targetMinutes: 30, stepMinutes: 10 }) {
  const phone = createTestPhone();
  await setDailyMinutes(phone, { social: 60 });
  await setTherapy(phone, { category: 'social', plan });
  return phone;
}

async function getSocialLimit(phone) {
  return (await getLimits(phone)).social;
}

test.each([
  [6, 60],
  [7, 50],
  [14, 40],
  [21, 30],
  [400, 30],
])('without opening Jeda, day %i enforces %i minutes', async (dayCount, expectedMinutes) => {
  const phone = await createPhoneInTherapy();
  phone.clock.advance(dayCount * DAY_MS);
  spendMinutesInApp(phone, SAMPLE_APPS.instagram, expectedMinutes - 1);
  expect(phone.screenGuard.getRequest()).toBeNull();
  phone.clock.advance(60_000);
  expect(phone.screenGuard.getRequest()).toMatchObject({ type: 'reminder' });
});

test('the last step stops at the target', async () => {
  const phone = await createPhoneInTherapy({ targetMinutes: 35, stepMinutes: 20 });
  phone.clock.advance(14 * DAY_MS);
  expect((await getSocialLimit(phone)).dailyMinutes).toBe(35);
});

test('a target of 0h00 is refused', async () => {
  await expect(createPhoneInTherapy({ targetMinutes: 0, stepMinutes: 10 })).rejects.toThrow('targetIsOff');
});

test('a target at the current limit is refused', async () => {
  await expect(createPhoneInTherapy({ targetMinutes: 60, stepMinutes: 10 })).rejects.toThrow('targetNotBelowLimit');
});

test('turning therapy off keeps the lowered limit', async () => {
  const phone = await createPhoneInTherapy();
  phone.clock.advance(8 * DAY_MS);
  await setTherapy(phone, { category: 'social', plan: null });
  expect(await getSocialLimit(phone)).toEqual({ dailyMinutes: 50, therapy: null });
});

test('changing the step keeps the date of the next step', async () => {
  const phone = await createPhoneInTherapy();
  phone.clock.advance(6 * DAY_MS);
  await setTherapy(phone, { category: 'social', plan: { targetMinutes: 30, stepMinutes: 20 } });
  phone.clock.advance(DAY_MS);
  expect((await getSocialLimit(phone)).dailyMinutes).toBe(40);
});

test('a changed limit applies for a full week', async () => {
  const phone = await createPhoneInTherapy();
  phone.clock.advance(6 * DAY_MS);
  await setDailyMinutes(phone, { social: 45 });
  phone.clock.advance(6 * DAY_MS);
  expect((await getSocialLimit(phone)).dailyMinutes).toBe(45);
});

test.each([0, 30])('a limit of %i minutes ends the therapy', async (dailyMinutes) => {
  const phone = await createPhoneInTherapy();
  await setDailyMinutes(phone, { social: dailyMinutes });
  expect(await getSocialLimit(phone)).toEqual({ dailyMinutes, therapy: null });
});

test('setting the clock back does not undo a step', async () => {
  const phone = await createPhoneInTherapy();
  phone.clock.advance(7 * DAY_MS);
  await storeDueSteps(phone);
  phone.clock.setWallClock(phone.clock.getNowMs() - 7 * DAY_MS);
  expect((await getSocialLimit(phone)).dailyMinutes).toBe(50);
});

test('the limit on a date does not depend on the days on which Jeda was opened', () => {
  const therapy = { targetMinutes: 25, stepMinutes: 15, stepDays: 7, lastStepDate: '2027-01-15' };
  const limit = { dailyMinutes: 240, therapy };
  const property = fc.property(fc.array(fc.nat(150), { minLength: 1 }), (dayOffsets) => {
    const dates = dayOffsets.map((dayCount) => addDays('2027-01-15', dayCount)).sort();
    expect(dates.reduce((current, date) => applyDueSteps(current, date), limit)).toEqual(
      applyDueSteps(limit, dates.at(-1)),
    );
  });
  fc.assert(property, { seed: 1 });
});

test.each([-5, 7, 725])('a limit of %i minutes is not on the wheel and is refused', async (dailyMinutes) => {
  await expect(setDailyMinutes(createTestPhone(), { games: dailyMinutes })).rejects.toThrow('games.dailyMinutes');
});

test('the limit on a date is the last step that the guard was given for it', () => {
  const property = fc.property(
    fc.integer({ min: 2, max: 144 }),
    fc.integer({ min: -30, max: 400 }),
    (units, dayOffset) => {
      const therapy = { targetMinutes: 5, stepMinutes: 15, stepDays: 7, lastStepDate: '2027-01-15' };
      const limit = { dailyMinutes: 5 * units, therapy };
      const date = addDays(therapy.lastStepDate, dayOffset);
      const dueStep = listTherapySteps(limit).findLast((step) => step.fromDate <= date) ?? limit;
      expect(applyDueSteps(limit, date).dailyMinutes).toBe(dueStep.dailyMinutes);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a new goal after the previous one was reached starts a full week', async () => {
  const phone = await createPhoneInTherapy();
  phone.clock.advance(40 * DAY_MS);
  await setTherapy(phone, { category: 'social', plan: { targetMinutes: 10, stepMinutes: 10 } });
  expect(await getSocialLimit(phone)).toMatchObject({ dailyMinutes: 30, therapy: { lastStepDate: '2027-02-24' } });
});

test('a limit above the goal keeps the therapy', async () => {
  const phone = await createPhoneInTherapy();
  await setDailyMinutes(phone, { social: 45 });
  phone.clock.advance(7 * DAY_MS);
  expect((await getSocialLimit(phone)).dailyMinutes).toBe(35);
});

test.each([
  ['limit', (phone) => setDailyMinutes(phone, { games: 45 })],
  ['therapy', (phone) => setTherapy(phone, { category: 'games', plan: null })],
])('changing the %s of another category keeps the date of the next step', async (_name, changeGames) => {
  const phone = await createPhoneInTherapy();
  phone.clock.advance(6 * DAY_MS);
  await changeGames(phone);
  phone.clock.advance(DAY_MS);
  expect((await getSocialLimit(phone)).dailyMinutes).toBe(50);
});

test('nothing is written while no step is due', async () => {
  const phone = await createPhoneInTherapy();
  const setEntries = jest.spyOn(phone.keyValueStore, 'setEntries');
  await storeDueSteps(phone);
  expect(setEntries).not.toHaveBeenCalled();
});
