import { AppState } from 'react-native';

import { usageStatsModule } from '@/modules/screen-guard';
import type { Clock } from '@/types/clock';

export function createClock(): Clock {
  return {
    getNowMs: Date.now,
    getTimeZone: () => usageStatsModule.getTimeZone(),
    getElapsedRealtimeMs: () => usageStatsModule.getElapsedRealtimeMs(),
    getBootCount: () => usageStatsModule.getBootCount(),
    uses24HourFormat: () => usageStatsModule.uses24HourFormat(),
    subscribe: (listener) => {
      const subscriptions = [
        usageStatsModule.addListener('onTimeChanged', listener),
        // React Native's timers do not run in the background.
        AppState.addEventListener('change', (state) => {
          if (state === 'active') listener();
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
