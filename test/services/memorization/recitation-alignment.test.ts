import { advanceBeam, ROOT_MATCH } from '@/services/memorization/recitation-alignment';
import { buildRecitationIndex } from '@/services/memorization/recitation-index';

function listBeams(words, tokens) {
  const index = buildRecitationIndex(words);
  const beams = [[ROOT_MATCH]];
  while (beams.length <= tokens.length) beams.push(advanceBeam(index, tokens, beams));
  return beams;
}

const REPETITIVE_WORDS = Array(200).fill('نور');

test('keeps at most twelve hypotheses, however ambiguous the range', () => {
  const beams = listBeams(REPETITIVE_WORDS, REPETITIVE_WORDS);

  expect(Math.max(...beams.map((beam) => beam.length))).toBeLessThanOrEqual(12);
});

test('keeps one hypothesis per word position', () => {
  const endIndexes = listBeams(REPETITIVE_WORDS, REPETITIVE_WORDS)
    .at(-1)
    .map((match) => match.end);

  expect(endIndexes).toEqual([...new Set(endIndexes)]);
});

test('drops a hypothesis that is too far behind to recover', () => {
  const words = ['قل', 'هو', 'نور', 'على', 'نار', 'في', 'بيت'];

  expect(listBeams(words, words).at(-1)).not.toContain(ROOT_MATCH);
});
