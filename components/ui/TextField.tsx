import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';

import { Text } from './Text';

/** Android opens no keyboard for a field that is focused before its dialog's window has the focus. */
const AUTO_FOCUS_DELAY_MS = 200;

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  autoFocus,
  ref,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = isFocused ? colors.primary : colors.outline;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      <Text variant="label" color="onSurfaceVariant" aria-hidden>
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, { borderColor: error ? colors.error : activeColor }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error || hint ? (
        <Text variant="secondary" color={error ? 'error' : 'onSurfaceVariant'} aria-live="polite">
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.input,
    color: colors.onSurface,
    fontSize: 16,
  },
}));
