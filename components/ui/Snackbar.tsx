import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useObservableValue } from '@/hooks/observable-value';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { createStylesHook } from '@/hooks/theme-provider';

import { LiveRegion } from './LiveRegion';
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

  // Always mounted: KeyboardAvoidingView misses a keyboard that opened earlier, and TalkBack a new live region.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.anchor}>
      <LiveRegion style={styles.region}>
        {snackbar && (
          <View role="alert" style={[styles.snackbar, { marginBottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
            <Text color="inverseOnSurface" style={styles.message}>
              {snackbar.message}
            </Text>
            {snackbar.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  content.setValue(null);
                  snackbar.action?.onPress();
                }}
              >
                <Text variant="label" color="inversePrimary">
                  {snackbar.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </LiveRegion>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', start: SPACING.lg, end: SPACING.lg, bottom: 0, pointerEvents: 'box-none' },
  region: { pointerEvents: 'box-none' },
  // With a large font, the action moves under a message that needs the whole width.
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexGrow: 1, flexBasis: '55%', fontSize: 14, paddingHorizontal: SPACING.lg, paddingVertical: 13 },
  action: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
