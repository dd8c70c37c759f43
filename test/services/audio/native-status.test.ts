import { getAudioStatus } from '@/services/audio/native-status';

const READY = { playbackState: 'ready', playing: false, didJustFinish: false, error: null };

test.each([
  ['starts playing', 'loading', { playing: true }, 'playing'],
  ['keeps loading when ready just before it plays', 'loading', {}, 'loading'],
  ['is paused by a call or the lock screen', 'playing', {}, 'paused'],
  ['is resumed after a call', 'paused', { playing: true }, 'playing'],
  ['buffers again on a slow connection', 'playing', { playbackState: 'buffering', playing: true }, 'loading'],
  ['stays paused while it buffers', 'paused', { playbackState: 'buffering' }, 'paused'],
  ['finishes', 'playing', { playbackState: 'ended', didJustFinish: true }, 'finished'],
  ['ignores a late update from the previous recording', 'loading', { playbackState: 'ended' }, 'loading'],
  ['fails', 'loading', { playbackState: 'idle', error: 'Source error' }, 'failed'],
  ['stays failed through the updates that follow an error', 'failed', { playbackState: 'idle' }, 'failed'],
  ['stays failed when it is reported ready', 'failed', { playing: true }, 'failed'],
  ['stays finished when it is reported ready', 'finished', { playing: true }, 'finished'],
  ['is not paused by the idle update between two sources', 'playing', { playbackState: 'idle' }, 'playing'],
] as const)('a player %s', (_behaviour, currentStatus, update, expected) => {
  expect(getAudioStatus(currentStatus, { ...READY, ...update })).toBe(expected);
});
