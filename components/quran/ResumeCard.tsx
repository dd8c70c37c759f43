import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { useLastRead } from '@/hooks/reading-store';
import { createStylesHook } from '@/hooks/theme-provider';
import { formatVerseReference } from '@/services/quran/verse-reference';

import { openReader } from './reader-route';

const FIRST_VERSE = { surah: 1, ayah: 1 };

/** Today's card, which opens the last-read verse, or Al-Fatihah when none is marked. */
export function ResumeCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();
  const { data: lastRead } = useLastRead();
  const verse = lastRead ?? FIRST_VERSE;

  return (
    <Card onPress={() => openReader(verse)} style={styles.card}>
      <Icon name={lastRead ? 'bookmark' : 'book-open'} color="onPrimaryContainer" />
      <View style={styles.texts}>
        <Text variant="cardTitle" color="onPrimaryContainer">
          {getSurahName(verse.surah) || t('common.destinations.quran')}
        </Text>
        <Text variant="secondary" color="onPrimaryContainer">
          {lastRead ? t('quran.lastRead.resume', { verse: formatVerseReference(lastRead) }) : t('quran.startReading')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
