import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionScreen } from '@/components/memorization/SessionScreen';
import { parseRange } from '@/services/memorization/range-input';
import { TEXT_MODES } from '@/types/memorization';

export default function MemorizeSessionRoute(): ReactElement {
  const { text, ...rangeParameters } = useLocalSearchParams<{
    surah?: string;
    fromAyah?: string;
    toAyah?: string;
    text?: string;
  }>();
  const textMode = TEXT_MODES.find((mode) => mode === text) ?? 'shown';
  return <SessionScreen range={parseRange(rangeParameters)} initialTextMode={textMode} />;
}
