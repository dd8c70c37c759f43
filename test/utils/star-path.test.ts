import { createStarPath } from '@/utils/star-path';

test('the star is a closed path from its top point, clockwise through an inner and an outer vertex', () => {
  expect(createStarPath(30, 20, 10)).toMatch(/^M30.00 10.00L32.93 12.93L37.07 12.93L.*Z$/);
});

test('the star has 16 vertices', () => {
  expect(createStarPath(0, 0, 10).split('L')).toHaveLength(16);
});
