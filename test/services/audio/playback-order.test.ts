import fc from 'fast-check';

import { getNextPosition, getStartPosition } from '@/services/audio/playback-order';

test('every verse of a range is played verseRepeatCount × rangeRepeatCount times', () => {
  const count = fc.integer({ min: 1, max: 4 });

  fc.assert(
    fc.property(
      fc.constantFrom(1, 2, 9),
      count,
      count,
      count,
      count,
      (surah, fromAyah, length, verseRepeatCount, rangeRepeatCount) => {
        const plan = { surah, fromAyah, toAyah: fromAyah + length - 1, verseRepeatCount, rangeRepeatCount };
        const playCounts = Array(length).fill(0);
        for (let position = getStartPosition(surah, fromAyah); position; position = getNextPosition(plan, position)) {
          if (position.ayah > 0) playCounts[position.ayah - fromAyah]++;
        }
        expect(playCounts).toEqual(Array(length).fill(verseRepeatCount * rangeRepeatCount));
      },
    ),
    { seed: 1 },
  );
});
