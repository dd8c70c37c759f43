import { useEffect, useReducer, type ReactElement } from 'react';

import { AccountSection } from './AccountSection';
import { AppsSection } from './AppsSection';
import { AudioSection } from './AudioSection';
import { ClockSection } from './ClockSection';
import type { PanelProps } from './controls';
import { DeviceSection } from './DeviceSection';
import { PermissionsSection } from './PermissionsSection';
import { PrayerSection } from './PrayerSection';
import { ProtectionSection } from './ProtectionSection';
import { SpeechSection } from './SpeechSection';

/** The controls that act as the rest of the phone. */
export function Panel({ phone }: PanelProps): ReactElement {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <div onChange={rerender} onClick={() => setTimeout(rerender)}>
      <AppsSection phone={phone} />
      <ClockSection phone={phone} />
      <PermissionsSection phone={phone} />
      <DeviceSection phone={phone} />
      <PrayerSection phone={phone} />
      <AudioSection phone={phone} />
      <SpeechSection phone={phone} />
      <ProtectionSection phone={phone} />
      <AccountSection phone={phone} />
    </div>
  );
}
