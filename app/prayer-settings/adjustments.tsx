import type { ReactElement } from 'react';

import { AdjustmentsPage } from '@/components/prayer/AdjustmentsPage';

export default function AdjustmentsRoute(): ReactElement {
  return <AdjustmentsPage />;
}
