import type { ReactElement } from 'react';

import { WorshipTab } from '@/components/worship/WorshipTab';

export default function WorshipRoute(): ReactElement {
  return <WorshipTab />;
}
