import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Divider } from '@/components/ui/Group';
import { useTranslation } from '@/hooks/preferences-provider';
import { getSurahMeaning, getSurahName } from '@/services/quran/verse-text';
import type { SurahRow } from '@/types/content';

import { IndexRow } from './IndexRow';

interface SurahListProps extends Pick<FlashListProps<SurahRow>, 'ListHeaderComponent' | 'ListFooterComponent'> {
  surahs: SurahRow[];
  onSelect: (surah: number) => void;
}

/** Mount it with the search text as its key, so that each search starts at its best match. */
export function SurahList({ surahs, onSelect, ...listProps }: SurahListProps): ReactElement {
  const { t, language } = useTranslation();
  return (
    <FlashList
      data={surahs}
      keyExtractor={(surah) => String(surah.number)}
      renderItem={({ item: surah }) => (
        <IndexRow
          number={surah.number}
          title={getSurahName(surah, language)}
          description={`${getSurahMeaning(surah, language)} · ${t('quran.verseCount', { count: surah.ayah_count })}`}
          arabicTitle={surah.name_ar}
          onPress={() => onSelect(surah.number)}
        />
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Divider}
      {...listProps}
    />
  );
}
