import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/AppProviders';
import { Text } from '@/components/ui/Text';
import { createTestPhone } from '@/test/support/test-phone';

test('a crashed screen can be tried again', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function UnstableScreen() {
    if (isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <AppProviders services={createTestPhone()}>
      <UnstableScreen />
    </AppProviders>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' }, { timeout: 20_000 });
  isBroken = false;
  fireEvent.press(retryButton);
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
