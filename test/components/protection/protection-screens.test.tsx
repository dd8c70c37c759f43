import { act, screen } from '@testing-library/react-native';

import { GUARD_STATUS_INTERVAL_MS } from '@/constants/refresh';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { logGuardEvent, markGuardLogReviewed } from '@/services/protection/guard-log';
import { storeProtectionEvents } from '@/services/protection/protection-events';
import { setProtectionEnabled } from '@/services/protection/protection-service';
import { typePin } from '@/test/components/pin/keypad-helpers';
import { setUpLockedPin, TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { flushUpdates, renderApp, renderGuard } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';
import { DAY_MS } from '@/utils/local-date';

const BROWSER_PACKAGE = 'com.android.chrome';

let phone: FakePhone;

beforeEach(() => {
  phone = createTestPhone();
});

async function showBlockedContent() {
  await setProtectionEnabled(phone, true);
  phone.screenGuard.openApp(BROWSER_PACKAGE);
  phone.screenGuard.showContent(0.95);
}

describe('turning protection on', () => {
  beforeEach(async () => {
    phone = createTestPhone({ grantedPermissions: [] });
    await renderApp('/guard/protection', phone);
    await pressControl('switch', /Block explicit images/);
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

test('the screen asks for notifications while protection is on', async () => {
  await setProtectionEnabled(phone, true);
  phone.permissions.setGranted('notifications', false);
  await renderApp('/guard/protection', phone);

  expect(screen.getByText('No notice if protection pauses')).toBeOnTheScreen();
});

test('the status leaves "on" when frames stop while the screen is open', async () => {
  await setProtectionEnabled(phone, true);
  await renderApp('/guard/protection', phone);
  act(() => phone.screenGuard.setServiceRunning(false));
  act(() => phone.clock.advance(60_000));
  await flushUpdates(GUARD_STATUS_INTERVAL_MS);

  expect(screen.getByText('Waiting for the screen check')).toBeOnTheScreen();
});

test('a chosen sensitivity is selected', async () => {
  await renderApp('/guard/protection', phone);
  await pressControl('radio', /High/);

  expect(screen.getByRole('radio', { name: /High/ })).toBeChecked();
});

test('below Android 11 the screen says that protection is unavailable', async () => {
  phone.screenGuard.setDeviceProfile({ isProtectionSupported: false });
  await renderApp('/guard/protection', phone);

  expect(screen.getByText('Protection is unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Block explicit images')).toBeNull();
});

test('a block while Jeda was closed is in today’s count', async () => {
  await showBlockedContent();
  phone.screenGuard.openJeda();
  await renderApp('/guard/protection', phone);
  await flushUpdates();

  expect(screen.getByText('1')).toBeOnTheScreen();
});

test('the uninstall guard switch follows device admin', async () => {
  await renderApp('/guard/protection', phone);
  await pressControl('switch', /Uninstall guard/);

  expect(phone.permissions.hasPermission('deviceAdmin')).toBe(false);
  expect(screen.getByRole('switch', { name: /Uninstall guard/ })).not.toBeChecked();
});

describe('the block screen', () => {
  beforeEach(async () => {
    await showBlockedContent();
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

  test.each([
    [120, 'A limit was raised', 'Games: 2h00'],
    [0, 'A limit was turned off', 'Games: Off'],
  ])('a limit that became %i minutes is described', async (dailyMinutes, title, description) => {
    await logGuardEvent(phone, { type: 'limitRaised', category: 'games', dailyMinutes });
    await renderApp('/protection/log', phone);

    expect([title, description].map((text) => screen.queryAllByText(text).length)).toEqual([1, 1]);
  });

  test('it separates the new entries from the earlier ones', async () => {
    await logGuardEvent(phone, { type: 'pinLockout' });
    await markGuardLogReviewed(phone);
    await logGuardEvent(phone, { type: 'pinReset' });
    await renderApp('/protection/log', phone);

    const texts = screen.getAllByText(/^(1 new|Earlier|The PIN was)/).map((text) => text.props.children);
    expect(texts).toEqual(['1 new', 'The PIN was reset', 'Earlier', 'The PIN was locked']);
  });

  test('marking it as read with the PIN ends its notice', async () => {
    await setUpLockedPin(phone);
    await logGuardEvent(phone, { type: 'pinLockout' });
    await renderApp('/guard/protection', phone);
    await pressButton(/1 new entry in the guard log/);
    await pressButton('Mark as read');
    await typePin(TEST_PIN);
    await pressButton('Back');

    expect(screen.queryByText(/new entr/)).toBeNull();
  });

  test('it has no notice without a PIN', async () => {
    await logGuardEvent(phone, { type: 'uninstallGuardDisabled' });
    await renderApp('/guard/protection', phone);

    expect(screen.queryByText(/new entr/)).toBeNull();
  });
});
