import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { LIGHT_COLORS } from '@/constants/colors';
import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

const IKHLAS = { reciterId: 'alafasy', surah: 112 } as const;

const getPlayButton = () => screen.getByRole('button', { name: 'Play from 112:1' });

async function pressWord() {
  fireEvent.press(within(screen.getByTestId('verse-112:1')).getByText('هُوَ'));
  await flushUpdates();
}

async function finishPlayback(phone) {
  act(() => phone.audio.finishPlayback());
  await flushUpdates();
}

test('tapping a word plays that word', async () => {
  const phone = await renderApp('/reader?surah=112');
  await pressWord();
  expect(phone.audio.playedUris).toEqual([phone.files.getUri('word-audio/112_001_002.mp3')]);
});

describe('a word without audio', () => {
  beforeEach(async () => {
    const phone = await renderApp('/reader?surah=112');
    phone.files.transferFault.setValue('httpError');
    await pressWord();
  });

  test('shows a message', () => {
    expect(screen.getByText('There is no audio for this word right now')).toBeOnTheScreen();
  });

  test('leaves play enabled', () => {
    expect(getPlayButton()).toBeEnabled();
  });
});

test('a word tapped offline says "Audio needs internet" beside the banner', async () => {
  const phone = createTestPhone();
  phone.network.setOnline(false);
  await renderApp('/reader?surah=112', phone);
  await pressWord();
  expect(screen.getAllByText('Audio needs internet')).toHaveLength(2);
});

test('only the playing word is highlighted', async () => {
  await renderApp('/reader?surah=112');
  await pressWord();
  const highlightedWords = screen
    .getAllByText(/[\u0621-\u064a]/)
    .filter((word) => StyleSheet.flatten(word.props.style).color === LIGHT_COLORS.onPrimaryContainer);
  expect(highlightedWords.map((word) => word.props.children)).toEqual(['هُوَ']);
});

describe('when the next verse starts', () => {
  let phone;
  beforeEach(async () => {
    phone = await renderApp('/reader?surah=112');
    await pressControl('button', 'Play from 112:2');
    await finishPlayback(phone);
  });

  test('the mini player names it', () => {
    expect(screen.getByText('Al-Ikhlas 112:3')).toBeOnTheScreen();
  });

  test('its button pauses', async () => {
    await pressControl('button', 'Pause 112:3');
    expect(phone.audio.getPlayingPlayer()).toBeUndefined();
  });

  test('its button continues a paused recording', async () => {
    await pressControl('button', 'Pause');
    await pressControl('button', 'Play from 112:3');
    expect(phone.audio.playedUris).toHaveLength(2);
  });

  test('a failure is shown in the mini player', async () => {
    act(() => phone.audio.getPlayingPlayer().reportStatus('failed'));
    expect(screen.getByText('This verse could not be played')).toBeOnTheScreen();
  });

  test('the paused player can be closed', async () => {
    await pressControl('button', 'Pause');
    await pressControl('button', 'Close the player');
    expect(screen.queryByText('Al-Ikhlas 112:3')).toBeNull();
  });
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
    expect(screen.getByText('Cannot be before the first verse')).toBeOnTheScreen();
    expect(phone.audio.playedUris).toEqual([]);
  });

  test('withdraws the refusal when the first verse is corrected', async () => {
    fireEvent.changeText(screen.getByLabelText('To verse'), '1');
    await pressControl('button', 'Play');
    fireEvent.changeText(screen.getByLabelText('From verse'), '1');
    await flushUpdates();
    expect(screen.queryByText('Cannot be before the first verse')).toBeNull();
  });

  test('plays from the typed verse', async () => {
    fireEvent.changeText(screen.getByLabelText('From verse'), '3');
    fireEvent.changeText(screen.getByLabelText('To verse'), '4');
    await pressControl('button', 'Play');
    expect(phone.audio.playedUris).toEqual([expect.stringContaining('112003.mp3')]);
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

  test('after a failed download, play is disabled with "Audio needs internet"', async () => {
    await failDownload('connectionError');
    expect(getPlayButton()).toBeDisabled();
    expect(screen.getByText('Audio needs internet')).toBeOnTheScreen();
  });

  test.each(['Try again', 'Close'])('after a failed download, "%s" enables play', async (name) => {
    const phone = await failDownload('connectionError');
    phone.files.transferFault.setValue('none');
    await pressControl('button', name);
    expect(getPlayButton()).toBeEnabled();
  });

  test('a full disk does not disable streaming', async () => {
    await failDownload('diskFull');
    expect(getPlayButton()).toBeEnabled();
  });
});

describe('downloads page', () => {
  test('a download adds to the space used', async () => {
    await renderApp('/settings/downloads');
    await pressControl('button', 'Download Al-Fatihah');
    expect(screen.getByText('1.7 MB')).toBeOnTheScreen();
  });

  test.each(['Delete the audio of Al-Fatihah', 'Delete all'])('"%s" frees the space', async (name) => {
    await renderApp('/settings/downloads');
    await pressControl('button', 'Download Al-Fatihah');
    await pressControl('button', name);
    await pressControl('button', 'Delete');
    expect(screen.getByText('0 MB')).toBeOnTheScreen();
  });

  test('a running download shows its progress', async () => {
    const phone = await renderApp('/settings/downloads');
    phone.files.transferFault.setValue('stall');
    await pressControl('button', 'Download Al-Fatihah');
    expect(screen.getByText('Downloading · 0%')).toBeOnTheScreen();
  });

  test('"On this phone" lists only the downloaded surahs', async () => {
    await renderApp('/settings/downloads');
    await pressControl('button', 'Download Al-Fatihah');
    await pressControl('radio', 'On this phone');
    expect(screen.getAllByText(/^Al-/).map((title) => title.props.children)).toEqual(['Al-Fatihah']);
  });

  test('a running download can be cancelled', async () => {
    const phone = await renderApp('/settings/downloads');
    phone.files.transferFault.setValue('stall');
    await pressControl('button', 'Download Al-Fatihah');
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
