import type { ReactElement, ReactNode } from 'react';

import type { FakePhone } from '@/dev/fakes/fake-phone';

export interface PanelProps {
  phone: FakePhone;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Reads `isChecked` again after each change, because the panel re-renders then and once a second. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} /> {label}
    </label>
  );
}
