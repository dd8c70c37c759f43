import fc from 'fast-check';

import { getRound, targetFormSchema } from '@/services/tasbih/tasbih-counter';
import { tasbihRecord } from '@/services/tasbih/tasbih-records';

test('the completed rounds and the count in the round add up to the count', () => {
  const { defaultValue } = tasbihRecord;
  const property = fc.property(fc.integer({ min: 1, max: 1e5 }), fc.integer({ min: 1, max: 200 }), (count, target) => {
    const round = getRound({ ...defaultValue, target, counts: { ...defaultValue.counts, tasbih: count } });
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
