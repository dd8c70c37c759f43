import { findNextScheduledAdhan, reconcileAlarms, scheduleTestAdhan } from '@/services/adhan/adhan-schedule';
import { getAdhanPlayback, showNotice, stopAdhan } from '@/services/adhan/adhan-playback';
import { RECORDING_PATH } from '@/services/adhan/adhan-sound';
import { downloadRecording } from '@/services/adhan/recording-download';
import { leavePause } from '@/services/prayer/pause-ending';
import { worshipDays } from '@/services/worship/worship-records';
import { advanceTo, createPrayerPhone } from '@/test/support/prayer-phone';
import { MINUTE_MS } from '@/utils/local-date';

beforeEach(() => jest.useFakeTimers());

const flushTasks = () => jest.advanceTimersByTimeAsync(1000);
const listChannels = (phone) => phone.notifications.listDisplayed().map((notification) => notification.channel);

async function createAdhanPhone({ hasRecording = true, options = {} } = {}) {
  const phone = await createPrayerPhone({}, options);
  if (hasRecording) await downloadRecording(phone, 'general');
  await reconcileAlarms(phone);
  return phone;
}

async function deliverAt(phone, time) {
  advanceTo(phone, time);
  await phone.notifications.deliverDueAlarms();
  await flushTasks();
}

async function pressAction(phone, title) {
  const [{ id, actions }] = phone.notifications.listDisplayed();
  await phone.notifications.pressAction(id, actions.find((action) => action.title === title).id);
  await flushTasks();
}

describe('the sound', () => {
  test('the recording plays at the prayer time', async () => {
    const phone = await createAdhanPhone();
    await deliverAt(phone, '15:30');
    expect(phone.audio.getPlayingPlayer().uri).toBe(phone.files.getUri(RECORDING_PATH));
  });

  test('the recording still plays when it is 5 minutes late', async () => {
    const phone = await createAdhanPhone();
    await deliverAt(phone, '15:35');
    expect(phone.audio.playedUris).toHaveLength(1);
  });

  test('a Stop that comes before the file has started leaves the phone silent', async () => {
    const phone = await createAdhanPhone();
    getAdhanPlayback(phone).subscribe(() => stopAdhan(phone));
    await deliverAt(phone, '15:30');
    expect([phone.audio.playedUris, listChannels(phone)]).toEqual([[], ['prayerFollowUp']]);
  });

  test('the tone sounds until a recording is downloaded', async () => {
    const phone = await createAdhanPhone({ hasRecording: false });
    await deliverAt(phone, '15:30');
    expect(listChannels(phone)).toEqual(['prayerTone']);
  });

  test('a file that cannot be played falls back to the tone', async () => {
    const phone = await createAdhanPhone();
    await deliverAt(phone, '15:30');
    phone.audio.getPlayingPlayer().reportStatus('failed');
    await flushTasks();
    expect(listChannels(phone)).toEqual(['prayerTone']);
  });

  test('a file deleted after scheduling falls back to the tone', async () => {
    const phone = await createAdhanPhone();
    await phone.files.deletePath(RECORDING_PATH);
    await deliverAt(phone, '15:30');
    expect(listChannels(phone)).toEqual(['prayerTone']);
  });

  test('a prayer time during a test Adhan is still announced', async () => {
    const phone = await createAdhanPhone();
    advanceTo(phone, '15:28');
    await scheduleTestAdhan(phone, 'asr');
    await deliverAt(phone, '15:28:30');
    await deliverAt(phone, '15:30');
    expect(phone.notifications.listDisplayed().map(({ title }) => title)).toContain('It is time for Asr');
  });

  test('a test Adhan leaves no notification', async () => {
    const phone = await createAdhanPhone();
    await scheduleTestAdhan(phone, 'asr');
    await deliverAt(phone, '14:01');
    phone.audio.finishPlayback();
    await flushTasks();
    expect([phone.audio.playedUris.length, listChannels(phone)]).toEqual([1, []]);
  });
});

describe.each([
  ['the recording', true, 'prayerFollowUp'],
  ['the tone', false, 'prayerSilent'],
])('%s is replaced by a notification without sound', (_name, hasRecording, silentChannel) => {
  function expectSilentNotification(phone) {
    expect(phone.audio.playedUris).toEqual([]);
    expect(listChannels(phone)).toEqual([silentChannel]);
  }

  test('during a call', async () => {
    const phone = await createAdhanPhone({ hasRecording });
    phone.audioState.callState.setValue(true);
    await deliverAt(phone, '15:30');
    expectSilentNotification(phone);
  });

  test.each(['silent', 'vibrate'])('in %s mode', async (ringerMode) => {
    const phone = await createAdhanPhone({ hasRecording });
    phone.audioState.ringerMode.setValue(ringerMode);
    await deliverAt(phone, '15:30');
    expectSilentNotification(phone);
  });

  test('when it is more than 5 minutes late', async () => {
    const phone = await createAdhanPhone({ hasRecording });
    await deliverAt(phone, '15:35:01');
    expectSilentNotification(phone);
  });
});

describe.each([true, false])('after the phone was off from 07:30 to 15:30 (recording: %s)', (hasRecording) => {
  let phone;
  beforeEach(async () => {
    phone = await createAdhanPhone({ hasRecording, options: { startMs: Date.parse('2026-03-01T07:30+07:00') } });
    await deliverAt(phone, '2026-03-01T15:30+07:00');
  });

  test('no late Adhan sounds', () => {
    expect(phone.audio.playedUris).toEqual([]);
    expect(listChannels(phone)).not.toContain('prayerTone');
  });

  test('only the prayer of the last hour is announced', () => {
    expect(phone.notifications.listDisplayed()).toEqual([expect.objectContaining({ title: 'It is time for Asr' })]);
  });

  test('Maghrib is scheduled', async () => {
    expect(await findNextScheduledAdhan(phone)).toMatchObject({ prayer: 'maghrib', date: '2026-03-01' });
  });
});

test('a prayer that is over an hour late is not announced while another Adhan plays', async () => {
  const phone = await createAdhanPhone();
  await scheduleTestAdhan(phone, 'asr');
  await deliverAt(phone, '14:01');
  advanceTo(phone, '16:31');
  await phone.notifications.deliverDueAlarms();
  expect(phone.notifications.listDisplayed().map(({ title }) => title)).toEqual(['Test Adhan']);
});

test('a notification of another feature is left alone', async () => {
  const phone = await createAdhanPhone();
  await phone.notifications.showNotification({ id: 'message', channel: 'messages', title: 'Title', body: 'Body' });
  expect(listChannels(phone)).toEqual(['messages']);
});

test('nothing plays when notifications are refused, since there would be no Stop button', async () => {
  const phone = await createAdhanPhone({ options: { grantedPermissions: ['exactAlarms'] } });
  await deliverAt(phone, '15:30');
  expect(phone.audio.playedUris).toEqual([]);
});

describe('while the Adhan plays', () => {
  let phone;
  beforeEach(async () => {
    phone = await createAdhanPhone();
    await deliverAt(phone, '15:30');
  });

  test('Stop ends it', async () => {
    await pressAction(phone, 'Stop');
    expect(phone.audio.players).toEqual([]);
  });

  test('Stop leaves the notification that ticks the prayer', async () => {
    await pressAction(phone, 'Stop');
    expect(phone.notifications.listDisplayed()[0].actions).toEqual([{ id: 'prayed', title: 'I have prayed' }]);
  });

  test('"I have prayed" ends it without a notification', async () => {
    await pressAction(phone, 'I have prayed');
    expect([phone.audio.players, listChannels(phone)]).toEqual([[], []]);
  });

  test('leaving the prayer pause ends it without a notification', async () => {
    await leavePause(phone, { prayer: 'asr', date: '2027-01-15', startsAt: phone.clock.getNowMs() });
    await flushTasks();
    expect([phone.audio.players, listChannels(phone)]).toEqual([[], []]);
  });

  test('"I have prayed" ticks the prayer', async () => {
    await pressAction(phone, 'I have prayed');
    expect((await phone.repository.read(worshipDays.getRecord('2027-01-15'))).prayers).toEqual(['asr']);
  });

  test('swiping the notification away ends it', async () => {
    await phone.notifications.swipeAway(phone.notifications.listDisplayed()[0].id);
    await flushTasks();
    expect([phone.audio.players, listChannels(phone)]).toEqual([[], []]);
  });

  test('a call ends it for good', async () => {
    phone.audioState.callState.setValue(true);
    phone.audioState.callState.setValue(false);
    await flushTasks();
    expect(phone.audio.players).toEqual([]);
  });

  test('switching to silent mode ends it', async () => {
    phone.audioState.ringerMode.setValue('silent');
    await flushTasks();
    expect(phone.audio.players).toEqual([]);
  });

  test('silent mode does not bring the tone in its place', async () => {
    phone.audioState.ringerMode.setValue('silent');
    await flushTasks();
    expect(listChannels(phone)).toEqual(['prayerFollowUp']);
  });

  test('its end is reported to the app', async () => {
    phone.audio.finishPlayback();
    await flushTasks();
    expect(getAdhanPlayback(phone).getValue()).toBeNull();
  });

  test('buffering does not end it', async () => {
    phone.audio.getPlayingPlayer().reportStatus('loading');
    await flushTasks();
    expect(phone.audio.players).toHaveLength(1);
  });

  test.each([
    ['swiping away', (id) => phone.notifications.swipeAway(id)],
    ['ticking', (id) => phone.notifications.pressAction(id, 'prayed')],
  ])('%s the notice of an earlier prayer does not end it', async (_description, actOnNotice) => {
    await showNotice(phone, { prayer: 'dhuhr', date: '2027-01-15', atMs: 0, isTest: false }, 'followUp');
    await actOnNotice(phone.notifications.listDisplayed().at(-1).id);
    await flushTasks();
    expect(phone.audio.players).toHaveLength(1);
  });

  test('it lasts for 10 minutes', async () => {
    phone.clock.advance(10 * MINUTE_MS);
    await flushTasks();
    expect(phone.audio.players).toHaveLength(1);
  });

  test('it ends after 10 minutes at the latest', async () => {
    phone.clock.advance(10 * MINUTE_MS + 1);
    await flushTasks();
    expect(phone.audio.players).toEqual([]);
  });
});

test('the Isha notification ticks the day of the prayer, also after midnight', async () => {
  const phone = await createAdhanPhone({
    hasRecording: false,
    options: { startMs: Date.parse('2027-01-15T19:00+07:00') },
  });
  await deliverAt(phone, '19:33');
  advanceTo(phone, '2027-01-16T00:30+07:00');
  await pressAction(phone, 'I have prayed');
  expect((await phone.repository.read(worshipDays.getRecord('2027-01-15'))).prayers).toEqual(['isha']);
});
