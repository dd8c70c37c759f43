import { createMemorizationPlan } from '@/services/memorization/memorization-plan';
import { listSurahProgress, saveAttempt } from '@/services/memorization/memorization-progress';
import { getToday, SECOND_MS } from '@/utils/local-date';

import { createTestPhone } from './test-phone';

export const IKHLAS = { surah: 112, fromAyah: 1, toAyah: 4 };

export const IKHLAS_TRANSCRIPTS = {
  correct: 'قل هو الله أحد\nالله الصمد\nلم يلد ولم يولد\nولم يكن له كفوا أحد',
  /** Word 10 is wrong and word 13 is omitted. */
  mistakes: 'قل هو الله أحد\nالله الصمد\nلم يلد ولم تولد\nولم يكن كفوا أحد',
  firstHalf: 'قل هو الله أحد\nالله الصمد',
  secondHalf: 'لم يلد ولم يولد\nولم يكن له كفوا أحد',
};

/** Long enough for the fake recognizer to stream any of `IKHLAS_TRANSCRIPTS`. */
export const RECITATION_DURATION_MS = 10_000;

/** Creates a phone that has the speech model and hears `transcript`. */
export function createListeningPhone(transcript = IKHLAS_TRANSCRIPTS.correct, options = {}) {
  const phone = createTestPhone(options);
  phone.speech.addModel();
  phone.speech.readTranscript = async () => transcript;
  return phone;
}

/** Creates an attempt at Al-Ikhlas, recited by heart at the phone's present time. */
export function createAttempt(phone, overrides = {}) {
  const atMs = phone.clock.getNowMs();
  return {
    ...IKHLAS,
    id: phone.system.createId(),
    atMs,
    score: 100,
    textMode: 'hidden',
    wordResults: 'c'.repeat(15),
    ...overrides,
  };
}

/** Creates a phone with one saved attempt per entry of `overridesList`, a second apart. */
export async function createPhoneWithAttempts(...overridesList) {
  const phone = createTestPhone();
  for (const overrides of overridesList) {
    phone.clock.advance(SECOND_MS);
    await saveAttempt(phone, createAttempt(phone, overrides));
  }
  return phone;
}

export async function getPlan(phone) {
  return createMemorizationPlan(await listSurahProgress(phone), getToday(phone.clock), phone.clock.getTimeZone());
}
