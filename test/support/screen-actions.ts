import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '@/test/support/render-app';

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Presses the last button named `name`, which is the one in the topmost dialog, then runs `durationMs` of timers. */
export async function pressButton(name, durationMs = 0) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushUpdates(durationMs);
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

export async function advanceClock(phone, durationMs) {
  act(() => phone.clock.advance(durationMs));
  await flushUpdates();
}

/** Presses `element` with no storage operation or timer in between. */
export async function pressRepeatedly(element, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) fireEvent.press(element);
  await flushUpdates();
}
