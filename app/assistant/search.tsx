import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchTab } from '@/components/search/SearchTab';

export default function SearchRoute(): ReactElement {
  const { query } = useLocalSearchParams<{ query?: string }>();
  const initialQuery = typeof query === 'string' ? query : '';
  // The tab stays mounted, so a link with another query must reset it.
  return <SearchTab key={initialQuery} initialQuery={initialQuery} />;
}
