import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme-provider';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

const FAB_SIZE = 64;

/** Below this window height, the round button would leave too little room for the content. */
const MINIMUM_ROUND_WINDOW_HEIGHT = 720;

interface FabProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/**
 * A screen's main action, placed after its scrolling content. It has a strip of its own, into which the content fades,
 * so it covers nothing. In a short window it is a lower button with its label.
 */
export function Fab(props: FabProps): ReactElement {
  const styles = useStyles();
  const isRound = useWindowDimensions().height >= MINIMUM_ROUND_WINDOW_HEIGHT;
  return (
    <View style={[styles.strip, isRound && styles.roundStrip]}>
      {isRound ? (
        <IconButton variant="filled" size={FAB_SIZE} style={styles.button} {...props} />
      ) : (
        <Button style={styles.button} {...props} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    alignItems: 'center',
    paddingHorizontal: SPACING.cardGutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.surface,
    boxShadow: `0 -6px 8px ${colors.surface}`,
  },
  roundStrip: { paddingBottom: SPACING.lg },
  button: { borderRadius: FAB_SIZE / 2, boxShadow: '0 2px 6px rgba(0, 0, 0, 0.28)' },
}));
