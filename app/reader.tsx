import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReaderPage } from '@/components/quran/ReaderPage';

export default function ReaderRoute(): ReactElement {
  const { surah = '1', ayah = '1' } = useLocalSearchParams<{ surah?: string; ayah?: string }>();
  return <ReaderPage verse={{ surah: Number(surah), ayah: Number(ayah) }} />;
}
