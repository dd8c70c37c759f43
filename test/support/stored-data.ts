import { range } from 'es-toolkit';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { applyImport, pickExportFile } from '@/services/data/import-service';
import exportFixture from '@/test/fixtures/data/export-v1.json';
import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { PRAYERS } from '@/types/prayer';
import { addDays } from '@/utils/local-date';

import { createTestPhone } from './test-phone';

export const EXPORT_TEXT = JSON.stringify(exportFixture);

/** Returns a phone whose storage holds `values` by key before the app first reads it. */
export function createPhoneWithData(values: Record<string, unknown> = storageFixture) {
  const phone = createTestPhone();
  for (const [key, value] of Object.entries(values)) phone.storage.setItem(`app/${key}`, JSON.stringify(value));
  return phone;
}

export async function importText(phone: FakePhone, text: string) {
  phone.files.fileToPick = { name: 'jeda.json', text };
  await applyImport(phone, (await pickExportFile(phone))!);
}

/**
 * Returns the fixture with `dayCount` earlier days of steady use: five prayers, five practices, both readings of
 * Al-Ma'tsurat, tasbih, three reminders, two blocks and three recitations a day.
 */
export function createHistory(dayCount: number) {
  const values: Record<string, unknown> = { ...storageFixture };
  const repeatWithIds = (item: object, count: number) => range(count).map(() => ({ ...item, id: crypto.randomUUID() }));
  const activityDay = storageFixture['activity-day/2027-01-14'];
  const reading = { isDone: true, position: null, tapCounts: Array(40).fill(3) };
  const practiceIds = range(5).map(() => crypto.randomUUID());
  for (const dayIndex of range(dayCount)) {
    const date = addDays('2027-01-14', -dayIndex);
    values[`worship-day/${date}`] = {
      prayers: PRAYERS,
      practiceIds,
      isExcused: false,
      morning: reading,
      evening: reading,
    };
    values[`activity-day/${date}`] = { ...activityDay, reminders: repeatWithIds(activityDay.reminders[0]!, 3) };
    values[`tasbih-day/${date}`] = storageFixture['tasbih-day/2027-01-14'];
    values[`blockEvents/${date}`] = repeatWithIds(storageFixture['blockEvents/2027-01-14'][0]!, 2);
    values[`memorizeAttempts/${date}`] = repeatWithIds(storageFixture['memorizeAttempts/2027-01-14'][0]!, 3);
  }
  return values;
}
