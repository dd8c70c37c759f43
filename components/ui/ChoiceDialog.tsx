import type { ReactElement } from 'react';

import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { RadioRow } from './RadioRow';

export interface Choice<Value> {
  value: Value;
  title: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceDialogProps<Value> {
  title: string;
  description?: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onDismiss: () => void;
}

export function ChoiceDialog<Value>({
  choices,
  selectedValue,
  onSelect,
  ...props
}: ChoiceDialogProps<Value>): ReactElement {
  return (
    <Dialog hasRows {...props}>
      {choices.map(({ value, ...choice }) => (
        <RadioRow
          key={String(value)}
          isSelected={value === selectedValue}
          onPress={() => {
            props.onDismiss();
            onSelect(value);
          }}
          {...choice}
        />
      ))}
    </Dialog>
  );
}
