import type { ReactElement } from 'react';

import { MonthTimetablePage } from '@/components/prayer/MonthTimetablePage';

export default function MonthTimetableRoute(): ReactElement {
  return <MonthTimetablePage />;
}
