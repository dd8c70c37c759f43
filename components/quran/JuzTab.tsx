import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Divider } from '@/components/ui/Group';
import { QueryView } from '@/components/ui/QueryView';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetVerseLabel, useJuzSummaries } from '@/hooks/quran-store';

import { IndexRow } from './IndexRow';
import { openReader } from './reader-route';

export function JuzTab(): ReactElement {
  const { t } = useTranslation();
  const getVerseLabel = useGetVerseLabel();

  return (
    <QueryView query={useJuzSummaries()}>
      {(summaries) => (
        <FlashList
          data={summaries}
          keyExtractor={(juz) => String(juz.number)}
          renderItem={({ item: juz }) => (
            <IndexRow
              number={juz.number}
              title={t('quran.juz.title', { number: juz.number })}
              description={t('quran.juz.range', {
                first: getVerseLabel(juz.firstVerse),
                last: getVerseLabel(juz.lastVerse),
              })}
              arabicTitle={juz.openingWords}
              onPress={() => openReader(juz.firstVerse)}
            />
          )}
          ItemSeparatorComponent={Divider}
        />
      )}
    </QueryView>
  );
}
