import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { RADII } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme-provider';

const MARKS = {
  radio: { selected: 'check-circle', unselected: 'circle' },
  checkbox: { selected: 'check-square', unselected: 'square' },
} as const;

interface OptionCardProps extends Pick<RowProps, 'icon' | 'title' | 'description' | 'onPress'> {
  role: keyof typeof MARKS;
  isSelected: boolean;
}

/** One answer to a question of the wizard. */
export function OptionCard({ isSelected, ...props }: OptionCardProps): ReactElement {
  const styles = useStyles();
  const marks = MARKS[props.role];
  return (
    <Row
      aria-checked={isSelected}
      trailing={
        <Icon name={isSelected ? marks.selected : marks.unselected} color={isSelected ? 'primary' : 'outline'} />
      }
      style={[styles.card, isSelected && styles.selected]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 56,
    borderRadius: RADII.group,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceContainerLow,
  },
  selected: { borderColor: colors.primary },
}));
