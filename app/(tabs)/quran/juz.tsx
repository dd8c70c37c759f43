import type { ReactElement } from 'react';

import { JuzTab } from '@/components/quran/JuzTab';

export default function JuzRoute(): ReactElement {
  return <JuzTab />;
}
