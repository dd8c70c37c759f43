import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/preferences-provider';

import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

interface StepperRowProps extends Pick<RowProps, 'title' | 'description' | 'icon' | 'style'> {
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow({
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
  ...props
}: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="tonal"
        size={34}
        label={t('common.decrease', { label: props.title })}
        disabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <Text variant="cardTitle" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        variant="tonal"
        size={34}
        label={t('common.increase', { label: props.title })}
        disabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
  return <Row hasWideTrailing trailing={stepper} {...props} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginEnd: -7 },
  value: { minWidth: 52, fontVariant: ['tabular-nums'] },
});
