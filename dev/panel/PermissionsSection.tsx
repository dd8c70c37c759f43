import type { ReactElement } from 'react';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { PERMISSION_NAMES } from '@/types/permissions';

import { Checkbox, Section, type PanelProps } from './controls';

/** Leaves the app for `applyChange` and returns, as a visit to Android's settings does. */
export function changeInSettings({ lifecycle }: FakePhone, applyChange: () => void): void {
  const wasForeground = lifecycle.isForeground();
  lifecycle.setForeground(false);
  applyChange();
  setTimeout(() => lifecycle.setForeground(wasForeground), 50);
}

export function PermissionsSection({ phone }: PanelProps): ReactElement {
  const { permissions } = phone;
  return (
    <Section title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <Checkbox
          key={name}
          label={name}
          isChecked={permissions.hasPermission(name)}
          onChange={(isGranted) => changeInSettings(phone, () => permissions.setGranted(name, isGranted))}
        />
      ))}
      <Checkbox
        label="Refuse every request"
        isChecked={permissions.isRefusingRequests()}
        onChange={permissions.setRefusingRequests}
      />
    </Section>
  );
}
