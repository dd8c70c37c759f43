import { useEffect, useSyncExternalStore, type ComponentProps, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';

import { AppRoot } from '@/components/app/AppRoot';
import { GuardRoot } from '@/components/app/GuardRoot';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { Panel } from '@/dev/panel/Panel';

import { OtherScreen } from './OtherScreen';

/** Exists when the app runs in the phone-sized frame of preview.html. */
const panelContainer = window.frameElement?.ownerDocument.getElementById('panel');
panelContainer?.replaceChildren();

interface PreviewRootProps {
  phone: FakePhone;
  routes: ComponentProps<typeof AppRoot>['routes'];
}

/** Stands in for Android's task switching: whatever is in front covers the app, which stays mounted. */
export function PreviewRoot({ phone, routes }: PreviewRootProps): ReactElement {
  const { screenGuard, lifecycle } = phone;
  const foreground = useSyncExternalStore(screenGuard.subscribeToForeground, screenGuard.getForeground);

  useEffect(() => lifecycle.setForeground(foreground.type === 'jeda'), [foreground.type, lifecycle]);

  return (
    <>
      <AppRoot services={phone} routes={routes} />
      {foreground.type !== 'jeda' && (
        <Modal aria-label="Foreground">
          {foreground.type === 'request' ? (
            <GuardRoot services={phone} />
          ) : (
            <OtherScreen phone={phone} foreground={foreground} />
          )}
        </Modal>
      )}
      {panelContainer && createPortal(<Panel phone={phone} />, panelContainer)}
    </>
  );
}
