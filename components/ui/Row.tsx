import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useIsFontLarge } from './font-scale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  /** The current choice, shown at the end. */
  value?: string;
  /** Drawn at the end. A pressable row has a chevron unless this is given; null draws nothing. */
  trailing?: ReactNode;
  /** True when `trailing` has text of its own, and so moves under the title with a large font. */
  hasWideTrailing?: boolean;
  isDestructive?: boolean;
}

export function Row({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  hasWideTrailing,
  isDestructive,
  style,
  ...props
}: RowProps): ReactElement {
  const Container = props.onPress ? Touchable : View;
  const isFontLarge = useIsFontLarge();
  const isTrailingStacked = isFontLarge && hasWideTrailing;
  const endContent = trailing === undefined && props.onPress ? <Icon name="chevron-right" size={20} /> : trailing;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading ?? (icon && <Icon name={icon} size={20} color={isDestructive ? 'error' : 'primary'} />)}
      <View style={styles.texts}>
        <Text variant="row" color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {value && isFontLarge ? <Text variant="secondary">{value}</Text> : null}
        {isTrailingStacked && <View style={styles.stackedTrailing}>{endContent}</View>}
      </View>
      {value && !isFontLarge ? (
        <Text variant="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {!isTrailingStacked && endContent}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  stackedTrailing: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.sm },
  value: { maxWidth: '48%', fontSize: 14 },
});
