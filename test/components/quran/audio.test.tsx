import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

const IKHLAS = { reciterId: 'alafasy', surah: 112 } as const;

const getPlayButton = () => screen.getByRole('button', { name: 'Play from 112:1' });

async function finishPlayback(phone) {
  act(() => phone.audio.finishPlayback());
  await flushUpdates();
}

test('tapping a word plays that word', async () => {
  const phone = await renderApp('/reader?surah=112');
  fireEvent.press(within(screen.getByTestId('verse-112:1')).getByText('هُوَ'));
  await flushUpdates();
  expect(phone.audio.playedUris).toEqual([phone.files.getUri('word-audio/112_001_002.mp3')]);
});

test('a word without audio shows a message and leaves play enabled', async () => {
  const phone = await renderApp('/reader?surah=112');
  phone.files.transferFault.setValue('httpError');
  fireEvent.press(within(screen.getByTestId('verse-112:1')).getByText('هُوَ'));
  await flushUpdates();
  expect(screen.getByText('There is no audio for this word right now')).toBeOnTheScreen();
  expect(getPlayButton()).toBeEnabled();
});

test('the mini player and the verse’s button follow the recitation', async () => {
  const phone = await renderApp('/reader?surah=112');
  await pressControl('button', 'Play from 112:2');
  await finishPlayback(phone);
  expect(screen.getByText('Al-Ikhlas 112:3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause 112:3' })).toBeOnTheScreen();
});

test('the reader follows the recitation into the next surah', async () => {
  const phone = await renderApp('/reader?surah=112');
  await pressControl('button', 'Play from 112:4');
  await finishPlayback(phone);
  expect(screen.getByTestId('verse-113:1')).toBeOnTheScreen();
});

describe('repeat', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp('/reader?surah=112');
    await pressControl('button', 'More for 112:2');
    await pressControl('button', 'Repeat');
  });

  test('shows which repetition is playing', async () => {
    await pressControl('button', 'Play');
    await finishPlayback(phone);
    expect(screen.getByText('Repeat 2/3')).toBeOnTheScreen();
  });

  test('refuses a range that ends before it starts', async () => {
    fireEvent.changeText(screen.getByLabelText('To verse'), '1');
    await pressControl('button', 'Play');
    expect(screen.getByText('Enter a number from 2 to 4')).toBeOnTheScreen();
    expect(phone.audio.playedUris).toEqual([]);
  });
});

describe('availability', () => {
  test('offline and not downloaded, play is disabled with "Audio needs internet"', async () => {
    const phone = createTestPhone();
    phone.network.setOnline(false);
    await renderApp('/reader?surah=112', phone);
    expect(getPlayButton()).toBeDisabled();
    expect(screen.getByText('Audio needs internet')).toBeOnTheScreen();
  });

  test('offline and downloaded, play is enabled', async () => {
    const phone = createTestPhone();
    await getRecitationDownloads(phone).startDownload(IKHLAS);
    phone.network.setOnline(false);
    await renderApp('/reader?surah=112', phone);
    expect(getPlayButton()).toBeEnabled();
  });

  async function failDownload(fault) {
    const phone = await renderApp('/reader?surah=112');
    phone.files.transferFault.setValue(fault);
    await pressControl('button', 'Reading options');
    await pressControl('button', 'Download Al-Ikhlas');
    await pressControl('button', 'Done');
    return phone;
  }

  test('after a failed download, play is disabled with "Audio needs internet" until a retry succeeds', async () => {
    const phone = await failDownload('connectionError');
    expect(getPlayButton()).toBeDisabled();
    expect(screen.getByText('Audio needs internet')).toBeOnTheScreen();

    phone.files.transferFault.setValue('none');
    await pressControl('button', 'Try again');
    expect(getPlayButton()).toBeEnabled();
  });

  test('a full disk does not disable streaming', async () => {
    await failDownload('diskFull');
    expect(getPlayButton()).toBeEnabled();
  });
});

describe('downloads page', () => {
  test('a download adds to the space used, and deleting it frees that space', async () => {
    await renderApp('/settings/downloads');
    await pressControl('button', 'Download Al-Fatihah');
    expect(screen.getByText('1.7 MB')).toBeOnTheScreen();

    await pressControl('button', 'Delete the audio of Al-Fatihah');
    await pressControl('button', 'Delete');
    expect(screen.getByText('0 MB')).toBeOnTheScreen();
  });

  test('a running download can be cancelled', async () => {
    const phone = await renderApp('/settings/downloads');
    phone.files.transferFault.setValue('stall');
    await pressControl('button', 'Download Al-Fatihah');
    expect(screen.getByText('Downloading · 0%')).toBeOnTheScreen();

    await pressControl('button', 'Cancel downloading Al-Fatihah');
    expect(screen.getByRole('button', { name: 'Download Al-Fatihah' })).toBeOnTheScreen();
  });

  test('a full disk is named as the cause', async () => {
    const phone = await renderApp('/settings/downloads');
    phone.files.transferFault.setValue('diskFull');
    await pressControl('button', 'Download Al-Fatihah');
    expect(screen.getByText(/The phone is full/)).toBeOnTheScreen();
  });
});
