import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName } from '@/hooks/quran-store';
import { createStylesHook } from '@/hooks/theme-provider';
import { SURAH_COUNT } from '@/services/quran/verse-reference';

import { moveReader } from './reader-route';

function SurahLink({ surah, direction }: { surah: number; direction: 'previous' | 'next' }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getSurahName = useGetSurahName();
  const isFontLarge = useIsFontLarge();
  const isNext = direction === 'next';
  const align = isNext ? 'right' : undefined;

  return (
    <Card
      onPress={() => moveReader({ surah, ayah: 1 })}
      style={[styles.link, !isFontLarge && styles.rowLink, isNext && styles.nextLink]}
    >
      <Icon name={isNext ? 'chevron-right' : 'chevron-left'} size={20} color="primary" />
      <View style={styles.texts}>
        <Text variant="caption" align={align}>
          {t(`quran.reader.${direction}`)}
        </Text>
        <Text variant="row" align={align}>
          {getSurahName(surah)}
        </Text>
      </View>
    </Card>
  );
}

export function SurahFooter({ surah }: { surah: number }): ReactElement {
  const styles = useStyles();
  const isFontLarge = useIsFontLarge();
  return (
    <View style={[styles.footer, !isFontLarge && styles.row]}>
      {surah > 1 && <SurahLink surah={surah - 1} direction="previous" />}
      {surah < SURAH_COUNT && <SurahLink surah={surah + 1} direction="next" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  footer: {
    gap: SPACING.md,
    padding: SPACING.cardGutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  rowLink: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  nextLink: { flexDirection: 'row-reverse' },
  texts: { flex: 1 },
}));
