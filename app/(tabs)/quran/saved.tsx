import type { ReactElement } from 'react';

import { SavedTab } from '@/components/quran/SavedTab';

export default function SavedRoute(): ReactElement {
  return <SavedTab />;
}
