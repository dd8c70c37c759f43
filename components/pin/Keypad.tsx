import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

/** Drawn by the app, so that no keyboard app sees or suggests the PIN. */
export function Keypad({ isDisabled, onDigit, onDelete }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const renderDigit = (digit: string): ReactElement => (
    <Touchable key={digit} disabled={isDisabled} onPress={() => onDigit(digit)} style={[styles.key, styles.digitKey]}>
      <Text variant="title">{digit}</Text>
    </Touchable>
  );
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigit('0')}
        <Touchable aria-label={t('pin.deleteDigit')} disabled={isDisabled} onPress={onDelete} style={styles.key}>
          <Icon name="delete" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keypad: { flexGrow: 1, maxHeight: 320, width: '100%', maxWidth: 320, alignSelf: 'center', gap: SPACING.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  key: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', borderRadius: 40 },
  digitKey: { backgroundColor: colors.surfaceContainer },
}));
