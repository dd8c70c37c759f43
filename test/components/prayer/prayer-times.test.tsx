import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_POSITIONS } from '@/dev/fakes/location';
import { getActivityWeek } from '@/services/activity/activity-service';
import { MAKASSAR_LOCATION, TROMSO_LOCATION } from '@/test/support/prayer-locations';
import { advanceTo, createPrayerPhone } from '@/test/support/prayer-phone';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';
import { MINUTE_MS } from '@/utils/local-date';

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

  test('the notice of a denied permission names it', async () => {
    await renderApp('/prayer', await createPrayerPhone({}, { grantedPermissions: [] }));
    expect(screen.getByText('Allow “Notifications” for Jeda in the phone’s Settings.')).toBeOnTheScreen();
  });

  test('denied exact alarms are inexact', async () => {
    const phone = await renderApp('/prayer', await createPrayerPhone({}, { grantedPermissions: ['notifications'] }));
    expect(phone.notifications.listAlarms()[0].isExact).toBe(false);
  });

  test('granting exact alarms through the settings link makes the alarms exact', async () => {
    const phone = await renderApp('/prayer', await createPrayerPhone({}, { grantedPermissions: ['notifications'] }));
    await pressControl('button', /The Adhan may be late/);
    expect(phone.notifications.listAlarms()[0].isExact).toBe(true);
  });

  test('a blocked channel links to the notification settings', async () => {
    const phone = await createPrayerPhone();
    phone.notifications.blockedChannels = ['prayerTone'];
    await renderApp('/prayer', phone);
    await pressControl('button', /The Adhan cannot sound/);
    expect(phone.permissions.openedSettings).toEqual(['notifications']);
  });

  test('a test on a silent phone says that it will make no sound', async () => {
    const phone = await renderApp('/prayer', await createPrayerPhone());
    phone.audioState.ringerMode.setValue('silent');
    await pressControl('button', /Send a test Adhan/);
    expect(screen.getByText(/the test will make no sound/)).toBeOnTheScreen();
  });

  test('"Back to today" returns from another day', async () => {
    await renderApp('/prayer', await createPrayerPhone());
    await pressControl('button', 'Next day');
    await pressControl('button', 'Back to today');
    expect(screen.getByText(/Friday,? 15 January/)).toBeOnTheScreen();
  });

  test('returning to the app in another city updates the location', async () => {
    const phone = await renderApp('/prayer', await createPrayerPhone());
    act(() => phone.lifecycle.setForeground(false));
    phone.location.position.setValue(FAKE_POSITIONS.Bandung);
    act(() => phone.lifecycle.setForeground(true));
    await flushUpdates();
    expect(screen.getByText('Bandung · GPS')).toBeOnTheScreen();
  });
});

describe('the settings pages', () => {
  async function chooseIsna() {
    const phone = await renderApp('/prayer', await createPrayerPhone());
    await pressControl('button', /^Method/);
    await pressControl('radio', /^ISNA/);
    return phone;
  }

  test('a chosen method is shown in place of the default of the country', async () => {
    await chooseIsna();
    expect(screen.getByRole('button', { name: 'ISNA' })).toBeOnTheScreen();
  });

  test('a chosen method moves the alarms', async () => {
    expect((await chooseIsna()).notifications.listAlarms()[0].notification.body).toBe('15:27 · Jakarta');
  });

  test('the Hijri date follows its adjustment', async () => {
    await renderApp('/prayer-settings/adjustments', await createPrayerPhone());
    await pressControl('button', 'Increase Hijri date');
    expect(screen.getByText('8 Sha‘ban 1448')).toBeOnTheScreen();
  });

  test('a reset removes every adjustment', async () => {
    const phone = await createPrayerPhone({ adjustmentMinutes: { asr: 5 }, hijriAdjustmentDays: 1 });
    await renderApp('/prayer-settings/adjustments', phone);
    await pressControl('button', 'Reset adjustments');
    expect(screen.getAllByText('0')).toHaveLength(6);
  });

  test('an adjustment moves the alarm', async () => {
    const phone = await renderApp('/prayer-settings/adjustments', await createPrayerPhone());
    await pressControl('button', 'Increase Asr');
    expect(phone.notifications.listAlarms()[0].notification.body).toBe('15:31 · Jakarta');
  });

  describe('one tap on the recording', () => {
    async function tapRecording(phone) {
      await renderApp('/prayer-settings/sound', phone);
      fireEvent.press(screen.getAllByRole('button', { name: /Adhan recording/ })[0]);
      await flushUpdates();
      return phone;
    }

    test('downloads and selects it', async () => {
      await tapRecording(await createPrayerPhone());
      expect(screen.getByRole('radio', { name: /Adhan recording/, checked: true })).toBeOnTheScreen();
    });

    test('makes the alarms play it', async () => {
      const phone = await tapRecording(await createPrayerPhone());
      expect(phone.notifications.listAlarms()[0].startsPlayback).toBe(true);
    });

    test('reports a failed download', async () => {
      const phone = await createPrayerPhone();
      phone.files.transferFault.setValue('connectionError');
      await tapRecording(phone);
      expect(screen.getByText(/could not be downloaded/)).toBeOnTheScreen();
    });
  });

  test('a picked file that is not audio is refused with the formats to try', async () => {
    const phone = await renderApp('/prayer-settings/sound', await createPrayerPhone());
    phone.files.fileToPick = { name: 'notes.pdf', text: '%PDF-1.7' };
    await pressButton(/Choose an audio file/);
    expect(screen.getByText(/not an audio file/)).toBeOnTheScreen();
  });

  test('time on the monthly timetable counts as worship', async () => {
    const phone = await renderApp('/prayer-timetable', await createPrayerPhone());
    act(() => phone.clock.advance(3 * MINUTE_MS));
    await flushUpdates(MINUTE_MS);
    expect((await getActivityWeek(phone, '2027-01-15')).at(-1).minutes.worship).toBe(3);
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
