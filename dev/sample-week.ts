import { mapValues } from 'es-toolkit';

import { activityDays } from '@/services/activity/activity-records';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { limitsRecord } from '@/services/limits/limits-records';
import { DEFAULT_ANSWERS, setupAnswersRecord, setupProgressRecord } from '@/services/setup/setup-records';
import { addDays, getToday, MINUTE_MS } from '@/utils/local-date';

import type { FakePhone } from './fakes/fake-phone';

/** Minutes per category, from today backwards. */
const SAMPLE_DAYS = [
  { worship: 38, social: 42, messaging: 18, games: 45 },
  { worship: 45, social: 55, messaging: 30, games: 24 },
  { worship: 32, social: 60, messaging: 41, games: 20 },
  { worship: 40, social: 60, messaging: 37, games: 31 },
  { worship: 25, social: 70, messaging: 52, games: 45 },
  { worship: 35, social: 70, messaging: 46, games: 45 },
  { worship: 20, social: 70, messaging: 60, games: 55 },
];

/** Completes setup, and replaces the limits and the last seven days with a week of someone in therapy mode. */
export async function loadSampleWeek(phone: FakePhone): Promise<void> {
  const { clock, permissions, repository, screenGuard } = phone;
  const today = getToday(clock);
  for (const name of ['usageAccess', 'overlay', 'battery', 'notifications'] as const)
    permissions.setGranted(name, true);
  await repository.update(limitsRecord, () => ({
    social: {
      dailyMinutes: 60,
      therapy: { targetMinutes: 30, stepMinutes: 10, stepDays: 7, lastStepDate: addDays(today, -4) },
    },
    messaging: { dailyMinutes: 60, therapy: null },
    games: { dailyMinutes: 45, therapy: null },
  }));
  await syncGuardPolicy(phone);
  for (const [dayIndex, minutes] of SAMPLE_DAYS.entries()) {
    const date = addDays(today, -dayIndex);
    const { worship, ...usageMs } = mapValues(minutes, (value) => value * MINUTE_MS);
    const outcomes = minutes.games >= 45 ? (['closed', 'closed', 'abandoned'] as const) : [];
    const reminders = outcomes.map((outcome, index) => ({
      id: `sample-${date}-${index}`,
      at: clock.getNowMs(),
      category: 'games' as const,
      tapCount: outcome === 'closed' ? 9 : 2,
      outcome,
    }));
    screenGuard.seedUsage(date, usageMs);
    await repository.update(activityDays.getRecord(date), () => ({ durationsMs: { worship, ...usageMs }, reminders }));
  }
  await repository.update(setupAnswersRecord, (answers) => answers ?? DEFAULT_ANSWERS);
  await repository.remove(setupProgressRecord);
}
