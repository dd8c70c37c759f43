import { listArabicRoots, listArabicStems } from '@/services/search/arabic-stemmer';
import { listIndonesianRoots, listIndonesianStems } from '@/services/search/indonesian-stemmer';
import { splitWords } from '@/services/search/text-analysis';

describe('Indonesian', () => {
  test.each([
    ['sholat', 'salat'],
    ['shadaqah', 'sadakah'],
    ['hadits', 'hadis'],
    ['dzikir', 'zikir'],
    ['zhalim', 'zalim'],
    ['ramadhan', 'ramadan'],
    ['wudlu', 'wudu'],
    ['thawaf', 'tawaf'],
    ['maghrib', 'magrib'],
    ['mu’min', 'mukmin'],
    ["do'a", 'doa'],
  ])('"%s" is normalized to "%s"', (word, expected) => {
    expect(splitWords(word, 'id')).toEqual([expected]);
  });

  test.each([
    ['rumahnyalah', ['rumah', 'rumahnya', 'rumahnyalah']],
    ['ibumu', ['ibu', 'ibumu']],
    ['kunci', ['kunci']],
    ['pahlawan', ['pahlawan']],
    ['tamu', ['tamu']],
    ['masalah', ['masalah']],
  ])('the stems of "%s" are %j', (word, expected) => {
    expect(listIndonesianStems(word)).toEqual(expected);
  });

  test.each([
    ['dibaca', 'baca'],
    ['melihat', 'lihat'],
    ['menghapus', 'hapus'],
    ['mengasihi', 'kasih'],
    ['menyembah', 'sembah'],
    ['mencuri', 'curi'],
    ['penolong', 'tolong'],
    ['membunuh', 'bunuh'],
    ['memukul', 'pukul'],
    ['bekerja', 'kerja'],
    ['pelajaran', 'ajar'],
    ['diperlihatkan', 'lihat'],
    ['akan', 'akan'],
  ])('the roots of "%s" include "%s"', (stem, expectedRoot) => {
    expect(listIndonesianRoots(stem)).toContain(expectedRoot);
  });

  test.each(['adil', 'sakit', 'ampun', 'dia', 'meninggal', 'kandang', 'timbul', 'tempat'])(
    '"%s" is its own only root',
    (stem) => {
      expect(listIndonesianRoots(stem)).toEqual([stem]);
    },
  );
});

describe('Arabic', () => {
  test.each([
    ['والله', ['الله']],
    ['اللهم', ['الله']],
    ['وبالكتاب', ['كتاب']],
    ['للمتقين', ['متق']],
    ['الصابرين', ['صابر']],
    ['العربي', ['عرب']],
    ['كتابهم', ['كتاب']],
    ['رحمه', ['رحم']],
    ['جاهدوا', ['جاهد']],
    ['واستغفروا', ['استغفر']],
    ['وكيل', ['كيل', 'وكيل']],
    ['ولرسول', ['رسول', 'لرسول', 'ولرسول']],
    ['سيقول', ['يقول', 'سيقول']],
    ['ربك', ['ربك']],
  ])('the stems of "%s" are %j', (word, expected) => {
    expect(listArabicStems(word)).toEqual(expected);
  });

  test.each([
    ['استغفار', 'غفر'],
    ['اجتناب', 'جنب'],
    ['انقلب', 'قلب'],
    ['يتفكر', 'فكر'],
    ['مساكين', 'سكن'],
    ['مغضوب', 'غضب'],
    ['شهداء', 'شهد'],
    ['صابر', 'صبر'],
    ['قبور', 'قبر'],
    ['مؤمن', 'امن'],
    ['ايمان', 'امن'],
    ['صيام', 'صوم'],
    ['دعا', 'دعي'],
    ['يقن', 'وقن'],
  ])('the roots of "%s" include "%s"', (stem, expectedRoot) => {
    expect(listArabicRoots(stem)).toContain(expectedRoot);
  });
});

test('English words lose their accents, possessives and apostrophes', () => {
  expect(splitWords('Allāh’s Qur’an, 2 NAMES', 'en')).toEqual(['allah', 'quran', 'names']);
});
