import type { ReactElement } from 'react';

import { QiblaScreen } from '@/components/qibla/QiblaScreen';

export default function QiblaRoute(): ReactElement {
  return <QiblaScreen />;
}
