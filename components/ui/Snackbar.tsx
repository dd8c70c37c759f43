import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useObservableValue } from '@/hooks/observable-value';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { createStylesHook } from '@/hooks/theme-provider';

import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 88;

/** Shows the latest message of `showSnackbar`. Each root mounts one. */
export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { content } = useSnackbar();
  const snackbar = useObservableValue(content);

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(() => content.setValue(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <View role="alert" aria-live="polite" style={[styles.snackbar, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
      <Text color="inverseOnSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            content.setValue(null);
            action.onPress();
          }}
        >
          <Text variant="label" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  snackbar: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, fontSize: 14, paddingHorizontal: SPACING.lg, paddingVertical: 13 },
  action: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
