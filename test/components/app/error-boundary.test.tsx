import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { renderWithProviders } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';

const renderError = new Error('render failed');
let isBroken;
let phone;

function UnstableScreen() {
  if (isBroken) throw renderError;
  return <Text>Recovered</Text>;
}

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  phone = await renderWithProviders(<UnstableScreen />);
});

test('a crashed screen can be tried again', async () => {
  isBroken = false;
  await pressButton('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('a crash is logged', () => {
  expect(phone.system.loggedErrors).toEqual([renderError]);
});
