import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Omit<RowProps, 'trailing'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'primary' : 'outline'} />}
      {...props}
    />
  );
}
