import { connectAdhanHandlers } from '@/dev/fakes/notifications';
import { reconcileAlarms } from '@/services/adhan/adhan-schedule';
import { downloadRecording } from '@/services/adhan/recording-download';
import { getRecitationPlayer } from '@/services/audio/recitation-player';
import { createExportText } from '@/services/data/export-service';
import { listSurahProgress, saveAttempt } from '@/services/memorization/memorization-progress';
import { listRangeVerses } from '@/services/memorization/range-words';
import { createRecitationSession } from '@/services/memorization/recitation-session';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import { createAttempt, createListeningPhone, getPlan, IKHLAS, IKHLAS_TRANSCRIPTS } from '@/test/support/memorization';
import { JAKARTA_LOCATION } from '@/test/support/prayer-locations';
import { advanceTo } from '@/test/support/prayer-phone';
import { importText } from '@/test/support/stored-data';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { DAY_MS, SECOND_MS } from '@/utils/local-date';

/** Seven days offline, in a new process each day: recites every due review and then one new range, without a mistake. */
async function simulateLearningWeek() {
  let phone = createTestPhone();
  phone.network.setOnline(false);
  await saveAttempt(phone, createAttempt(phone));
  for (let dayIndex = 1; dayIndex < 7; dayIndex++) {
    phone.clock.advance(DAY_MS);
    phone = restartPhone(phone);
    let nextStep;
    do {
      ({ nextStep } = await getPlan(phone));
      const { surah, fromAyah, toAyah } = nextStep.range;
      const wordCount = (await listRangeVerses(phone.contentDatabase, nextStep.range)).flatMap(
        ({ words }) => words,
      ).length;
      phone.clock.advance(60 * SECOND_MS);
      await saveAttempt(phone, createAttempt(phone, { surah, fromAyah, toAyah, wordResults: 'c'.repeat(wordCount) }));
    } while (nextStep.kind === 'review');
  }
  return phone;
}

describe('a week in Juz ’Amma', () => {
  test('each day adds a range that was not learned before', async () => {
    const progressList = await listSurahProgress(await simulateLearningWeek());

    expect(progressList.flatMap((progress) => progress.reviews)).toHaveLength(7);
  });

  test('a new phone has the same plan after an import', async () => {
    const oldPhone = await simulateLearningWeek();
    const newPhone = createTestPhone({ startMs: oldPhone.clock.getNowMs() });
    await importText(newPhone, await createExportText(oldPhone));

    expect(await getPlan(newPhone)).toEqual(await getPlan(oldPhone));
  });
});

describe('the Adhan', () => {
  let phone;

  beforeEach(async () => {
    jest.useFakeTimers();
    phone = createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf);
    connectAdhanHandlers(phone);
    await updatePrayerSettings(phone, { location: JAKARTA_LOCATION });
    await downloadRecording(phone, 'general');
    await reconcileAlarms(phone);
  });
  afterEach(() => jest.useRealTimers());

  async function startAdhan() {
    advanceTo(phone, '15:30');
    await phone.notifications.deliverDueAlarms();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }

  async function startRecording() {
    const session = createRecitationSession(phone, IKHLAS, await listRangeVerses(phone.contentDatabase, IKHLAS));
    void session.record('hidden');
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
    return session;
  }

  test('pauses the reciter', async () => {
    getRecitationPlayer(phone).playRange(IKHLAS);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    await startAdhan();

    expect(getRecitationPlayer(phone).state.getValue().status).toBe('paused');
  });

  test('interrupts a recording, which would otherwise score it', async () => {
    const session = await startRecording();
    await startAdhan();

    expect(session.state.getValue()).toMatchObject({ phase: 'idle', problem: 'interrupted', nextWordIndex: 6 });
  });

  test('ends when the learner starts a recording', async () => {
    await startAdhan();
    await startRecording();

    expect(phone.audio.getPlayingPlayer()).toBeUndefined();
  });
});
