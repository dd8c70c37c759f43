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
