import type { ReactElement } from 'react';

import { Section, type PanelProps } from './controls';

export function AppsSection({ phone: { screenGuard } }: PanelProps): ReactElement {
  return (
    <Section title="Open an app">
      <button onClick={screenGuard.openJeda}>Jeda</button>
      <button onClick={screenGuard.goHome}>Home</button>
      <button onClick={() => screenGuard.setScreenOn(false)}>Screen off</button>
      {screenGuard.listApps().map(({ packageName, label }) => (
        <button key={packageName} onClick={() => screenGuard.openApp(packageName)}>
          {label}
        </button>
      ))}
      {screenGuard.getNotifications().map((notification) => (
        <p key={JSON.stringify(notification)}>Guard notification: {JSON.stringify(notification)}</p>
      ))}
    </Section>
  );
}
