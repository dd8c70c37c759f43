import { object, type ObjectSchema, string } from 'yup';

import type { LocalDate } from '@/utils/local-date';

import { isTitleWithinLimit, MAXIMUM_TITLE_LENGTH, type Practice } from './worship-records';

export interface PracticeForm {
  title: string;
}

/** Trims the title and collapses its whitespace. A failure has the type `required`, `max` or `duplicate`. */
export function createPracticeFormSchema(otherPractices: Practice[]): ObjectSchema<PracticeForm> {
  const usedTitles = otherPractices.map((practice) => practice.title.toLowerCase());
  return object({
    title: string()
      .transform((title: string) => title.trim().replace(/\s+/g, ' '))
      .required()
      .test('max', `\${path} must be at most ${MAXIMUM_TITLE_LENGTH} characters`, isTitleWithinLimit)
      .test('duplicate', '${path} is already in use', (title) => !usedTitles.includes(title.toLowerCase())),
  });
}

/** An earlier day omits the practices added after it. Today has them all, also after the clock was set back. */
export function listPracticesOnDate(practices: Practice[], date: LocalDate, today: LocalDate): Practice[] {
  return date === today ? practices : practices.filter((practice) => practice.startDate <= date);
}

export function removePractice(practices: Practice[], id: string): Practice[] {
  return practices.filter((practice) => practice.id !== id);
}

/** Puts `practice` at `index`, replacing any practice with the same id. */
export function insertPractice(practices: Practice[], practice: Practice, index: number): Practice[] {
  const otherPractices = removePractice(practices, practice.id);
  return [...otherPractices.slice(0, index), practice, ...otherPractices.slice(index)];
}
