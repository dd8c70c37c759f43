import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionScreen } from '@/components/memorization/SessionScreen';
import { parseRange } from '@/services/memorization/range-input';

export default function MemorizeSessionRoute(): ReactElement {
  const { text, ...rangeParameters } = useLocalSearchParams<{
    surah?: string;
    fromAyah?: string;
    toAyah?: string;
    text?: string;
  }>();
  return <SessionScreen range={parseRange(rangeParameters)} initialTextMode={text === 'hidden' ? 'hidden' : 'shown'} />;
}
