import fc from 'fast-check';

import { transliterateText, transliterateWord } from '@/scripts/content/transliteration';

describe('transliterateWord', () => {
  test.each([
    ['assimilates the article to a sun letter', 'الرَّحْمَٰنِ', 'ar-raḥmāni'],
    ['keeps the article before a moon letter', 'الْعَالَمِينَ', 'al-‘ālamīna'],
    ['omits a hamza after the article', 'الْأَرْضِ', 'al-arḍi'],
    ['finds the article after particles', 'وَبِالْيَوْمِ', 'wabil-yawmi'],
    ['finds the article without its alef', 'لِلنَّاسِ', 'lin-nāsi'],
    ['reads an alef after a root waw as a long vowel', 'وَالِدٌ', 'wālidun'],
    ['does not take the lam of a verb for the article', 'الْتَقَى', 'iltaqā'],
    ['gives hamzat al-wasl the vowel of the stem', 'ادْخُلُوا', 'udkhulū'],
    ['gives "ibn" a kasra whatever its case ending', 'ابْنُ', 'ibnu'],
    ['puts a silent hamzat al-wasl in parentheses', 'وَاتَّقُوا', 'wa(i)ttaqū'],
    ['skips the silent waw', 'أُولَٰئِكَ', 'ulā’ika'],
    ['finds the article after the waw of an oath', 'فَوَاللَّهِ', 'fawallāhi'],
    ['separates the article from a second hamzat al-wasl', 'الِاسْمُ', 'al-ismu'],
    ['skips the waw of the name Amr', 'عَمْرِو', '‘amri'],
    ['skips the silent alef', 'مِائَةَ', 'mi’ata'],
    ['spells out the opening letters', 'كهيعص', 'kāf hā yā ‘ayn ṣād'],
    ['lengthens the name of God', 'اللَّهُ', 'allāhu'],
    ['accepts the name of God without its marks', 'اللهُ', 'allāhu'],
    ['accepts a missing superscript alef', 'هَذَا', 'hādhā'],
    ['separates t and h from the digraph th', 'أَتَتْهُمْ', 'atat-hum'],
  ])('%s', (_rule, arabic, expected) => {
    expect(transliterateWord(arabic)).toBe(expected);
  });
});

describe('transliterateText', () => {
  test.each([
    ['elides hamzat al-wasl', 'بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ', 'bismillāhir-raḥmānir-raḥīm'],
    ['shortens a long vowel before hamzat al-wasl', 'فِي الْأَرْضِ', 'fil-arḍ'],
    ['adds a helping vowel after tanwin', 'عَادًا الْأُولَىٰ', '‘ādanil-ūlā'],
    ['pauses on tanwin fath with a long vowel', 'عَلِيمًا حَكِيمًا', '‘alīman ḥakīmā'],
    ['pauses on ta marbuta with h', 'رَحْمَةً وَاسِعَةً', 'raḥmatan wāsi‘ah'],
    ['pauses on a final waw with a long vowel', 'إِلَّا هُوَ', 'illā hū'],
    ['lengthens the pronoun between vowels', 'لَهُ مَا', 'lahū mā'],
    ['shortens lākinnā in 18:38', 'لَٰكِنَّا هُوَ اللَّهُ', 'lākinna huwallāh'],
    ['lengthens the pronoun in 25:69', 'فِيهِ مُهَانًا', 'fīhī muhānā'],
    ['pauses at a stop sign', 'وَلَا نَوْمٌ ۚ لَهُ', 'walā nawm, lah'],
    ['continues through the sign that forbids a stop', 'قَوْمًا ۙ لَهُ', 'qawman lah'],
    ['pauses at punctuation but not at a colon', 'قَالَ: «الدِّينُ النَّصِيحَةُ».', 'qāla: “ad-dīnun-naṣīḥah”.'],
    ['writes no parentheses', 'وَاتَّقُوا اللَّهَ', 'wattaqullāh'],
  ])('%s', (_rule, arabic, expected) => {
    expect(transliterateText(arabic)).toBe(expected);
  });

  test('leaves no Arabic character or internal phoneme in the output', () => {
    const arabicText = fc.string({
      unit: fc.constantFrom(...'اأإآءبتثخذشغةلمنهويى \u064b\u064e\u064f\u0650\u0651\u0652،'),
    });

    fc.assert(
      fc.property(arabicText, (text) => !/[\u0600-\u06ffθxðšġTN]|undefined/.test(transliterateText(text))),
      { seed: 1, numRuns: 2000 },
    );
  });
});
