import { useState, type ReactElement } from 'react';

import { Checkbox, Section, type PanelProps } from './controls';

/** One score below every threshold, then one that each sensitivity is the lowest to block. */
const SCORES = [0.3, 0.65, 0.8, 0.95];

export function ProtectionSection({ phone: { screenGuard } }: PanelProps): ReactElement {
  const [survivesBack, setSurvivesBack] = useState(false);
  return (
    <Section title="Content in the open app">
      {SCORES.map((score) => (
        <button key={score} onClick={() => screenGuard.showContent(score, { survivesBack })}>
          Score {score}
        </button>
      ))}
      <Checkbox label="Stays after Back" isChecked={survivesBack} onChange={setSurvivesBack} />
      <button onClick={() => screenGuard.setDeviceProfile({ isProtectionSupported: false })}>Android 10</button>
      <button onClick={() => screenGuard.setDeviceProfile({ isProtectionSupported: true })}>Android 11+</button>
    </Section>
  );
}
