import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MatsuratPage } from '@/components/matsurat/MatsuratPage';
import { useServices } from '@/hooks/services-provider';
import { getCurrentPeriod } from '@/services/matsurat/matsurat-reading';
import { MATSURAT_PERIODS } from '@/types/matsurat';

export default function MatsuratRoute(): ReactElement {
  const { clock } = useServices();
  const parameters = useLocalSearchParams();
  const [periodAtOpening] = useState(() => getCurrentPeriod(clock));
  const period = MATSURAT_PERIODS.find((name) => name === parameters.period) ?? periodAtOpening;
  return <MatsuratPage key={period} period={period} />;
}
