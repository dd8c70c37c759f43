import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '@/test/support/render-app';

export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
