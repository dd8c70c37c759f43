import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CollectionPage } from '@/components/hadith/CollectionPage';
import { MissingHadithPage } from '@/components/hadith/MissingHadithPage';
import { isHadithCollection } from '@/services/hadith/hadith-content';

export default function CollectionRoute(): ReactElement {
  const { collection } = useLocalSearchParams();
  return isHadithCollection(collection) ? <CollectionPage collection={collection} /> : <MissingHadithPage />;
}
