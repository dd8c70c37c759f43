import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import { listSurahProgress } from '@/services/memorization/memorization-progress';
import { createListeningPhone, IKHLAS_TRANSCRIPTS, RECITATION_DURATION_MS } from '@/test/support/memorization';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

const SESSION_URL = '/memorize?surah=112&fromAyah=1&toAyah=4';

async function reciteRange(phone, url = SESSION_URL) {
  await renderApp(url, phone);
  await pressButton('Recite', RECITATION_DURATION_MS);
  return phone;
}

const countHiddenWords = () => screen.queryAllByLabelText('Hidden word').length;

describe('before reciting', () => {
  test('says that tajwid is not checked', async () => {
    await renderApp(SESSION_URL);
    expect(screen.getByText('Jeda checks words, not tajwid, and can mishear.')).toBeOnTheScreen();
  });

  test.each([
    ['Show', 0],
    ['First words', 11],
    ['Hide', 15],
  ])('"%s" hides %i words', async (name, expectedCount) => {
    await renderApp(SESSION_URL);
    fireEvent.press(screen.getByRole('radio', { name }));
    expect(countHiddenWords()).toBe(expectedCount);
  });

  test('Listen plays the range', async () => {
    const phone = await renderApp('/memorize?surah=112&fromAyah=2&toAyah=3');
    await pressButton('Listen');
    expect(phone.audio.playedUris).toEqual([expect.stringContaining('112002.mp3')]);
  });

  test('Repeat plays a verse again', async () => {
    const phone = await renderApp('/memorize?surah=112&fromAyah=2&toAyah=3');
    await pressButton('Repeat');
    await pressButton('Play');
    act(() => phone.audio.finishPlayback());
    await flushUpdates();
    expect(phone.audio.playedUris).toEqual(Array(2).fill(expect.stringContaining('112002.mp3')));
  });

  test('listening is disabled offline', async () => {
    const phone = createTestPhone();
    phone.network.setOnline(false);
    await renderApp(SESSION_URL, phone);
    expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();
    expect(screen.getByText('Audio needs internet')).toBeOnTheScreen();
  });

  test('dismissing a failed download enables listening', async () => {
    const phone = createTestPhone();
    phone.files.transferFault.setValue('connectionError');
    await getRecitationDownloads(phone).startDownload({ reciterId: 'alafasy', surah: 112 });
    await renderApp(SESSION_URL, phone);
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Listen' })).toBeEnabled();
  });

  test('a link to verses that do not exist offers the surah list', async () => {
    await renderApp('/memorize?surah=112&fromAyah=9');
    await pressButton('Choose a surah');
    expect(screen).toHavePathname('/memorize/choose');
  });
});

describe('changing the verses', () => {
  async function enterRange(fromText, toText) {
    await renderApp(SESSION_URL);
    await pressButton('Change verses');
    fireEvent.changeText(screen.getByLabelText('From verse'), fromText);
    fireEvent.changeText(screen.getByLabelText('To verse'), toText);
    await pressButton('Choose');
  }

  test('keeps the chosen text mode', async () => {
    await renderApp('/memorize?surah=112&fromAyah=1&toAyah=2');
    await pressControl('radio', 'First words');
    await pressButton('Change verses');
    await pressButton('Whole surah');
    expect(countHiddenWords()).toBe(11);
  });

  test('accepts spaces and Arabic digits', async () => {
    await enterRange(' 2 ', '٣');
    expect(screen.getByText('Al-Ikhlas 2–3')).toBeOnTheScreen();
  });

  test.each([
    ['1', '5', 'Enter 1 to 4'],
    ['', '4', 'Enter 1 to 4'],
    ['3', '2', 'Cannot be before the first verse'],
  ])('refuses "%s" to "%s"', async (fromText, toText, expectedMessage) => {
    await enterRange(fromText, toText);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('reciting', () => {
  test('reveals the recognized words and leaves the rest hidden', async () => {
    await reciteRange(createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf), `${SESSION_URL}&text=hidden`);
    expect(screen.getAllByLabelText(/, correct$/)).toHaveLength(6);
    expect(countHiddenWords()).toBe(9);
  });

  test('stops playback', async () => {
    const phone = await renderApp(SESSION_URL, createListeningPhone(''));
    await pressButton('Listen');
    await pressButton('Recite');
    expect(phone.audio.players).toEqual([]);
  });

  test('shows the score and each kind of word', async () => {
    await reciteRange(createListeningPhone(IKHLAS_TRANSCRIPTS.mistakes));
    for (const text of ['87%', '13 correct', '1 missed', '1 wrong']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('saves the attempt', async () => {
    const phone = await reciteRange(createListeningPhone());
    expect(await listSurahProgress(phone)).toMatchObject([{ latest: { surah: 112, score: 100 } }]);
  });

  test('plays a tapped word of the result', async () => {
    const phone = await reciteRange(createListeningPhone(IKHLAS_TRANSCRIPTS.mistakes));
    await pressButton(/, wrong$/);
    expect(phone.files.requestedUrls).toEqual([expect.stringContaining('112_003_004.mp3')]);
  });

  test('"Recite again" clears the marks', async () => {
    await reciteRange(createListeningPhone());
    await pressButton('Recite again');
    expect(screen.queryAllByLabelText(/, correct$/)).toEqual([]);
  });

  test('"Next verses" opens the following range', async () => {
    await reciteRange(createListeningPhone());
    await pressButton('Next verses');
    expect(screen).toHaveSearchParams({ surah: '111', fromAyah: '1', toAyah: '5', text: 'shown' });
  });

  test('a failed save can be retried', async () => {
    const phone = await renderApp(SESSION_URL, createListeningPhone());
    phone.keyValueStore.isWriteFailing = true;
    await pressButton('Recite', RECITATION_DURATION_MS);
    phone.keyValueStore.isWriteFailing = false;
    await pressButton(/This score was not saved/);
    expect(await listSurahProgress(phone)).toHaveLength(1);
  });
});

describe('problems', () => {
  test('a denied microphone links to the settings', async () => {
    const phone = createListeningPhone('', { grantedPermissions: [] });
    phone.permissions.setRefusingRequests(true);
    await reciteRange(phone);
    await pressButton(/Open settings/);
    expect(phone.permissions.openedSettings).toEqual(['microphone']);
  });

  test('silence asks to try again and saves nothing', async () => {
    const phone = await reciteRange(createListeningPhone(''));
    await pressButton('Finish');
    expect(screen.getByText("Couldn't hear you, try again")).toBeOnTheScreen();
    expect(await listSurahProgress(phone)).toEqual([]);
  });

  test('a call pauses the recording and offers to continue', async () => {
    const phone = await reciteRange(createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf));
    act(() => phone.audioState.callState.setValue(true));
    await flushUpdates();
    expect(screen.getByText('Recording paused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  test('"Start over" clears the marks of a paused recording', async () => {
    const phone = await reciteRange(createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf));
    act(() => phone.audioState.callState.setValue(true));
    await flushUpdates();
    await pressButton('Start over');
    expect(screen.queryAllByLabelText(/, correct$/)).toEqual([]);
  });

  test('leaving the screen releases the microphone and saves nothing', async () => {
    const phone = await reciteRange(createListeningPhone(IKHLAS_TRANSCRIPTS.firstHalf));
    act(() => router.push('/memorize/choose'));
    await flushUpdates();
    expect(phone.speech.activeRequest).toBeNull();
    expect(await listSurahProgress(phone)).toEqual([]);
  });

  test('a call in progress is reported', async () => {
    const phone = createListeningPhone();
    phone.audioState.callState.setValue(true);
    await reciteRange(phone);
    expect(screen.getByText('The microphone is busy')).toBeOnTheScreen();
  });

  test('an unreadable model can be downloaded again', async () => {
    const phone = createListeningPhone();
    phone.speech.isModelUnreadable = true;
    await reciteRange(phone);
    await pressButton(/Download again/);
    expect(screen.getByText('Download the listening pack?')).toBeOnTheScreen();
  });
});

describe('without the model', () => {
  async function startDownload(transferFault = 'none') {
    const phone = await reciteRange(createTestPhone());
    phone.files.transferFault.setValue(transferFault);
    await pressButton('Download');
    return phone;
  }

  test('shows the size and waits for consent', async () => {
    const phone = await reciteRange(createTestPhone());
    expect(screen.getByText('104 MB download')).toBeOnTheScreen();
    expect(phone.files.requestedUrls).toEqual([]);
  });

  test('shows the progress of the download', async () => {
    const phone = await reciteRange(createTestPhone());
    phone.files.getTransferDurationMs = () => 4000;
    await pressButton('Download', 2000);
    expect(screen.getByText('52 MB of 104 MB')).toBeOnTheScreen();
  });

  test('shows that the model is being unpacked', async () => {
    const phone = await reciteRange(createTestPhone());
    phone.speech.installModel = () => new Promise(() => {});
    await pressButton('Download');
    expect(screen.getByText('Almost ready…')).toBeOnTheScreen();
  });

  test('cancelling returns to the question', async () => {
    await startDownload('stall');
    await pressButton('Cancel download');
    expect(screen.getByText('Download the listening pack?')).toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const phone = await startDownload('connectionError');
    phone.files.transferFault.setValue('none');
    await pressButton('Try again');
    expect(screen.getByText('Ready to listen')).toBeOnTheScreen();
  });

  test('a full phone is told how much space to free', async () => {
    await startDownload('diskFull');
    expect(screen.getByText(/not enough space\. Free about 450 MB/)).toBeOnTheScreen();
  });
});
