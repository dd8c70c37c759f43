import { groupBy } from 'es-toolkit';
import fc from 'fast-check';

import { createRecitationScorer, scoreRecitation } from '@/services/memorization/recitation-score';
import { splitTokens } from '@/services/memorization/spoken-forms';
import { openTestContentDatabase } from '@/test/support/content-database';

const TAAWWUDH = 'أعوذ بالله من الشيطان الرجيم';
const BASMALA = 'بسم الله الرحمن الرحيم';
const PROPERTY_OPTIONS = { seed: 8, numRuns: 150 };

let wordsByVerse;

beforeAll(async () => {
  const rows = await openTestContentDatabase().queryRows('SELECT * FROM word ORDER BY surah, ayah, word_index');
  wordsByVerse = groupBy(rows, (row) => `${row.surah}:${row.ayah}`);
});

function getWords(surah, fromAyah, toAyah = fromAyah) {
  const ayahs = Array.from({ length: toAyah - fromAyah + 1 }, (_, offset) => fromAyah + offset);
  return ayahs.flatMap((ayah) => wordsByVerse[`${surah}:${ayah}`].map((row) => row.text_imlai));
}

const getText = (...range) => splitTokens(getWords(...range).join(' ')).join(' ');

/** Abbreviates statuses as c (correct), m (missed), w (wrong) and . (not reached). */
const abbreviateStatuses = (statuses) => statuses.map((status) => status?.[0] ?? '.').join('');

const getMarks = (words, transcript) =>
  abbreviateStatuses(scoreRecitation(words, transcript).wordResults.map((result) => result.status));

describe('a correct recitation', () => {
  test('scores 100 for each of the 6,236 verses', () => {
    const failingKeys = Object.keys(wordsByVerse).filter((key) => {
      const words = wordsByVerse[key].map((row) => row.text_imlai);
      return scoreRecitation(words, words.join(' ')).score !== 100;
    });

    expect(Object.keys(wordsByVerse)).toHaveLength(6236);
    expect(failingKeys).toEqual([]);
  });

  test.each([
    ['both opening formulas', [112, 1], `${TAAWWUDH} ${BASMALA} قل هو الله أحد`],
    ['the ta’awwudh alone', [20, 1], `${TAAWWUDH} طه`],
    ['a basmala that is also the first verse', [1, 1], `${TAAWWUDH} ${BASMALA}`],
    ['a verse that repeats the end of the basmala', [1, 3], `${BASMALA} الرحمن الرحيم`],
    ['a misheard formula', [112, 1], 'أعوذ [unk] الرجيم بسم [unk] قل هو الله أحد'],
    ['a restart', [112, 1], 'قل هو قل هو الله أحد'],
    ['a corrected word', [112, 1], 'قل هو الله الصمد الله أحد'],
    ['a split word', [78, 22], 'للطاغين ما آبا'],
    ['joined words', [112, 1], 'قلهو الله أحد'],
    ['a vocative written as one word', [109, 1], 'قل ياأيها الكافرون'],
    ['three joined words', [112, 1], 'قل هواللهأحد'],
    ['opening letters by name', [19, 1], 'كاف ها يا عين صاد'],
    ['opening letters by their long names', [40, 1], 'حاء ميم'],
    ['another seat of the hamza', [78, 32], 'حداءق وأعنابا'],
    ['tanwin without its alef', [78, 26], 'جزاء وفاق'],
    ['tanwin written as nun', [112, 1], 'قل هو الله أحدن'],
    ['punctuation and line ends', [112, 1], ' قل، هو\r\nالله  أحد. '],
  ])('scores 100 with %s', (_, range, transcript) => {
    expect(scoreRecitation(getWords(...range), transcript).score).toBe(100);
  });

  test('scores 100 when a long passage with a mistake is recited again', () => {
    const firstPass = getText(2, 1, 20).replace('يخادعون', 'حاسوب');

    expect(scoreRecitation(getWords(2, 1, 25), `${firstPass} ${getText(2, 1, 25)}`).score).toBe(100);
  });

  test('scores 100 with a restart from any word, among the refrains of Ar-Rahman', () => {
    const words = getWords(55, 1, 78);
    const property = fc.property(fc.nat(words.length), fc.nat(60), (stopIndex, repeatedCount) => {
      const spokenWords = [...words.slice(0, stopIndex), ...words.slice(Math.max(0, stopIndex - repeatedCount))];
      return scoreRecitation(words, spokenWords.join(' ')).score === 100;
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a mistake', () => {
  test.each([
    ['an omitted word', 'قل الله أحد', 'cmcc'],
    ['an omitted first word', `${BASMALA} هو الله أحد`, 'mccc'],
    ['an omitted last word', 'قل هو الله', 'cccm'],
    ['a replaced word', 'قل هو الله الصمد', 'cccw'],
    ['speech outside the grammar', 'قل [unk] الله أحد', 'cwcc'],
    ['a wrong word beside an omitted one', 'قل لله أحد', 'cmwc'],
    ['two wrong words beside an omitted one', 'قل [unk] أحدهم', 'cwmw'],
    ['the opening formulas alone', `${TAAWWUDH} ${BASMALA}`, 'mmmm'],
    ['no speech', '', 'mmmm'],
  ])('marks %s', (_, transcript, expectedMarks) => {
    expect(getMarks(getWords(112, 1), transcript)).toBe(expectedMarks);
  });

  test('marks a one-letter mistake as wrong', () => {
    expect(getMarks(getWords(102, 3), 'كلا سوف يعلمون')).toBe('ccw');
  });

  test('does not accept letter names for the word alam', () => {
    expect(getMarks(getWords(94, 1), 'ألف لام ميم نشرح لك صدرك')).toBe('wccc');
  });

  test('does not accept words in the wrong order', () => {
    expect(scoreRecitation(getWords(112, 1), 'قل الله هو أحد').score).toBeLessThan(100);
  });

  test('does not accept verses in the wrong order', () => {
    const transcript = [1, 3, 2, 4, 5].map((ayah) => getText(113, ayah)).join(' ');

    expect(scoreRecitation(getWords(113, 1, 5), transcript).score).toBeLessThan(90);
  });

  test('marks exactly the verses of a long omission', () => {
    const expectedMarks = [
      'c'.repeat(getWords(2, 1, 5).length),
      'm'.repeat(getWords(2, 6, 171).length),
      'c'.repeat(getWords(2, 172, 180).length),
    ].join('');

    expect(getMarks(getWords(2, 1, 180), `${getText(2, 1, 5)} ${getText(2, 172, 180)}`)).toBe(expectedMarks);
  });

  test('marks only the omitted word, wherever it is', () => {
    const words = getWords(67, 1, 30);
    const property = fc.property(fc.nat(words.length - 1), (index) => {
      const expectedMarks = words.map((_, wordIndex) => (wordIndex === index ? 'm' : 'c')).join('');
      expect(getMarks(words, words.toSpliced(index, 1).join(' '))).toBe(expectedMarks);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keeps a correct word when its repetition is misheard', () => {
    expect(getMarks(getWords(112, 3), 'لم يلد ولم لم [unk] ولم يولد')).toBe('cccc');
  });

  test('places a skipped refrain of Ar-Rahman at its own verse', () => {
    const transcript = `${getText(55, 1, 72)} ${getText(55, 74, 78)}`;
    const expectedMarks = `${'c'.repeat(getWords(55, 1, 72).length)}mmmm${'c'.repeat(getWords(55, 74, 78).length)}`;

    expect(getMarks(getWords(55, 1, 78), transcript)).toBe(expectedMarks);
  });

  test('gives another surah a low score', () => {
    expect(scoreRecitation(getWords(67, 1, 30), getText(36, 1, 40)).score).toBeLessThan(10);
  });

  test('scores the percentage of correct words', () => {
    expect(scoreRecitation(getWords(112, 1), 'قل هو الله').score).toBe(75);
  });
});

describe('live scoring', () => {
  const getLiveMarks = (scorer, text, isFinal = false) =>
    abbreviateStatuses(scorer.updateUtterance(text, isFinal).statuses);

  test('leaves the words that are not reached unmarked', () => {
    expect(getLiveMarks(createRecitationScorer(getWords(112, 1, 2)), 'قل هو')).toBe('cc....');
  });

  test('marks a word as missed once the next one is said', () => {
    expect(getLiveMarks(createRecitationScorer(getWords(112, 1, 2)), 'قل الله')).toBe('cmc...');
  });

  test('marks the basmala of Al-Fatihah as it is said', () => {
    expect(getLiveMarks(createRecitationScorer(getWords(1, 1, 2)), BASMALA)).toBe('cccc....');
  });

  test('clears the marks of a withdrawn text', () => {
    const scorer = createRecitationScorer(getWords(112, 1));
    getLiveMarks(scorer, 'قل هو الله');

    expect(getLiveMarks(scorer, 'قل')).toBe('c...');
  });

  test('follows a common word to its nearest occurrence', () => {
    const scorer = createRecitationScorer(getWords(55, 1, 78));
    scorer.updateUtterance(getText(55, 1, 72), true);

    expect(scorer.updateUtterance('فبأي', false).nextWordIndex).toBe(getWords(55, 1, 72).length + 1);
  });

  test('reveals nothing during the opening formulas', () => {
    const scorer = createRecitationScorer(getWords(112, 2));
    const tokens = `${TAAWWUDH} ${BASMALA}`.split(' ');

    const marks = tokens.map((_, index) => getLiveMarks(scorer, tokens.slice(0, index + 1).join(' ')));

    expect(new Set(marks)).toEqual(new Set(['..']));
  });

  test('withdraws a mark when the recognizer revises its text', () => {
    const scorer = createRecitationScorer(getWords(112, 1));
    getLiveMarks(scorer, 'قل الله');

    expect(getLiveMarks(scorer, 'قل هو')).toBe('cc..');
  });

  test('continues after a finished utterance', () => {
    const scorer = createRecitationScorer(getWords(112, 1, 2));
    getLiveMarks(scorer, 'قل هو الله أحد', true);

    expect(scorer.updateUtterance('الله', false).nextWordIndex).toBe(5);
  });

  test('ends with the result of scoring the final texts at once, whatever the partial texts were', () => {
    const words = getWords(114, 1, 6);
    const text = fc.array(fc.constantFrom(...words, '[unk]'), { maxLength: 8 }).map((tokens) => tokens.join(' '));
    const property = fc.property(fc.array(fc.tuple(fc.array(text), text)), (utterances) => {
      const scorer = createRecitationScorer(words);
      for (const [partialTexts, finalText] of utterances) {
        partialTexts.forEach((partialText) => scorer.updateUtterance(partialText, false));
        scorer.updateUtterance(finalText, true);
      }
      const transcript = utterances.map(([, finalText]) => finalText).join(' ');
      expect(scorer.getResult()).toEqual(scoreRecitation(words, transcript));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
