import { listRangeVerses } from '@/services/memorization/range-words';
import { createRecitationSession, INACTIVITY_TIMEOUT_MS } from '@/services/memorization/recitation-session';
import { createListeningPhone, IKHLAS, IKHLAS_TRANSCRIPTS, RECITATION_DURATION_MS } from '@/test/support/memorization';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createSession(phone, range = IKHLAS) {
  return createRecitationSession(phone, range, await listRangeVerses(phone.contentDatabase, range));
}

async function startRecording(phone, range = IKHLAS) {
  const session = await createSession(phone, range);
  const pendingAttempt = session.record('hidden');
  await jest.advanceTimersByTimeAsync(RECITATION_DURATION_MS);
  return { session, pendingAttempt };
}

test('ends by itself after the last word, with the attempt', async () => {
  const { pendingAttempt } = await startRecording(createListeningPhone(IKHLAS_TRANSCRIPTS.mistakes));

  expect(await pendingAttempt).toMatchObject({ ...IKHLAS, textMode: 'hidden', wordResults: 'cccccccccwccmcc' });
});

test('releases the microphone when it ends', async () => {
  const phone = createListeningPhone();
  await startRecording(phone);

  expect(phone.speech.activeRequest).toBeNull();
});

test.each([
  ['while it records', IKHLAS_TRANSCRIPTS.firstHalf, 1],
  ['after it ends', IKHLAS_TRANSCRIPTS.correct, 0],
])('keeps the screen awake only for the recording: %s', async (_when, transcript, expectedCount) => {
  const phone = createListeningPhone(transcript);
  await startRecording(phone);

  expect(phone.system.wakeLockCount).toBe(expectedCount);
});

test('gives the recognizer the grammar of the range', async () => {
  const phone = createListeningPhone('');
  await startRecording(phone);

  expect(phone.speech.activeRequest.grammar).toEqual(expect.arrayContaining(['الله الصمد', '[unk]']));
});

test('counts the remaining words as missed when stopped early', async () => {
  const { session, pendingAttempt } = await startRecording(createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf));
  session.stop();

  expect((await pendingAttempt).score).toBe(40);
});

test.each([
  ['silence', ''],
  ['noise', '[unk] [unk]\n[unk]'],
  ['noise that decodes as one word of the range', '[unk] لم [unk]'],
  ['the basmala alone', 'بسم الله الرحمن الرحيم'],
])('produces no attempt for %s', async (_, transcript) => {
  const { session, pendingAttempt } = await startRecording(createListeningPhone(transcript));
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS);

  expect(await pendingAttempt).toBeNull();
  expect(session.state.getValue()).toMatchObject({ phase: 'idle', problem: 'notHeard', statuses: [] });
});

test.each([
  ['a call', (phone) => phone.audioState.callState.setValue(true)],
  ['leaving the app', (phone) => phone.lifecycle.setForeground(false)],
])('is interrupted by %s', async (_, interruptSession) => {
  const phone = createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf);
  const { session, pendingAttempt } = await startRecording(phone);
  interruptSession(phone);

  expect(await pendingAttempt).toBeNull();
  expect(session.state.getValue()).toMatchObject({ problem: 'interrupted', nextWordIndex: 6 });
});

test('keeps the words of an unfinished utterance when it continues after a call', async () => {
  const phone = createListeningPhone('');
  const { session, pendingAttempt } = await startRecording(phone);
  phone.speech.activeRequest.onEvent({ type: 'partial', text: IKHLAS_TRANSCRIPTS.firstHalf });
  phone.audioState.callState.setValue(true);
  await pendingAttempt;
  phone.audioState.callState.setValue(false);
  phone.speech.readTranscript = async () => IKHLAS_TRANSCRIPTS.secondHalf;

  const continuedAttempt = session.record('hidden');
  await jest.advanceTimersByTimeAsync(RECITATION_DURATION_MS);

  expect((await continuedAttempt).score).toBe(100);
});

test('ignores a second start while recording', async () => {
  const { session } = await startRecording(createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf));

  expect(await session.record('shown')).toBeNull();
  expect(session.state.getValue()).toMatchObject({ phase: 'recording', nextWordIndex: 6 });
});

test('reports a recognizer that throws', async () => {
  const phone = createListeningPhone();
  phone.speech.readTranscript = () => Promise.reject(new Error('The react context has been lost'));
  const { session } = await startRecording(phone);

  expect(session.state.getValue().problem).toBe('recognizerError');
});

test('ignores a second start while the first is starting', async () => {
  const session = await createSession(createListeningPhone());
  void session.record('hidden');

  expect(await session.record('shown')).toBeNull();
});

test.each([
  ['two words of a longer range', IKHLAS, 'قل هو'],
  ['one word of a range of two', { ...IKHLAS, fromAyah: 2, toAyah: 2 }, 'الصمد'],
])('%s are enough for an attempt', async (_, range, transcript) => {
  const { session, pendingAttempt } = await startRecording(createListeningPhone(transcript), range);
  session.stop();

  expect(await pendingAttempt).not.toBeNull();
});

test.each([
  ['reaching a word restarts', 'قل', 'recording'],
  ['noise does not restart', '[unk]', 'idle'],
])('%s the inactivity timeout', async (_, text, expectedPhase) => {
  const phone = createListeningPhone('');
  const { session } = await startRecording(phone);
  phone.speech.activeRequest.onEvent({ type: 'final', text });
  await jest.advanceTimersByTimeAsync(INACTIVITY_TIMEOUT_MS - 1);

  expect(session.state.getValue().phase).toBe(expectedPhase);
});

test('a partial text that reaches the last word does not end the recording', async () => {
  const phone = createListeningPhone('');
  const { session } = await startRecording(phone);
  phone.speech.activeRequest.onEvent({ type: 'partial', text: IKHLAS_TRANSCRIPTS.correct });
  await jest.advanceTimersByTimeAsync(1);

  expect(session.state.getValue().phase).toBe('recording');
});

test('a recording after a finished one starts without its marks', async () => {
  const { session } = await startRecording(createListeningPhone());
  void session.record('hidden');

  expect(session.state.getValue()).toMatchObject({ phase: 'starting', attempt: null, statuses: [] });
});

test.each([
  [false, { phase: 'finished', problem: null }],
  [true, { phase: 'idle', problem: 'microphoneDenied' }],
])('asks for the microphone, and with a refusal of %s ends as %j', async (isRefusing, expectedState) => {
  const phone = createListeningPhone(IKHLAS_TRANSCRIPTS.correct, { grantedPermissions: [] });
  phone.permissions.setRefusingRequests(isRefusing);
  const { session } = await startRecording(phone);

  expect(session.state.getValue()).toMatchObject(expectedState);
});
