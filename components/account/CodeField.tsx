import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { CODE_LENGTH, extractCode } from '@/services/account/account-input';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit, beneath a single text input that provides the keypad, pasting and TalkBack. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(CODE_LENGTH).map((index) => (
          <View key={index} style={[styles.box, index === code.length && styles.active, isInvalid && styles.invalid]}>
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        style={styles.input}
        onChangeText={(text) => onChange(extractCode(text, code))}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceContainerLow,
  },
  active: { borderWidth: 2.5, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // Not 0: TalkBack skips a view whose opacity is 0.
  input: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    opacity: 0.01,
    color: colors.surfaceContainerLow,
  },
}));
