import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HadithPage } from '@/components/hadith/HadithPage';
import { MissingHadithPage } from '@/components/hadith/MissingHadithPage';
import { isHadithCollection } from '@/services/hadith/hadith-content';

export default function HadithRoute(): ReactElement {
  const { collection, number } = useLocalSearchParams();
  if (!isHadithCollection(collection) || !Number.isInteger(Number(number))) return <MissingHadithPage />;
  return <HadithPage collection={collection} number={Number(number)} />;
}
