import { act, render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import { GuardRoot } from '@/components/app/GuardRoot';
import { DEFAULT_ANSWERS, setupAnswersRecord } from '@/services/setup/setup-records';

import { createTestPhone } from './test-phone';

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function flushUpdates(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Renders the real routes at `initialUrl`, under fake timers, and returns `phone`. Setup is complete by default. */
export async function renderApp(initialUrl = '/', phone = createTestPhone(), { isFreshInstall = false } = {}) {
  const answersKey = `app/${setupAnswersRecord.key}`;
  if (!isFreshInstall && !phone.storage.getItem(answersKey)) {
    phone.storage.setItem(answersKey, JSON.stringify(DEFAULT_ANSWERS));
  }
  const wrapper = ({ children }) => <AppProviders services={phone}>{children}</AppProviders>;
  renderRouter('app', { initialUrl, wrapper });
  await flushUpdates();
  return phone;
}

/** Renders `element` in the app's providers, under fake timers, and returns `phone`. */
export async function renderWithProviders(element, phone = createTestPhone()) {
  jest.useFakeTimers();
  render(<AppProviders services={phone}>{element}</AppProviders>);
  await flushUpdates();
  return phone;
}

/** Renders GuardRoot, which shows the current request of `phone.screenGuard`. */
export async function renderGuard(phone) {
  jest.useFakeTimers();
  render(<GuardRoot services={phone} />);
  await flushUpdates();
}
