import { act, screen } from '@testing-library/react-native';

import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { markExcused, setPrayerDone } from '@/services/worship/worship-day-service';
import { worshipDays } from '@/services/worship/worship-records';
import { advanceTo, createPrayerPhone } from '@/test/support/prayer-phone';
import { flushUpdates, renderApp, renderGuard } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';

const TODAY_RECORD = worshipDays.getRecord('2027-01-15');

function openInstagram(phone) {
  phone.screenGuard.openApp(SAMPLE_APPS.instagram.packageName);
  phone.screenGuard.poll();
}

async function createPhoneAtAsr() {
  const phone = await createPrayerPhone({ pauseMinutes: 15 });
  advanceTo(phone, '15:32');
  return phone;
}

async function renderPause(phone) {
  openInstagram(phone);
  await renderGuard(phone);
  return phone;
}

test('the pause names the prayer and its end', async () => {
  await renderPause(await createPhoneAtAsr());
  expect(screen.getByText('It is time for Asr')).toBeOnTheScreen();
  expect(screen.getByText('This pause ends at 15:45')).toBeOnTheScreen();
});

describe('"I have prayed"', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderPause(await createPhoneAtAsr());
    await pressControl('button', 'I have prayed');
  });

  test('ticks the prayer', async () => {
    expect((await phone.repository.read(TODAY_RECORD)).prayers).toEqual(['asr']);
  });

  test('ends the pause', () => {
    act(() => openInstagram(phone));
    expect(phone.screenGuard.getRequest()).toBeNull();
  });

  test('uses no grace', () => {
    expect(phone.screenGuard.getPolicy().graceDeadlines).toEqual({});
  });
});

describe('"Close app"', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderPause(await createPhoneAtAsr());
    await pressControl('button', 'Close app');
  });

  test('closes the screen', () => {
    expect(phone.screenGuard.getRequest()).toBeNull();
  });

  test('keeps the pause', () => {
    act(() => openInstagram(phone));
    expect(phone.screenGuard.getRequest()).toMatchObject({ type: 'prayerPause' });
  });
});

test('on an excused day the pause ends without a tick', async () => {
  const phone = await createPhoneAtAsr();
  await phone.repository.update(TODAY_RECORD, (day) => markExcused(day, true));
  await renderPause(phone);
  await pressControl('button', 'I am excused today');
  expect([phone.screenGuard.getRequest(), (await phone.repository.read(TODAY_RECORD)).prayers]).toEqual([null, []]);
});

test('a tick in the app during the pause ends it', async () => {
  const phone = await renderApp('/prayer', await createPhoneAtAsr());
  await act(() => setPrayerDone(phone, '2027-01-15', 'asr', true));
  await flushUpdates();
  expect(phone.screenGuard.getPolicy().prayerPauses[0].prayer).toBe('maghrib');
});

test('the row on the Limits screen turns the pause on', async () => {
  const phone = await renderApp('/guard', await createPrayerPhone());
  await pressControl('button', /Prayer pause/);
  await pressControl('radio', '20 min');
  expect(phone.screenGuard.getPolicy().prayerPauses[0]).toMatchObject({
    prayer: 'asr',
    endsAt: Date.parse('2027-01-15T15:50+07:00'),
  });
});

test('a pause without a location asks for one', async () => {
  await renderApp('/guard', await createPrayerPhone({ location: null, pauseMinutes: 15 }, { grantedPermissions: [] }));
  await pressControl('button', 'Set your location to start it');
  expect(screen).toHavePathname('/prayer-settings/location');
});
