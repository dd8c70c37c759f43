import type { ReactElement } from 'react';

import { SurahsTab } from '@/components/quran/SurahsTab';

export default function SurahsRoute(): ReactElement {
  return <SurahsTab />;
}
