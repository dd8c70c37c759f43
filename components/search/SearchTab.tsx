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

interface SearchTabProps {
  /** Replaces the field's text whenever it changes to a string: the tab stays mounted between links. */
  linkedQuery?: string;
  /** Must clear `linkedQuery`, so that another link to the same query is a change too. */
  onLinkedQueryEdited: () => void;
}

export function SearchTab({ linkedQuery, onLinkedQueryEdited }: SearchTabProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(linkedQuery ?? '');
  const [query, { flush: flushQuery }] = useDebounce(text.trim(), TYPING_DEBOUNCE_MS);
  const [previousLinkedQuery, setPreviousLinkedQuery] = useState(linkedQuery);
  if (linkedQuery !== previousLinkedQuery) {
    setPreviousLinkedQuery(linkedQuery);
    if (linkedQuery !== undefined) setText(linkedQuery);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (linkedQuery !== undefined) onLinkedQueryEdited();
  }

  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    changeText(suggestion);
  }

  return (
    <View style={styles.tab}>
      <View style={styles.header}>
        <SearchField
          label={t('search.fieldLabel')}
          maxLength={MAXIMUM_QUERY_LENGTH}
          value={text}
          onChangeText={changeText}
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
        <SearchResults query={query} onClear={() => changeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.cardGutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
