import type { ReactElement } from 'react';

import { AskScreen } from '@/components/assistant/AskScreen';

export default function AskRoute(): ReactElement {
  return <AskScreen />;
}
