import * as v from 'valibot';

import { RECITER_IDS } from '@/services/audio/reciters';
import { defineRecord } from '@/services/storage/records';

/** The font sizes of the Arabic text, in dp. */
export const ARABIC_SIZES = [24, 27, 30, 34, 38, 44];

const readerSettingsSchema = v.object({
  arabicSize: v.picklist(ARABIC_SIZES),
  showsTransliteration: v.boolean(),
  showsTranslation: v.boolean(),
  isWordByWord: v.boolean(),
  reciterId: v.picklist(RECITER_IDS),
  continuesToNextSurah: v.boolean(),
});

export type ReaderSettings = v.InferOutput<typeof readerSettingsSchema>;

export const readerSettingsRecord = defineRecord('readerSettings', readerSettingsSchema, {
  arabicSize: 30,
  showsTransliteration: true,
  showsTranslation: true,
  isWordByWord: false,
  reciterId: 'alafasy',
  continuesToNextSurah: true,
});
