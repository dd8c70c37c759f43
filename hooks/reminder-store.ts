import type { UseQueryResult } from '@tanstack/react-query';

import { toWholeMinutes } from '@/services/activity/activity-service';
import { isGraceAvailable, type ReminderRequest } from '@/services/reminder/reminder-service';

import { useServiceQuery } from './service-query';

export function useReminderDetails({
  id,
  category,
}: ReminderRequest): UseQueryResult<{ usedMinutes: number; canContinue: boolean }> {
  return useServiceQuery(['reminder', id], async (services) => ({
    usedMinutes: toWholeMinutes((await services.screenGuard.getUsageDay()).durationsMs[category]),
    canContinue: await isGraceAvailable(services, category),
  }));
}
