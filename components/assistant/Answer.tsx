import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TranslationText } from '@/components/hadith/TranslationText';
import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useCitedPassages } from '@/hooks/chat-store';
import { useTranslation } from '@/hooks/preferences-provider';
import type { CitedPassage } from '@/services/assistant/cited-passages';

/** The capture group makes `split` return the markers at the odd indexes. */
const MARKER_PATTERN = /(\[\d\])/;

/** About three lines. The Arabic of a longer verse is left to the reader screen, so that it is never cut mid-word. */
const MAXIMUM_ARABIC_LENGTH = 170;

function CitationCard({ number, passage }: { number: number; passage: CitedPassage }): ReactElement {
  const { t } = useTranslation();
  const { title, arabic, translation, attribution, href } = passage;
  return (
    <Card
      stripeColor="primary"
      label={t('assistant.openCitation', { number, title, translation })}
      style={styles.citation}
      onPress={() => router.push(href)}
    >
      <View style={styles.line}>
        <Text variant="label" color="primary" style={styles.title}>{`[${number}] ${title}`}</Text>
        <Icon name="chevron-right" size={18} />
      </View>
      {arabic && arabic.length <= MAXIMUM_ARABIC_LENGTH && <ArabicText size={22}>{arabic}</ArabicText>}
      <TranslationText variant="secondary" numberOfLines={4}>
        {translation}
      </TranslationText>
      {attribution && <Text variant="caption">{attribution}</Text>}
    </Card>
  );
}

/** The model's text, followed by each cited passage as the app's own database has it. */
export function Answer({ text, citations }: { text: string; citations: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.answer}>
      <View style={styles.line}>
        <Chip tone="neutral" icon="info" label={t('assistant.notFatwa')} />
      </View>
      <Text selectable aria-live="polite">
        {text.split(MARKER_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            <TranslationText key={index}>{part}</TranslationText>
          ) : (
            <Text key={index} variant="label" color="primary">
              {part}
            </Text>
          ),
        )}
      </Text>
      <QueryView query={useCitedPassages(citations)}>
        {(passages) =>
          passages.map((passage) => (
            <CitationCard key={passage.reference} number={citations.indexOf(passage.reference) + 1} passage={passage} />
          ))
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.sm },
  citation: { gap: SPACING.xs, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
