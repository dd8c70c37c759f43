import fc from 'fast-check';

import {
  countTap,
  getRound,
  isAtTarget,
  resetCount,
  targetFormSchema,
  undoReset,
} from '@/services/tasbih/tasbih-counter';
import { tasbihRecord } from '@/services/tasbih/tasbih-records';

function createTasbih(counts) {
  const { defaultValue } = tasbihRecord;
  return { ...defaultValue, counts: { ...defaultValue.counts, ...counts } };
}

test('the completed rounds and the count in the round add up to the count', () => {
  const property = fc.property(fc.integer({ min: 1, max: 1e5 }), fc.integer({ min: 1, max: 200 }), (count, target) => {
    const round = getRound({ ...createTasbih({ tasbih: count }), target });
    expect((round.roundNumber - 1) * target + round.roundCount).toBe(count);
    expect(round.roundCount).toBeGreaterThan(0);
    expect(round.roundCount).toBeLessThanOrEqual(target);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [' 100 ', 100],
  ['1.000', 1000],
  ['1,000', 1000],
  ['٣٣', 33],
])('the target %j is %i', (target, expectedTarget) => {
  expect(targetFormSchema.validateSync({ target })).toEqual({ target: expectedTarget });
});

test.each(['', '0', '-3', '1.5', '1e2', '10000', 'ten'])('the target %j is refused', (target) => {
  expect(targetFormSchema.isValidSync({ target })).toBe(false);
});

test.each([
  [0, false],
  [32, false],
  [33, true],
  [34, false],
  [66, true],
])('a count of %i is at a target of 33: %s', (count, isExpectedAtTarget) => {
  expect(isAtTarget(createTasbih({ tasbih: count }))).toBe(isExpectedAtTarget);
});

test('a tap adds one to the chosen phrase only', () => {
  expect(countTap(createTasbih({ tasbih: 4, tahmid: 7 }), '2027-01-15').counts).toMatchObject({ tasbih: 5, tahmid: 7 });
});

test('a reset clears the chosen phrase only', () => {
  expect(resetCount(createTasbih({ tasbih: 4, tahmid: 7 })).counts).toMatchObject({ tasbih: 0, tahmid: 7 });
});

test('undoing a reset after a change of phrase adds to the phrase that was reset', () => {
  const tasbih = { ...createTasbih({ tasbih: 2, tahmid: 7 }), phraseId: 'tahmid' };
  expect(undoReset(tasbih, createTasbih({ tasbih: 4 })).counts).toMatchObject({ tasbih: 6, tahmid: 7 });
});
