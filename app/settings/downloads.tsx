import type { ReactElement } from 'react';

import { DownloadsPage } from '@/components/quran/DownloadsPage';

export default function DownloadsRoute(): ReactElement {
  return <DownloadsPage />;
}
