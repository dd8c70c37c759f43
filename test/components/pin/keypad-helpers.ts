import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '@/test/support/render-app';

/** Presses the last button named `name`, which is the prompt's while it covers a screen. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await flushUpdates();
}

export async function typePin(pin: string) {
  for (const digit of pin) fireEvent.press(screen.getAllByText(digit).at(-1)!);
  await flushUpdates();
  await flushUpdates();
}
