import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '@/test/support/render-app';

export async function typePin(pin: string) {
  for (const digit of pin) fireEvent.press(screen.getAllByText(digit).at(-1)!);
  await flushUpdates();
  await flushUpdates();
}
