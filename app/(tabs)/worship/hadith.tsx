import type { ReactElement } from 'react';

import { HadithTab } from '@/components/hadith/HadithTab';

export default function HadithRoute(): ReactElement {
  return <HadithTab />;
}
