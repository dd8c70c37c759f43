import * as v from 'valibot';

import { defineRecord, defineRecordFamily } from '@/services/storage/records';
import { createIntegerSchema, localDateSchema } from '@/services/storage/schemas';
import { createKeyedObject } from '@/utils/keyed-object';

export const TASBIH_PHRASE_IDS = ['tasbih', 'tahmid', 'takbir', 'tahlil', 'istighfar', 'salawat'] as const;
export type TasbihPhraseId = (typeof TASBIH_PHRASE_IDS)[number];

export const MAXIMUM_TARGET = 9999;

export const targetSchema = createIntegerSchema(1, MAXIMUM_TARGET);

const countSchema = createIntegerSchema(0);

const tasbihSchema = v.object({
  phraseId: v.picklist(TASBIH_PHRASE_IDS),
  target: targetSchema,
  counts: v.object(createKeyedObject(TASBIH_PHRASE_IDS, () => countSchema)),
  /** The taps of all phrases on the date of the latest change. Other dates are in `tasbihDays`. */
  dayTotal: v.nullable(v.object({ date: localDateSchema, count: countSchema })),
});

export type Tasbih = v.InferOutput<typeof tasbihSchema>;
export type DayTotal = NonNullable<Tasbih['dayTotal']>;

/** The counts and the day's total share a record, so that a tap changes both in one write. */
export const tasbihRecord = defineRecord('tasbih', tasbihSchema, {
  phraseId: 'tasbih',
  target: 33,
  counts: createKeyedObject(TASBIH_PHRASE_IDS, () => 0),
  dayTotal: null,
});

/** One record per local date: the taps of all phrases, and the last target of that date. */
export const tasbihDays = defineRecordFamily('tasbih-day', v.object({ count: countSchema, target: targetSchema }), {
  count: 0,
  target: tasbihRecord.defaultValue.target,
});
