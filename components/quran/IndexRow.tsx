import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { Row } from '@/components/ui/Row';
import { StarBadge } from '@/components/ui/StarBadge';
import { SPACING } from '@/constants/layout';

interface IndexRowProps {
  number: number;
  title: string;
  description: string;
  arabicTitle: string;
  onPress: () => void;
}

/** A surah or a juz in its list. */
export function IndexRow({ number, title, description, arabicTitle, onPress }: IndexRowProps): ReactElement {
  const isFontLarge = useIsFontLarge();
  return (
    <Row
      hasWideTrailing
      aria-label={`${number}. ${title}, ${description}`}
      leading={<StarBadge number={number} />}
      title={title}
      description={description}
      trailing={
        <ArabicText size={20} color="primary" style={[styles.arabicTitle, !isFontLarge && styles.inlineTitle]}>
          {arabicTitle}
        </ArabicText>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.sm },
  arabicTitle: { paddingHorizontal: SPACING.xs },
  inlineTitle: { maxWidth: '45%' },
});
