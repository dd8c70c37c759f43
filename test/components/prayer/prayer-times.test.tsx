import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAKASSAR_LOCATION, TROMSO_LOCATION } from '@/test/support/prayer-locations';
import { advanceTo, createPrayerPhone } from '@/test/support/prayer-phone';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';

describe('the Times tab', () => {
  test('acceptance check 7: a known city and date show the times of the reference method', async () => {
    await renderApp('/prayer', await createPrayerPhone({}, { startMs: Date.parse('2026-03-01T10:00+07:00') }));
    for (const label of [/^Fajr, 04:43/, /^Dhuhr, 12:09/, /^Asr, 15:12/, /^Maghrib, 18:15/, /^Isha, 19:24/]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('a manual city shows its own time zone', async () => {
    await renderApp(
      '/prayer',
      await createPrayerPhone({ location: MAKASSAR_LOCATION }, { startMs: Date.parse('2026-06-21T05:00Z') }),
    );
    expect(screen.getByLabelText(/^Maghrib, 18:02/)).toBeOnTheScreen();
    expect(screen.getByText('Times are in WITA, the local time of Makassar')).toBeOnTheScreen();
  });

  test("times follow the phone's 12-hour format", async () => {
    const phone = await createPrayerPhone();
    phone.clock.set24HourFormat(false);
    await renderApp('/prayer', phone);
    expect(screen.getByText(/^3:30\sPM$/)).toBeOnTheScreen();
  });

  test('polar times are labelled as estimated', async () => {
    await renderApp('/prayer', await createPrayerPhone({ location: TROMSO_LOCATION }));
    expect(screen.getByText('These times are estimated')).toBeOnTheScreen();
  });

  test('the date turns at midnight', async () => {
    const phone = await renderApp('/prayer', await createPrayerPhone());
    act(() => advanceTo(phone, '2027-01-16T00:00+07:00'));
    await flushUpdates();
    expect(screen.getByText(/Saturday,? 16 January/)).toBeOnTheScreen();
  });

  test("after Isha, tomorrow's Fajr is shown as the next prayer", async () => {
    await renderApp('/prayer', await createPrayerPhone({}, { startMs: Date.parse('2027-01-15T21:00+07:00') }));
    await pressControl('button', /^Fajr 04:2/);
    expect(screen.getByText(/Saturday,? 16 January/)).toBeOnTheScreen();
  });

  test('another day can be shown', async () => {
    await renderApp('/prayer', await createPrayerPhone());
    await pressControl('button', 'Previous day');
    expect(screen.getByText(/^6 Sha‘ban 1448/)).toBeOnTheScreen();
  });

  test('switching an Adhan off changes the next scheduled alarm', async () => {
    await renderApp('/prayer', await createPrayerPhone());
    await pressControl('switch', 'Adhan for Asr');
    expect(screen.getByText('Next: Maghrib, 15 Jan at 18:18')).toBeOnTheScreen();
  });

  test('the test row schedules a test Adhan', async () => {
    const phone = await renderApp('/prayer', await createPrayerPhone());
    await pressControl('button', /Send a test Adhan/);
    expect(phone.notifications.listAlarms()[0].notification.title).toBe('Test Adhan');
  });

  test('refused notifications show a settings link', async () => {
    await renderApp('/prayer', await createPrayerPhone({}, { grantedPermissions: [] }));
    expect(screen.getByRole('button', { name: /The Adhan cannot sound/ })).toBeOnTheScreen();
  });

  test('denied exact alarms show a settings link, and granting them makes the alarms exact', async () => {
    const phone = await renderApp('/prayer', await createPrayerPhone({}, { grantedPermissions: ['notifications'] }));
    expect(phone.notifications.listAlarms()[0].isExact).toBe(false);
    await pressControl('button', /The Adhan may be late/);
    expect(phone.notifications.listAlarms()[0].isExact).toBe(true);
  });
});

describe('the settings pages', () => {
  test('a chosen method overrides the default of the country', async () => {
    const phone = await renderApp('/prayer/', await createPrayerPhone());
    await pressControl('button', /^Method/);
    await pressControl('radio', /^ISNA/);
    expect(screen.getByRole('button', { name: 'ISNA' })).toBeOnTheScreen();
    expect(phone.notifications.listAlarms()[0].notification.body).toBe('15:27 · Jakarta');
  });

  test('an adjustment moves the alarm', async () => {
    const phone = await renderApp('/prayer-settings/adjustments', await createPrayerPhone());
    await pressControl('button', 'Increase Asr');
    expect(phone.notifications.listAlarms()[0].notification.body).toBe('15:31 · Jakarta');
  });

  test('one tap downloads and selects the recording', async () => {
    const phone = await renderApp('/prayer-settings/sound', await createPrayerPhone());
    fireEvent.press(screen.getAllByRole('button', { name: /Adhan recording/ })[0]);
    await flushUpdates();
    expect(screen.getByRole('radio', { name: /Adhan recording/, checked: true })).toBeOnTheScreen();
    expect(phone.notifications.listAlarms()[0].startsPlayback).toBe(true);
  });

  test('the monthly timetable lists every day of a leap February', async () => {
    await renderApp(
      '/prayer-timetable',
      await createPrayerPhone({}, { startMs: Date.parse('2028-01-31T12:00+07:00') }),
    );
    await pressControl('button', 'Next month');
    expect(screen.getAllByLabelText(/February, Imsak/)).toHaveLength(29);
  });
});
