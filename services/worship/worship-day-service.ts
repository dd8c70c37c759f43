import { array, object, string } from 'yup';

import { defineRecordFamily } from '@/services/storage/records';
import type { AppServices } from '@/types/app-services';
import { PRAYERS, type Prayer } from '@/types/prayer';
import type { LocalDate } from '@/utils/local-date';

export const worshipDays = defineRecordFamily(
  'worship-day',
  object({ prayers: array(string().oneOf(PRAYERS).required()).required() }).required(),
  { prayers: [] },
);

export async function setPrayerDone(
  services: AppServices,
  date: LocalDate,
  prayer: Prayer,
  isDone: boolean,
): Promise<void> {
  await services.repository.update(worshipDays.getRecord(date), (day) => ({
    ...day,
    prayers: PRAYERS.filter((name) => (name === prayer ? isDone : day.prayers.includes(name))),
  }));
}
