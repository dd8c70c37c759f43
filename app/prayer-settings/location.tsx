import type { ReactElement } from 'react';

import { LocationPage } from '@/components/prayer/LocationPage';

export default function LocationRoute(): ReactElement {
  return <LocationPage />;
}
