import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchTab } from '@/components/search/SearchTab';

export default function SearchRoute(): ReactElement {
  const { query } = useLocalSearchParams<{ query?: string }>();
  return (
    <SearchTab
      linkedQuery={typeof query === 'string' ? query : undefined}
      onLinkedQueryEdited={() => router.setParams({ query: undefined })}
    />
  );
}
