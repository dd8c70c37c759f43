import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { storeProtectionEvents } from '@/services/protection/protection-events';
import { setProtectionEnabled } from '@/services/protection/protection-service';
import { pressButton } from '@/test/support/screen-actions';
import { flushUpdates, renderApp, renderGuard } from '@/test/support/render-app';
import { createTestPhone } from '@/test/support/test-phone';
import { DAY_MS } from '@/utils/local-date';

const BROWSER_PACKAGE = 'com.android.chrome';

let phone: FakePhone;

beforeEach(() => {
  phone = createTestPhone();
});

async function pressSwitch(name: RegExp) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await flushUpdates();
}

async function showExplicitContent() {
  await setProtectionEnabled(phone, true);
  phone.screenGuard.openApp(BROWSER_PACKAGE);
  phone.screenGuard.showContent(0.95);
}

describe('turning protection on', () => {
  beforeEach(async () => {
    phone = createTestPhone({ grantedPermissions: [] });
    await renderApp('/guard/protection', phone);
    await pressSwitch(/Block explicit images/);
  });

  test('the disclosure comes before any permission', () => {
    expect(screen.getByText('No text is read')).toBeOnTheScreen();
    expect(screen.queryByText('Allow')).toBeNull();
  });

  test('declining the disclosure leaves protection off', async () => {
    await pressButton('Not now');

    expect(screen.getByText('Protection is off')).toBeOnTheScreen();
  });

  test('it cannot be turned on while a permission is missing', async () => {
    await pressButton('Agree and continue');
    await pressButton('Allow Usage access');

    expect(screen.getByRole('button', { name: 'Turn on protection' })).toBeDisabled();
  });

  test('it is on after the three permissions', async () => {
    await pressButton('Agree and continue');
    for (const name of ['Usage access', 'Display over other apps', 'Accessibility']) await pressButton(`Allow ${name}`);
    await pressButton('Turn on protection');
    await flushUpdates(2000);

    expect(screen.getByText('Protection is on')).toBeOnTheScreen();
  });
});

test('a revoked permission shows the paused message', async () => {
  await setProtectionEnabled(phone, true);
  phone.permissions.setGranted('overlay', false);
  await renderApp('/guard/protection', phone);

  expect(screen.getByText('Protection paused — permission needed')).toBeOnTheScreen();
});

test('below Android 11 the screen says that protection is unavailable', async () => {
  phone.screenGuard.setDeviceProfile({ isProtectionSupported: false });
  await renderApp('/guard/protection', phone);

  expect(screen.getByText('Protection is unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Block explicit images')).toBeNull();
});

test('a block while Jeda was closed is in today’s count', async () => {
  await showExplicitContent();
  phone.screenGuard.openJeda();
  await renderApp('/guard/protection', phone);
  await flushUpdates();

  expect(screen.getByText('1')).toBeOnTheScreen();
});

test('the uninstall guard switch follows device admin', async () => {
  await renderApp('/guard/protection', phone);
  await pressSwitch(/Uninstall guard/);

  expect(phone.permissions.hasPermission('deviceAdmin')).toBe(false);
  expect(screen.getByRole('switch', { name: /Uninstall guard/ })).not.toBeChecked();
});

describe('the block screen', () => {
  beforeEach(async () => {
    await showExplicitContent();
    await renderGuard(phone);
  });

  test('acceptance check 6: it covers content at the threshold', () => {
    expect(screen.getByText('Content hidden')).toBeOnTheScreen();
  });

  test('Back leaves the content', async () => {
    await pressButton('Back');
    act(() => phone.clock.advance(2000));

    expect(phone.screenGuard.getRequest()).toBeNull();
  });
});

describe('the guard log', () => {
  test('it has an empty state', async () => {
    await renderApp('/protection/log', phone);

    expect(screen.getByText('Nothing to report')).toBeOnTheScreen();
  });

  test('it lists the latest entry first, with its details', async () => {
    const at = phone.clock.getNowMs();
    await storeProtectionEvents(phone, [
      { id: '1', at, type: 'notRunning', feature: 'protection', startedAt: at - 1_800_000 },
      { id: '2', at: at - 2 * DAY_MS, type: 'clockChanged', shiftMs: -2 * DAY_MS },
    ]);
    await renderApp('/protection/log', phone);

    const descriptions = screen.getAllByText(/^(Back by|From) /).map((text) => text.props.children);
    expect(descriptions).toEqual(['Back by 2 days', 'From 15 Jan, 13:30']);
  });
});
