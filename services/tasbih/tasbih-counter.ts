import * as v from 'valibot';
import { number, object } from 'yup';

import { normalizeDigits } from '@/utils/arabic';
import type { LocalDate } from '@/utils/local-date';

import { targetSchema, type Tasbih, type TasbihPhraseId } from './tasbih-records';

export const TARGET_PRESETS = [33, 99];

/** Accepts Arabic-Indic digits, and a thousands separator in the English or the Indonesian style. */
function parseTarget(text: string): number {
  const digits = normalizeDigits(text.trim()).replace(/^(\d)[., ](\d{3})$/, '$1$2');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const targetFormSchema = object({
  target: number()
    .transform((_value, text: unknown) => parseTarget(String(text)))
    .required()
    .test('range', (target) => v.is(targetSchema, target)),
});

export interface TasbihRound {
  /** 1-based. */
  roundNumber: number;
  /** Equals the target from the last tap of a round until the first tap of the next. */
  roundCount: number;
}

export function getCount(tasbih: Tasbih): number {
  return tasbih.counts[tasbih.phraseId];
}

/** `archivedCount` is the count that `tasbihDays` holds for `date`. */
export function getDayTotal(tasbih: Tasbih, date: LocalDate, archivedCount = 0): number {
  return tasbih.dayTotal?.date === date ? tasbih.dayTotal.count : archivedCount;
}

export function getRound(tasbih: Tasbih): TasbihRound {
  const roundNumber = Math.max(1, Math.ceil(getCount(tasbih) / tasbih.target));
  return { roundNumber, roundCount: getCount(tasbih) - (roundNumber - 1) * tasbih.target };
}

export function isAtTarget(tasbih: Tasbih): boolean {
  return getRound(tasbih).roundCount === tasbih.target;
}

function setCount(tasbih: Tasbih, phraseId: TasbihPhraseId, count: number): Tasbih {
  return { ...tasbih, counts: { ...tasbih.counts, [phraseId]: count } };
}

export function countTap(tasbih: Tasbih, date: LocalDate): Tasbih {
  const dayTotal = { date, count: getDayTotal(tasbih, date) + 1 };
  return { ...setCount(tasbih, tasbih.phraseId, getCount(tasbih) + 1), dayTotal };
}

export function resetCount(tasbih: Tasbih): Tasbih {
  return setCount(tasbih, tasbih.phraseId, 0);
}

/** Adds back the count of `tasbihBeforeReset`, and keeps the taps made since the reset. */
export function undoReset(tasbih: Tasbih, tasbihBeforeReset: Tasbih): Tasbih {
  const { phraseId } = tasbihBeforeReset;
  return setCount(tasbih, phraseId, tasbih.counts[phraseId] + getCount(tasbihBeforeReset));
}
