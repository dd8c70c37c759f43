import type { UseQueryResult } from '@tanstack/react-query';

import { activityDays } from '@/services/activity/activity-records';
import { getActivityWeek, type ActivityDay } from '@/services/activity/activity-service';
import type { LocalDate } from '@/utils/local-date';

import { PERMISSIONS_KEY } from './permissions-store';
import { useServiceQuery } from './service-query';

export function useActivityWeek(endDate: LocalDate): UseQueryResult<ActivityDay[]> {
  return useServiceQuery([...PERMISSIONS_KEY, 'activity', endDate], (services) => getActivityWeek(services, endDate), {
    dependsOn: [activityDays],
    isLive: true,
    placeholderData: (previousWeek) => previousWeek,
  });
}
