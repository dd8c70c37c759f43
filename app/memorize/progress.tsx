import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SurahProgressScreen } from '@/components/memorization/SurahProgressScreen';

export default function MemorizeProgressRoute(): ReactElement {
  const { surah } = useLocalSearchParams<{ surah?: string }>();
  return <SurahProgressScreen surah={Number(surah)} />;
}
