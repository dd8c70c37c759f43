import type { ReactElement } from 'react';

import { PrayerTimesScreen } from '@/components/prayer/PrayerTimesScreen';

export default function TimesRoute(): ReactElement {
  return <PrayerTimesScreen />;
}
