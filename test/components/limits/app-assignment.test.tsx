import { fireEvent, screen } from '@testing-library/react-native';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { createSampleApp } from '@/dev/fakes/guard/sample-apps';
import { initializeAppReview } from '@/services/limits/app-assignment-service';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

let phone: FakePhone;

beforeEach(() => {
  phone = createTestPhone();
});

async function assignChromeToGames() {
  await pressButton(/Chrome/);
  fireEvent.press(screen.getAllByRole('radio', { name: 'Games' }).at(-1));
  await flushUpdates();
}

async function searchApps(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search apps'), query);
  await flushUpdates();
}

describe('the list', () => {
  beforeEach(() => renderApp('/limits/apps', phone));

  test('a reassigned app shows its new category', async () => {
    await assignChromeToGames();

    expect(screen.getByRole('button', { name: /Chrome/ })).toHaveTextContent(/Games/);
  });

  test('a reassignment does not list the installed apps again', async () => {
    const getInstalledApps = jest.spyOn(phone.screenGuard, 'getInstalledApps');
    await assignChromeToGames();

    expect(getInstalledApps).not.toHaveBeenCalled();
  });

  test('a category chip hides the other apps', async () => {
    await pressControl('radio', 'Games');

    expect(screen.queryByText('Chrome')).toBeNull();
  });

  test('a search without a match offers all apps', async () => {
    await searchApps('no such app');
    await pressButton('Show all apps');

    expect(screen.getByText('Chrome')).toBeOnTheScreen();
  });
});

describe('a new app', () => {
  beforeEach(async () => {
    await initializeAppReview(phone);
    phone.clock.advance(1000);
    phone.screenGuard.installApp(createSampleApp('com.example.films', 'Films', 'video'));
  });

  test('is marked in the list', async () => {
    await renderApp('/limits/apps', phone);

    expect(screen.getByRole('button', { name: /Films/ })).toHaveTextContent(/New/);
  });

  test('is no longer counted on the Limits tab after a visit to the list', async () => {
    await renderApp('/guard', phone);
    await pressButton('1 new');
    await pressButton('Back');

    expect(screen.queryByText('1 new')).toBeNull();
  });
});
