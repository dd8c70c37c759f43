import type { ReactElement } from 'react';

import { ReaderSettingsPage } from '@/components/quran/ReaderSettingsPage';

export default function ReaderSettingsRoute(): ReactElement {
  return <ReaderSettingsPage />;
}
