import { getWordPlayer } from '@/services/audio/word-player';
import {
  type LoopbackDownloads,
  RESPONSES,
  startLoopbackDownloads,
  waitUntil,
} from '@/test/support/loopback-downloads';
import { createTestPhone } from '@/test/support/test-phone';

const FIRST_WORD = { surah: 2, ayah: 255, wordIndex: 1 };
const SECOND_WORD = { surah: 2, ayah: 255, wordIndex: 2 };

let loopback: LoopbackDownloads;
let phone;
let player;
beforeEach(async () => {
  loopback = await startLoopbackDownloads();
  phone = { ...createTestPhone(), files: loopback.files };
  phone.audio.getDurationMs = () => 1;
  player = getWordPlayer(phone);
});
afterEach(() => loopback.close());

test('plays a word from the file that it cached', async () => {
  expect(await player.playWord(FIRST_WORD)).toBe('played');
  expect(phone.audio.playedUris).toEqual([loopback.files.getUri('word-audio/002_255_001.mp3')]);
});

test('releases the player at the end', async () => {
  await player.playWord(FIRST_WORD);
  expect(phone.audio.players).toEqual([]);
});

test('its state is the word until the word ends', async () => {
  const states = [];
  player.state.subscribe((word) => states.push(word));
  await player.playWord(FIRST_WORD);
  expect(states).toEqual([FIRST_WORD, null]);
});

test('a word that was played before plays offline', async () => {
  await player.playWord(FIRST_WORD);
  phone.network.setOnline(false);
  expect(await player.playWord(FIRST_WORD)).toBe('played');
  expect(phone.audio.playedUris[1]).toBe(loopback.files.getUri('word-audio/002_255_001.mp3'));
});

test('a new word is not requested offline', async () => {
  phone.network.setOnline(false);
  expect([await player.playWord(FIRST_WORD), loopback.requestedNames]).toEqual(['offline', []]);
});

test.each([
  ['truncated', 'offline'],
  ['loginPage', 'unavailable'],
])('the outcome of a %s response is "%s"', async (responseName, expected) => {
  loopback.defaultResponse = RESPONSES[responseName];
  expect(await player.playWord(FIRST_WORD)).toBe(expected);
});

test.each([
  ['stop', () => player.stop()],
  ['a call', () => phone.audioState.callState.setValue(true)],
])('%s interrupts a playing word', async (_cause, interruptWord) => {
  phone.audio.getDurationMs = undefined;
  const outcome = player.playWord(FIRST_WORD);
  await waitUntil(phone.audio.getPlayingPlayer);
  interruptWord();
  expect([await outcome, player.state.getValue()]).toEqual(['interrupted', null]);
});

describe("field case: a word's audio is a 404 page", () => {
  beforeEach(() => void (loopback.responseByName['002_255_001.mp3'] = RESPONSES.notFound));

  test('is not cached', async () => {
    await player.playWord(FIRST_WORD);
    expect(loopback.listPaths()).toEqual([]);
  });

  test('is an error for that word only', async () => {
    expect(await player.playWord(FIRST_WORD)).toBe('unavailable');
    expect(await player.playWord(SECOND_WORD)).toBe('played');
  });
});

test('a cached file that cannot be decoded is deleted', async () => {
  phone.audio.getDurationMs = undefined;
  const outcome = player.playWord(FIRST_WORD);
  await waitUntil(phone.audio.getPlayingPlayer);
  phone.audio.getPlayingPlayer().reportStatus('failed');
  expect(await outcome).toBe('unavailable');
  expect(loopback.listPaths()).toEqual([]);
});

test('a second word replaces one that is still loading', async () => {
  loopback.responseByName['002_255_001.mp3'] = RESPONSES.stalled;
  const firstOutcome = player.playWord(FIRST_WORD);
  await waitUntil(() => loopback.requestedNames.length > 0);
  expect(await player.playWord(SECOND_WORD)).toBe('played');
  expect(await firstOutcome).toBe('interrupted');
});

test('the state stays the second word when the first is interrupted', async () => {
  const firstOutcome = player.playWord(FIRST_WORD);
  const secondOutcome = player.playWord(SECOND_WORD);
  await firstOutcome;
  expect(player.state.getValue()).toEqual(SECOND_WORD);
  await secondOutcome;
});

test('streams the word when the disk is full', async () => {
  loopback.reportedFreeBytes = 0;
  await player.playWord(FIRST_WORD);
  expect(phone.audio.playedUris).toEqual(['https://audio.qurancdn.com/wbw/002_255_001.mp3']);
});
