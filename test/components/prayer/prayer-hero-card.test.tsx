import { act, screen } from '@testing-library/react-native';

import { advanceTo, createPrayerPhone } from '@/test/support/prayer-phone';
import { renderApp } from '@/test/support/render-app';
import { createTestPhone } from '@/test/support/test-phone';

test('the card shows the next prayer, the location and the Hijri date', async () => {
  await renderApp('/', await createPrayerPhone());
  for (const text of ['Asr in', '1:30:00', 'Jakarta', '7 Sha‘ban 1448'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a second re-renders only the countdown', async () => {
  const phone = await renderApp('/', await createPrayerPhone());
  const titleProps = screen.getByText('Asr in').props;
  act(() => phone.clock.advance(1000));
  expect(screen.getByText('1:29:59')).toBeOnTheScreen();
  expect(screen.getByText('Asr in').props).toBe(titleProps);
});

test("after Isha it counts down to tomorrow's Fajr", async () => {
  const phone = await renderApp('/', await createPrayerPhone());
  act(() => advanceTo(phone, '19:33'));
  expect(screen.getByText('Fajr in')).toBeOnTheScreen();
});

test('without a location it asks for one', async () => {
  await renderApp('/', createTestPhone({ grantedPermissions: [] }));
  expect(screen.getByText('Set your location')).toBeOnTheScreen();
});
