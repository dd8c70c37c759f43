import { getRecitationPlayer, isRecitationActive } from '@/services/audio/recitation-player';
import { getWordPlayer } from '@/services/audio/word-player';
import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import { readerSettingsRecord } from '@/services/quran/reader-settings';
import { createTestPhone } from '@/test/support/test-phone';

let phone;
let player;
beforeEach(() => {
  phone = createTestPhone();
  player = getRecitationPlayer(phone);
});

const flushPromises = () => new Promise(setImmediate);
const getStatus = () => player.state.getValue()?.status;
const listPlayedFiles = () => phone.audio.playedUris.map((uri) => uri.slice(-10, -4));
const updateSettings = (changes) =>
  phone.repository.update(readerSettingsRecord, (settings) => ({ ...settings, ...changes }));

async function finishRecordings(count) {
  await flushPromises();
  for (let index = 0; index < count; index++) {
    phone.audio.finishPlayback();
    await flushPromises();
  }
}

async function playFrom(surah, ayah) {
  player.playFrom({ surah, ayah });
  await flushPromises();
}

describe('order', () => {
  test('field case: playing from 2:1 plays the basmala, then 2:1', async () => {
    await playFrom(2, 1);
    await finishRecordings(1);
    expect(listPlayedFiles()).toEqual(['001001', '002001']);
  });

  test('field case: playing from 9:1 plays 9:1 alone', async () => {
    await playFrom(9, 1);
    expect(listPlayedFiles()).toEqual(['009001']);
  });

  test('Al-Fatihah has one basmala', async () => {
    await playFrom(1, 1);
    await finishRecordings(1);
    expect(listPlayedFiles()).toEqual(['001001', '001002']);
  });

  test('continues into the next surah with its basmala', async () => {
    await playFrom(112, 4);
    await finishRecordings(2);
    expect(listPlayedFiles()).toEqual(['112004', '001001', '113001']);
  });

  test('stops at the end of the surah when continuing is off', async () => {
    await updateSettings({ continuesToNextSurah: false });
    await playFrom(112, 4);
    await finishRecordings(1);
    expect(player.state.getValue()).toBeNull();
  });

  test('releases the player after the last verse of the Qur’an', async () => {
    await playFrom(114, 6);
    await finishRecordings(1);
    expect(phone.audio.players).toEqual([]);
  });

  test('repeats each verse and the whole range', async () => {
    player.playRange({ surah: 112, fromAyah: 3, toAyah: 4, verseRepeatCount: 2, rangeRepeatCount: 2 });
    await finishRecordings(8);
    expect(listPlayedFiles().map((name) => name.at(-1))).toEqual([...'33443344']);
  });

  test('a range stops at its end, also at the end of a surah', async () => {
    player.playRange({ surah: 112, fromAyah: 4, toAyah: 4 });
    await finishRecordings(1);
    expect(player.state.getValue()).toBeNull();
  });

  test('next goes from the basmala to verse 2', async () => {
    await playFrom(2, 1);
    player.playNextVerse();
    await flushPromises();
    expect(listPlayedFiles()).toEqual(['001001', '002002']);
  });

  test('previous stays inside a range', async () => {
    player.playRange({ surah: 2, fromAyah: 5, toAyah: 6 });
    player.playPreviousVerse();
    await flushPromises();
    expect(listPlayedFiles()).toEqual(['002005']);
  });

  test.each(['pause', 'resume', 'playNextVerse', 'playPreviousVerse', 'stop'])(
    '%s does nothing without a recitation',
    (command) => {
      player[command]();
      expect(player.state.getValue()).toBeNull();
    },
  );

  test('repeating verse 1 does not repeat the basmala', async () => {
    player.playRange({ surah: 112, fromAyah: 1, toAyah: 1, verseRepeatCount: Infinity });
    await finishRecordings(3);
    expect(listPlayedFiles()).toEqual(['001001', '112001', '112001', '112001']);
  });

  test('next skips the remaining repetitions', async () => {
    player.playRange({ surah: 2, fromAyah: 5, toAyah: 6, verseRepeatCount: 10 });
    player.playNextVerse();
    await flushPromises();
    expect(listPlayedFiles()).toEqual(['002006']);
  });

  test('previous goes back past the verse where continuous playback started', async () => {
    await playFrom(2, 255);
    player.playPreviousVerse();
    await flushPromises();
    expect(listPlayedFiles()).toEqual(['002255', '002254']);
  });
});

describe('sources', () => {
  test.each([
    ['alafasy', 'Alafasy_128kbps'],
    ['husary', 'Husary_128kbps'],
    ['husaryMuallim', 'Husary_Muallim_128kbps'],
    ['abdulBasit', 'Abdul_Basit_Murattal_192kbps'],
    ['sudais', 'Abdurrahmaan_As-Sudais_192kbps'],
  ])('streams the reciter %s from %s', async (reciterId, directory) => {
    await updateSettings({ reciterId });
    await playFrom(2, 255);
    expect(phone.audio.playedUris).toEqual([`https://everyayah.com/data/${directory}/002255.mp3`]);
  });

  test('starting offline waits for a connection', async () => {
    phone.network.setOnline(false);
    await playFrom(2, 255);
    expect(getStatus()).toBe('offline');
  });

  test('preloads the next verse', async () => {
    await playFrom(2, 255);
    expect(phone.audio.preloadedUris).toEqual(['https://everyayah.com/data/Alafasy_128kbps/002256.mp3']);
  });

  test('preloads nothing at the end of a range', async () => {
    player.playRange({ surah: 2, fromAyah: 5, toAyah: 5 });
    await flushPromises();
    expect(phone.audio.preloadedUris).toEqual([]);
  });

  test('plays a downloaded surah offline, basmala included', async () => {
    await getRecitationDownloads(phone).startDownload({ reciterId: 'alafasy', surah: 112 });
    phone.network.setOnline(false);
    await playFrom(112, 1);
    expect(phone.audio.playedUris).toEqual([phone.files.getUri('recitation/alafasy/112/001001.mp3')]);
  });

  describe('when the connection is lost', () => {
    beforeEach(async () => {
      await playFrom(2, 255);
      phone.network.setOnline(false);
    });

    test('waits at the next verse', async () => {
      await finishRecordings(1);
      expect(player.state.getValue()).toMatchObject({ status: 'offline', position: { ayah: 256 } });
    });

    test('resumes at the next verse', async () => {
      await finishRecordings(1);
      phone.network.setOnline(true);
      player.resume();
      await flushPromises();
      expect(listPlayedFiles()).toEqual(['002255', '002256']);
    });

    test('next silences the current verse', async () => {
      player.playNextVerse();
      await flushPromises();
      expect(phone.audio.getPlayingPlayer()).toBeUndefined();
    });
  });

  describe('a verse that fails', () => {
    beforeEach(async () => {
      await playFrom(2, 255);
      phone.audio.getPlayingPlayer().reportStatus('failed');
    });

    test('is reported', () => {
      expect(getStatus()).toBe('failed');
    });

    test('is not skipped: resuming tries it again', async () => {
      player.resume();
      await flushPromises();
      expect(listPlayedFiles()).toEqual(['002255', '002255']);
    });
  });

  test('a look-up that fails after a later command is not reported', async () => {
    jest.spyOn(phone.files, 'getSize').mockRejectedValueOnce(new Error('EIO'));
    player.playFrom({ surah: 2, ayah: 255 });
    player.pause();
    await flushPromises();
    expect(getStatus()).toBe('paused');
  });

  test('a failed file look-up is reported', async () => {
    phone.files.getSize = () => Promise.reject(new Error('EIO'));
    await playFrom(2, 255);
    expect(getStatus()).toBe('failed');
  });
});

describe('interruptions', () => {
  test('shows the verse and the reciter on the lock screen', async () => {
    await playFrom(2, 255);
    expect(phone.audio.players[0].lockScreenMetadata).toEqual({ title: 'Al-Baqarah 2:255', artist: 'Mishary Alafasy' });
  });

  test('pauses for a call', async () => {
    await playFrom(2, 255);
    phone.audioState.callState.setValue(true);
    expect(getStatus()).toBe('paused');
  });

  test('continues after a call', async () => {
    await playFrom(2, 255);
    phone.audioState.callState.setValue(true);
    phone.audioState.callState.setValue(false);
    expect(getStatus()).toBe('playing');
  });

  test('pause silences the recording', async () => {
    await playFrom(2, 255);
    player.pause();
    expect(phone.audio.getPlayingPlayer()).toBeUndefined();
  });

  test('resuming continues the same recording', async () => {
    await playFrom(2, 255);
    player.pause();
    player.resume();
    await flushPromises();
    expect([getStatus(), listPlayedFiles()]).toEqual(['playing', ['002255']]);
  });

  test('does not start the next verse during a call', async () => {
    await playFrom(2, 255);
    phone.audioState.callState.setValue(true);
    phone.audio.players[0].reportStatus('finished');
    await flushPromises();
    expect(listPlayedFiles()).toEqual(['002255']);
    expect(player.state.getValue()).toMatchObject({ status: 'paused', position: { ayah: 256 } });
  });

  test('the end of the replaced recording does not skip the chosen verse', async () => {
    await playFrom(2, 255);
    player.playFrom({ surah: 2, ayah: 10 });
    phone.audio.finishPlayback();
    await flushPromises();
    expect(listPlayedFiles()).toEqual(['002255', '002010']);
  });

  test('a tapped word pauses the recitation', async () => {
    await playFrom(2, 255);
    void getWordPlayer(phone).playWord({ surah: 2, ayah: 255, wordIndex: 1 });
    await flushPromises();
    expect(getStatus()).toBe('paused');
  });

  test.each(['pause', 'stop'])('%s before the recording has loaded keeps it silent', async (command) => {
    player.playFrom({ surah: 2, ayah: 255 });
    player[command]();
    await flushPromises();
    expect(phone.audio.playedUris).toEqual([]);
  });
});

test('a recitation is active only while it loads or plays', () => {
  expect(['loading', 'playing', 'paused', 'offline', 'failed', null].filter(isRecitationActive)).toEqual([
    'loading',
    'playing',
  ]);
});
