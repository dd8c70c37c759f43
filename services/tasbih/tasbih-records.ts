import { number, object, string, type InferType } from 'yup';

import { defineRecord, defineRecordFamily, localDateSchema } from '@/services/storage/records';
import { createKeyedObject } from '@/utils/keyed-object';

export const TASBIH_PHRASE_IDS = ['tasbih', 'tahmid', 'takbir', 'tahlil', 'istighfar', 'salawat'] as const;
export type TasbihPhraseId = (typeof TASBIH_PHRASE_IDS)[number];

export const MAXIMUM_TARGET = 9999;

export const targetSchema = number().integer().min(1).max(MAXIMUM_TARGET).required();

const countSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();

const tasbihSchema = object({
  phraseId: string().oneOf(TASBIH_PHRASE_IDS).required(),
  target: targetSchema,
  counts: object(createKeyedObject(TASBIH_PHRASE_IDS, () => countSchema)).required(),
  /** The taps of all phrases on the date of the latest change. Other dates are in `tasbihDays`. */
  dayTotal: object({ date: localDateSchema, count: countSchema }).nullable().defined(),
}).required();

export type Tasbih = InferType<typeof tasbihSchema>;
export type DayTotal = NonNullable<Tasbih['dayTotal']>;

/** The counts and the day's total share a record, so that a tap changes both in one write. */
export const tasbihRecord = defineRecord('tasbih', tasbihSchema, {
  phraseId: 'tasbih',
  target: 33,
  counts: createKeyedObject(TASBIH_PHRASE_IDS, () => 0),
  dayTotal: null,
});

/** One record per local date: the taps of all phrases, and the last target of that date. */
export const tasbihDays = defineRecordFamily(
  'tasbih-day',
  object({ count: countSchema, target: targetSchema }).required(),
  { count: 0, target: tasbihRecord.defaultValue.target },
);
