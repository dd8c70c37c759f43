import * as v from 'valibot';

import { hasFormatSignature } from '@/services/downloads/file-format';
import { defineRecord } from '@/services/storage/records';
import { createOptionalFieldsSchema, createTextSchema } from '@/services/storage/schemas';
import type { AppServices } from '@/types/app-services';
import type { Prayer } from '@/types/prayer';

export const ADHAN_DIRECTORY = 'adhan';
export const RECORDING_PATH = `${ADHAN_DIRECTORY}/recording.ogg`;
export const MAXIMUM_SOUND_FILE_BYTES = 30_000_000;

/** Fajr has its own sound, because its Adhan has an extra phrase. */
export type SoundSlot = 'general' | 'fajr';

const SOUND_SOURCES = ['tone', 'recording', 'file'] as const;
export type SoundSource = (typeof SOUND_SOURCES)[number];

const MAXIMUM_FILE_NAME_LENGTH = 255;
const fileNameSchema = createTextSchema(MAXIMUM_FILE_NAME_LENGTH);

const adhanSoundsSchema = v.object({
  sources: v.object({
    general: v.picklist(SOUND_SOURCES),
    /** Null uses the general sound. */
    fajr: v.nullable(v.picklist(SOUND_SOURCES)),
  }),
  /** The names of the picked files, for display. */
  fileNames: createOptionalFieldsSchema({ general: fileNameSchema, fajr: fileNameSchema }),
});

export type AdhanSounds = v.InferOutput<typeof adhanSoundsSchema> & { hasRecording: boolean };

export const adhanSoundsRecord = defineRecord('adhan-sounds', adhanSoundsSchema, {
  sources: { general: 'tone', fajr: null },
  fileNames: {},
});

function getFilePath(slot: SoundSlot): string {
  return `${ADHAN_DIRECTORY}/${slot}-file`;
}

/** Reads the choices as they apply now: a source whose file is missing, as after an import, falls back. */
export async function getAdhanSounds({ repository, files }: AppServices): Promise<AdhanSounds> {
  const { sources, fileNames } = await repository.read(adhanSoundsRecord);
  const hasFile = async (path: string): Promise<boolean> => (await files.getSize(path)) !== null;
  const hasRecording = await hasFile(RECORDING_PATH);
  const existingFileNames = {
    general: (await hasFile(getFilePath('general'))) ? fileNames.general : undefined,
    fajr: (await hasFile(getFilePath('fajr'))) ? fileNames.fajr : undefined,
  };
  const isMissing = (slot: SoundSlot): boolean =>
    (sources[slot] === 'recording' && !hasRecording) || (sources[slot] === 'file' && !existingFileNames[slot]);
  return {
    sources: {
      general: isMissing('general') ? 'tone' : sources.general,
      fajr: isMissing('fajr') ? null : sources.fajr,
    },
    fileNames: existingFileNames,
    hasRecording,
  };
}

/** Returns the path of the audio file for `prayer`, or null for the notification tone. */
export function getSoundPath({ sources }: AdhanSounds, prayer: Prayer): string | null {
  const slot = prayer === 'fajr' && sources.fajr !== null ? 'fajr' : 'general';
  if (sources[slot] === 'tone') return null;
  return sources[slot] === 'file' ? getFilePath(slot) : RECORDING_PATH;
}

/** A null `source` is valid only for the `fajr` slot. */
export async function setSoundSource(
  services: AppServices,
  slot: SoundSlot,
  source: SoundSource | null,
): Promise<void> {
  await services.repository.update(adhanSoundsRecord, (sounds) => ({
    ...sounds,
    sources: { ...sounds.sources, [slot]: source },
  }));
}

/** Recognizes MP3, AAC, Ogg, WAV, FLAC, AMR, WebM and MP4 audio. */
function hasAudioSignature(firstBytes: Uint8Array): boolean {
  const text = String.fromCharCode(...firstBytes);
  return hasFormatSignature(firstBytes, 'mp3') || /^(OggS|RIFF|fLaC|#!AMR|\x1aE\xdf\xa3|[^]{4}ftyp)/.test(text);
}

/** Lets the user pick an audio file, copies it and selects it for `slot`. A refused file leaves the sound unchanged. */
export async function pickSoundFile(
  services: AppServices,
  slot: SoundSlot,
): Promise<'selected' | 'cancelled' | 'tooLarge' | 'notAudio'> {
  const { files, repository } = services;
  const pickedFile = await files.pickFile('audio/*');
  if (!pickedFile) return 'cancelled';
  if (pickedFile.sizeBytes > MAXIMUM_SOUND_FILE_BYTES) return 'tooLarge';

  const partialPath = `${getFilePath(slot)}.part`;
  try {
    await pickedFile.copyTo(partialPath);
    if (!hasAudioSignature(await files.readFirstBytes(partialPath, 8))) return 'notAudio';
    await files.moveFile(partialPath, getFilePath(slot));
  } finally {
    await files.deletePath(partialPath);
  }
  await repository.update(adhanSoundsRecord, ({ sources, fileNames }) => ({
    sources: { ...sources, [slot]: 'file' },
    fileNames: { ...fileNames, [slot]: pickedFile.name.slice(0, MAXIMUM_FILE_NAME_LENGTH) },
  }));
  return 'selected';
}
