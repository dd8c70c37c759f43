import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorRole, Tone } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';
import type { WordRow } from '@/types/content';
import type { WordStatus } from '@/types/memorization';

export const STATUS_APPEARANCES = {
  correct: { icon: 'check', tone: 'success', textColor: 'success' },
  missed: { icon: 'minus', tone: 'warning', textColor: 'onWarningContainer' },
  wrong: { icon: 'x', tone: 'error', textColor: 'onErrorContainer' },
} satisfies Record<WordStatus, { icon: IconName; tone: Tone; textColor: ColorRole }>;

interface RecitedWordProps {
  word: WordRow;
  status: WordStatus | null;
  isHidden: boolean;
  /** True for the word that is playing, or that the reciter should say next. */
  isActive: boolean;
  /** Without it, the word is not a button. */
  onPress?: () => void;
}

export function RecitedWord({ word, status, isHidden, isActive, onPress }: RecitedWordProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const mistake = status === 'missed' || status === 'wrong' ? STATUS_APPEARANCES[status] : null;
  const name = isHidden ? t('memorization.session.hiddenWord') : word.translit;
  return (
    <Touchable
      role={onPress ? 'button' : 'img'}
      aria-label={status ? `${name}, ${t(`memorization.statuses.${status}`)}` : name}
      onPress={onPress}
      style={styles.word}
    >
      <View
        style={[
          styles.background,
          isHidden && styles.cover,
          status === 'missed' && styles.missed,
          status === 'wrong' && styles.wrong,
          isActive && styles.active,
        ]}
      />
      {/* A hidden word keeps its width, so that revealing it moves nothing. */}
      <ArabicText
        aria-hidden
        size={30}
        color={status ? STATUS_APPEARANCES[status].textColor : 'onSurface'}
        style={[styles.text, isHidden && styles.invisible]}
      >
        {word.text_ar}
      </ArabicText>
      {mistake && (
        <View style={[styles.badge, { backgroundColor: colors[mistake.tone] }]}>
          <Icon name={mistake.icon} size={12} color="surface" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  word: { minWidth: MINIMUM_TARGET_SIZE, maxWidth: '100%', alignItems: 'center' },
  // Android clips the marks that overhang a word to its text view, so the padding belongs there.
  text: { paddingHorizontal: SPACING.sm },
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 2,
    end: 2,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  cover: {
    top: SPACING.md,
    bottom: SPACING.md,
    start: SPACING.xs,
    end: SPACING.xs,
    backgroundColor: colors.surfaceContainerHighest,
  },
  missed: { backgroundColor: colors.warningContainer, borderColor: colors.warning, borderStyle: 'dashed' },
  wrong: { backgroundColor: colors.errorContainer, borderColor: colors.error },
  active: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  invisible: { opacity: 0 },
  badge: {
    position: 'absolute',
    top: -5,
    start: -2,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
}));
