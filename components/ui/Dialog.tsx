import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface DialogProps {
  title: string;
  description?: string;
  /** The filled button. Without it, the dialog has only its dismiss button. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isBusy' | 'disabled'>;
  dismissLabel?: string;
  /** False for a form, so that a stray tap beside it loses nothing. */
  isDismissedByBackdrop?: boolean;
  /** True when `children` are rows, which bring their own padding. */
  hasRows?: boolean;
  onDismiss: () => void;
  children?: ReactNode;
}

/** A centred dialog. It is open for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  const {
    title,
    description,
    action,
    dismissLabel,
    isDismissedByBackdrop = true,
    hasRows,
    onDismiss,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        {isDismissedByBackdrop && (
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        )}
        <View style={[styles.dialog, { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg }]}>
          <ScrollView persistentScrollbar keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <Text variant="pageTitle" role="heading">
                {title}
              </Text>
              {description ? <Text color="onSurfaceVariant">{description}</Text> : null}
            </View>
            {children ? <View style={hasRows ? styles.rows : styles.body}>{children}</View> : null}
          </ScrollView>
          <View style={styles.actions}>
            <Button variant="text" label={dismissLabel ?? t('common.cancel')} onPress={onDismiss} />
            {action && <Button {...action} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: '88%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADII.group,
    backgroundColor: colors.dialogSurface,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.headerGutter },
  heading: { gap: 6, paddingHorizontal: SPACING.headerGutter },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.headerGutter },
  rows: { paddingHorizontal: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm, padding: SPACING.lg },
}));
