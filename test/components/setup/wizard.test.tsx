import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { getLimits } from '@/services/limits/current-limits';
import { SUGGESTION_TIMEOUT_MS } from '@/services/setup/limit-suggestion';
import { setupAnswersRecord } from '@/services/setup/setup-records';
import { typePin } from '@/test/components/pin/keypad-helpers';
import exportFixture from '@/test/fixtures/data/export-v1.json';
import { setUpLockedPin, TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';
import { createPhoneWithData, EXPORT_TEXT } from '@/test/support/stored-data';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

const WELCOME = 'Welcome to Jeda';

async function openFreshInstall(url = '/', phone = createTestPhone({ grantedPermissions: [] })) {
  await renderApp(url, phone, { isFreshInstall: true });
  await flushUpdates();
  return phone;
}

async function skipSteps(stepCount: number) {
  for (let index = 0; index < stepCount; index++) await pressControl('button', 'Continue');
}

describe('before setup', () => {
  test.each(['/', '/quran', '/reader?surah=2&ayah=255', '/settings', '/pin/setup', '/unknown'])(
    '%s opens the wizard, with no history behind it',
    async (url) => {
      await openFreshInstall(url);
      expect(screen.getByText(WELCOME)).toBeOnTheScreen();
      expect(router.canGoBack()).toBe(false);
    },
  );

  test('a link that arrives during the wizard returns to its step', async () => {
    await openFreshInstall();
    await skipSteps(1);
    act(() => router.navigate('/guard'));
    await flushUpdates();
    expect(screen).toHavePathname('/setup');
    expect(screen.getByText('How can Jeda help?')).toBeOnTheScreen();
  });

  test.each(['/limits/apps', '/pin/setup', '/prayer-settings/location', '/protection/setup', '/settings/privacy'])(
    'the wizard can open %s',
    async (url) => {
      await openFreshInstall();
      act(() => router.push(url));
      await flushUpdates();
      expect(screen).toHavePathname(url);
    },
  );
});

describe('accepting every default', () => {
  let phone;

  beforeEach(async () => {
    phone = await openFreshInstall();
    await skipSteps(5);
    await pressControl('button', 'Open Today');
  });

  test('reaches Today, with no history behind it', () => {
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('gives the guard the suggested limits', () => {
    expect(phone.screenGuard.getPolicy()?.limitSchedules.social).toMatchObject([{ dailyMinutes: 30 }]);
  });
});

test.each(['Needs a location', 'Needs a permission'])('without permissions, the summary says "%s"', async (text) => {
  await openFreshInstall();
  await skipSteps(5);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('choosing Indonesian translates the wizard', async () => {
  await openFreshInstall();
  await pressControl('radio', 'Bahasa Indonesia');
  expect(screen.getByText('Selamat datang di Jeda')).toBeOnTheScreen();
});

test('at least one goal is required', async () => {
  await openFreshInstall();
  await skipSteps(1);
  await pressControl('checkbox', /Less screen time/);
  await pressControl('checkbox', /Steady worship/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('worship alone sends nothing to the server', async () => {
  const phone = await openFreshInstall();
  const request = jest.spyOn(phone.api, 'suggestLimits');
  await skipSteps(1);
  await pressControl('checkbox', /Less screen time/);
  await skipSteps(3);
  expect(screen.getByRole('button', { name: 'Open Today' })).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
});

test("Android's Back returns to the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openFreshInstall();
  await skipSteps(1);
  act(() => void addListener.mock.lastCall![1]({} as never));
  await flushUpdates();
  expect(screen.getByText(WELCOME)).toBeOnTheScreen();
});

test("a permission is rechecked on return from Android's settings", async () => {
  const phone = await openFreshInstall();
  await skipSteps(3);
  act(() => phone.lifecycle.setForeground(false));
  phone.permissions.setGranted('usageAccess', true);
  act(() => phone.lifecycle.setForeground(true));
  await flushUpdates();
  expect(screen.getByLabelText('Done: Usage access')).toBeOnTheScreen();
});

describe('with a server that does not reply', () => {
  beforeEach(async () => {
    const phone = await openFreshInstall();
    jest.spyOn(phone.api, 'suggestLimits').mockReturnValue(new Promise(() => {}));
    await skipSteps(4);
  });

  test('the limits step waits', () => {
    expect(screen.getByText(/Finding limits/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('the default limits appear after the timeout', async () => {
    await flushUpdates(SUGGESTION_TIMEOUT_MS);
    expect(screen.getByRole('button', { name: /Games/ })).toHaveTextContent(/45 min/);
  });
});

test('resumes with its answers after the process is killed', async () => {
  const phone = await openFreshInstall();
  await skipSteps(2);
  await pressControl('radio', /My child/);
  screen.unmount();
  await openFreshInstall('/', restartPhone(phone));
  expect(screen.getByRole('radio', { name: /My child/ })).toBeChecked();
});

test('an export can be restored from the first page', async () => {
  const phone = await openFreshInstall();
  phone.files.fileToPick = { name: 'jeda.json', text: EXPORT_TEXT };
  await pressControl('button', 'Restore my data');
  await pressControl('button', 'Import');
  expect(await screen.findByText('Resume 2:255')).toBeOnTheScreen();
});

describe('a rerun', () => {
  async function openRerun(phone = createPhoneWithData(exportFixture.records)) {
    await renderApp('/settings', phone);
    await pressControl('button', 'Run setup again');
    return phone;
  }

  async function createLockedPhone() {
    const phone = createPhoneWithData(exportFixture.records);
    await setUpLockedPin(phone);
    return phone;
  }

  test('keeps the current limits in place of the suggestion', async () => {
    const phone = await openRerun();
    await skipSteps(6);
    await pressControl('button', 'Open Today');
    expect(screen).toHavePathname('/');
    expect(await getLimits(phone)).toEqual(exportFixture.records.limits);
  });

  test('applies the suggestion on request', async () => {
    const phone = await openRerun();
    await skipSteps(4);
    await pressControl('button', /Use 30 min/);
    await skipSteps(1);
    expect((await getLimits(phone)).games.dailyMinutes).toBe(20);
  });

  test('can be closed without changing the answers', async () => {
    const phone = await openRerun();
    await skipSteps(1);
    await pressControl('checkbox', /Steady worship/);
    await pressControl('button', 'Close');
    expect(screen).toHavePathname('/settings');
    expect(await phone.repository.read(setupAnswersRecord)).toEqual(exportFixture.records.setup);
  });

  test('stays closed before the PIN', async () => {
    await openRerun(await createLockedPhone());
    expect(screen.queryByText(WELCOME, { includeHiddenElements: true })).toBeNull();
  });

  test('opens after the PIN', async () => {
    await openRerun(await createLockedPhone());
    await typePin(TEST_PIN);
    expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  });

  test('opened by a link leads to Today when the PIN is not given', async () => {
    await renderApp('/setup', await createLockedPhone());
    await flushUpdates();
    await pressControl('button', 'Back');
    expect(screen).toHavePathname('/');
  });
});
