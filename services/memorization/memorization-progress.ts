import { compact, sortBy } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';
import type { WordRow } from '@/types/content';
import type { MemorizeAttempt, SurahProgress } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';
import { toLocalDate } from '@/utils/local-date';

import { MAX_STORED_MISTAKE_COUNT, memorizeAttemptRecords, surahProgressRecords } from './memorization-records';
import { listRangeVerses } from './range-words';
import { isSameRange, scheduleReview } from './review-schedule';

const LISTED_MISTAKE_COUNT = 6;

interface WordMistake {
  ayah: number;
  /** 1-based, within the verse. */
  wordIndex: number;
  /** The number of attempts in which the word was missed or wrong. */
  mistakeCount: number;
}

export interface MissedWord extends WordRow {
  mistakeCount: number;
}

function parseMistakes(text = ''): WordMistake[] {
  return Array.from(text.matchAll(/(\d+):(\d+)x(\d+);/g), ([, ayah, wordIndex, mistakeCount]) => ({
    ayah: Number(ayah),
    wordIndex: Number(wordIndex),
    mistakeCount: Number(mistakeCount),
  }));
}

function formatMistakes(mistakes: WordMistake[]): string {
  return mistakes.map(({ ayah, wordIndex, mistakeCount }) => `${ayah}:${wordIndex}x${mistakeCount};`).join('');
}

/** Counts the mistakes of `attempt`. When the reciter stopped early, only the word that stopped them counts. */
function addMistakes(mistakes: WordMistake[], attempt: MemorizeAttempt, words: WordRow[]): WordMistake[] {
  let reachedCount = attempt.wordResults.length;
  while (attempt.wordResults.endsWith('mm', reachedCount)) reachedCount--;

  const mistakesByWord = new Map(mistakes.map((mistake) => [`${mistake.ayah}:${mistake.wordIndex}`, mistake]));
  const newMistakes = words.slice(0, reachedCount).flatMap(({ ayah, word_index: wordIndex }, offset) => {
    if (attempt.wordResults[offset] === 'c') return [];
    const key = `${ayah}:${wordIndex}`;
    const mistakeCount = (mistakesByWord.get(key)?.mistakeCount ?? 0) + 1;
    mistakesByWord.delete(key);
    return [{ ayah, wordIndex, mistakeCount }];
  });
  // The sort is stable, so among equal counts the recent mistakes are kept.
  return sortBy([...newMistakes, ...mistakesByWord.values()], [(mistake) => -mistake.mistakeCount]).slice(
    0,
    MAX_STORED_MISTAKE_COUNT,
  );
}

function addAttempt(
  progress: SurahProgress | null,
  attempt: MemorizeAttempt,
  words: WordRow[],
  timeZone: string,
): SurahProgress {
  const { id, wordResults, ...latest } = attempt;
  return {
    best: progress && progress.best.score > latest.score ? progress.best : latest,
    latest,
    mistakes: formatMistakes(addMistakes(parseMistakes(progress?.mistakes), attempt, words)),
    reviews: scheduleReview(progress?.reviews ?? [], attempt, timeZone),
  };
}

/** Stores `attempt` and updates its surah's progress. It may be called again with the same attempt after a failure. */
export async function saveAttempt(services: AppServices, attempt: MemorizeAttempt): Promise<void> {
  const { clock, contentDatabase, repository } = services;
  const words = (await listRangeVerses(contentDatabase, attempt)).flatMap((verse) => verse.words);
  const timeZone = clock.getTimeZone();
  const dayRecord = memorizeAttemptRecords.getRecord(toLocalDate(attempt.atMs, timeZone));
  await repository.update(dayRecord, (attempts) => [...attempts.filter(({ id }) => id !== attempt.id), attempt]);
  await repository.update(surahProgressRecords.getRecord(String(attempt.surah)), (progress) =>
    addAttempt(progress, attempt, words, timeZone),
  );
}

/** Lists the surahs that have an attempt, the most recently recited first. */
export async function listSurahProgress({ repository }: AppServices): Promise<SurahProgress[]> {
  const surahIds = await repository.listIds(surahProgressRecords);
  const progressList = await Promise.all(surahIds.map((id) => repository.read(surahProgressRecords.getRecord(id))));
  return sortBy(compact(progressList), [(progress) => -progress.latest.atMs]);
}

/** Lists the words of `surah` that were most often missed or wrong. */
export async function listMissedWords(services: AppServices, surah: number): Promise<MissedWord[]> {
  const progress = await services.repository.read(surahProgressRecords.getRecord(String(surah)));
  return services.contentDatabase.queryRows(
    `SELECT word.*, mistake.value ->> 'mistakeCount' AS mistakeCount FROM json_each(?) AS mistake
     JOIN word ON word.surah = ? AND word.ayah = mistake.value ->> 'ayah' AND word.word_index = mistake.value ->> 'wordIndex'
     ORDER BY mistake.key`,
    [JSON.stringify(parseMistakes(progress?.mistakes).slice(0, LISTED_MISTAKE_COUNT)), surah],
  );
}

/** Takes `range` off the review schedule and keeps its scores. */
export async function removeReview({ repository }: AppServices, range: VerseRange): Promise<void> {
  await repository.update(
    surahProgressRecords.getRecord(String(range.surah)),
    (progress) =>
      progress && { ...progress, reviews: progress.reviews.filter((review) => !isSameRange(review, range)) },
  );
}
