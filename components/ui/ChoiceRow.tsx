import { useState, type ReactElement } from 'react';

import { ChoiceDialog, type ChoiceDialogProps } from './ChoiceDialog';
import type { IconName } from './Icon';
import { Row } from './Row';

interface ChoiceRowProps<Value> extends Omit<ChoiceDialogProps<Value>, 'onDismiss'> {
  icon?: IconName;
}

/** A row that shows the selected choice and opens a dialog to change it. */
export function ChoiceRow<Value>({ icon, ...props }: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = props.choices.find((choice) => choice.value === props.selectedValue);
  return (
    <>
      <Row icon={icon} title={props.title} value={selectedChoice?.title} onPress={() => setIsOpen(true)} />
      {isOpen && <ChoiceDialog {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
