import type { ReactElement } from 'react';

import { AdhanSoundPage } from '@/components/prayer/AdhanSoundPage';

export default function AdhanSoundRoute(): ReactElement {
  return <AdhanSoundPage />;
}
