import type { ReactElement } from 'react';

import { MethodPage } from '@/components/prayer/MethodPage';

export default function MethodRoute(): ReactElement {
  return <MethodPage />;
}
