import { boolean, type InferType, number, object, string } from 'yup';

import { RECITER_IDS } from '@/services/audio/reciters';
import { defineRecord } from '@/services/storage/records';

/** The font sizes of the Arabic text, in dp. */
export const ARABIC_SIZES = [24, 27, 30, 34, 38, 44];

const readerSettingsSchema = object({
  arabicSize: number().oneOf(ARABIC_SIZES).required(),
  showsTransliteration: boolean().required(),
  showsTranslation: boolean().required(),
  isWordByWord: boolean().required(),
  reciterId: string().oneOf(RECITER_IDS).required(),
  continuesToNextSurah: boolean().required(),
});

export type ReaderSettings = InferType<typeof readerSettingsSchema>;

export const readerSettingsRecord = defineRecord('readerSettings', readerSettingsSchema, {
  arabicSize: 30,
  showsTransliteration: true,
  showsTranslation: true,
  isWordByWord: false,
  reciterId: 'alafasy',
  continuesToNextSurah: true,
});
