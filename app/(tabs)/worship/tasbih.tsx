import type { ReactElement } from 'react';

import { TasbihTab } from '@/components/tasbih/TasbihTab';

export default function TasbihRoute(): ReactElement {
  return <TasbihTab />;
}
