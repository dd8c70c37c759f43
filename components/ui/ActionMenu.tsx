import type { ReactElement } from 'react';

import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { Row } from './Row';

export interface MenuAction {
  title: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  /** Also called before an action runs. */
  onDismiss: () => void;
}

export function ActionMenu({ title, actions, onDismiss }: ActionMenuProps): ReactElement {
  return (
    <Dialog hasRows title={title} onDismiss={onDismiss}>
      {actions.map(({ onPress, ...action }) => (
        <Row
          key={action.title}
          trailing={null}
          onPress={() => {
            onDismiss();
            onPress();
          }}
          {...action}
        />
      ))}
    </Dialog>
  );
}
