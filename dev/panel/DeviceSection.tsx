import type { ReactElement } from 'react';

import { getFontScale, setFontScale } from '@/dev/preview/font-scale';
import { loadSampleWeek } from '@/dev/sample-week';

import { Checkbox, Section, type PanelProps } from './controls';
import { changeInSettings } from './PermissionsSection';

function restartApp(): void {
  window.location.assign('/');
}

export function DeviceSection({ phone }: PanelProps): ReactElement {
  const { audioState, clock, keyValueStore, network, screenGuard } = phone;
  const setInCall = (isInCall: boolean): void => {
    audioState.callState.setValue(isInCall);
    screenGuard.setInCall(isInCall);
  };
  const imitateXiaomi = (): void => screenGuard.setDeviceProfile({ manufacturer: 'Xiaomi', hasVendorAutostart: true });
  return (
    <Section title="Phone">
      <Checkbox
        label="Offline"
        isChecked={!network.state.getValue()}
        onChange={(isOffline) => network.setOnline(!isOffline)}
      />
      <Checkbox label="In a call" isChecked={audioState.isCallActive()} onChange={setInCall} />
      <Checkbox
        label="Silent"
        isChecked={audioState.getRingerMode() === 'silent'}
        onChange={(isSilent) => audioState.ringerMode.setValue(isSilent ? 'silent' : 'normal')}
      />
      <Checkbox
        label="Saving fails"
        isChecked={keyValueStore.isWriteFailing}
        onChange={(isWriteFailing) => Object.assign(keyValueStore, { isWriteFailing })}
      />
      <Checkbox
        label="200% font"
        isChecked={getFontScale() > 1}
        onChange={(isFontLarge) => {
          setFontScale(isFontLarge ? 2 : 1);
          window.location.reload();
        }}
      />
      <button onClick={() => changeInSettings(phone, imitateXiaomi)}>Act as a Xiaomi</button>
      <button onClick={() => loadSampleWeek(phone).then(restartApp)}>Load a sample week</button>
      <button onClick={restartApp}>Restart Jeda</button>
      <button
        onClick={() => {
          clock.reboot();
          restartApp();
        }}
      >
        Reboot
      </button>
      <button
        onClick={() => {
          localStorage.clear();
          restartApp();
        }}
      >
        Fresh install
      </button>
    </Section>
  );
}
