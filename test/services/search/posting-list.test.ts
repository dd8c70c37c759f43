import fc from 'fast-check';

import { decodePostingList, encodePostingList, POSTING_SCORE_SCALE } from '@/services/search/posting-list';

test('decoding returns every id, and every score to within one step', () => {
  const posting = fc.record({
    id: fc.integer({ min: 1, max: 6236 }),
    score: fc.double({ min: 0, max: 31, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(posting), (postings) => {
      const values = [...decodePostingList(encodePostingList(postings))];
      expect(values.map((value, index) => (index % 2 === 0 ? value : value / POSTING_SCORE_SCALE))).toEqual(
        postings.flatMap(({ id, score }) => [id, expect.closeTo(score, 3)]),
      );
    }),
    { seed: 1 },
  );
});

test('a positive score never decodes to 0', () => {
  expect(decodePostingList(encodePostingList([{ id: 1, score: 1e-9 }]))[1]).toBe(1);
});

test('bytes at an odd offset of their buffer are decoded', () => {
  expect([...decodePostingList(Uint8Array.of(9, 1, 1, 2, 0).subarray(1))]).toEqual([257, 2]);
});

test.each([32, -1])('a score of %d is refused', (score) => {
  expect(() => encodePostingList([{ id: 1, score }])).toThrow('does not fit in 16 bits');
});
