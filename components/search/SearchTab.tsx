import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { MAXIMUM_QUERY_LENGTH } from '@/services/search/search-index';

import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const TYPING_DEBOUNCE_MS = 250;

export function SearchTab({ initialQuery }: { initialQuery: string }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  const [query, { flush: flushQuery }] = useDebounce(text.trim(), TYPING_DEBOUNCE_MS);

  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    setText(suggestion);
  }

  return (
    <View style={styles.tab}>
      <View style={styles.header}>
        <SearchField
          label={t('search.fieldLabel')}
          maxLength={MAXIMUM_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={flushQuery}
        />
        {text.length >= MAXIMUM_QUERY_LENGTH && (
          <Text variant="caption" align="right" aria-live="polite">
            {t('search.lengthLimit', { limit: MAXIMUM_QUERY_LENGTH })}
          </Text>
        )}
      </View>
      {query === '' ? (
        <SearchSuggestions onSelect={selectSuggestion} />
      ) : (
        <SearchResults query={query} onClear={() => setText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.cardGutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
