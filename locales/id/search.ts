import type { search as source } from '@/locales/en/search';
import type { Translation } from '@/locales/translation';

export const search: Translation<typeof source> = {
  fieldLabel: 'Cari ayat Al-Qur’an',
  lengthLimit: 'Maksimal {{limit}} karakter',
  offlineNote: 'Mencari di seluruh 6.236 ayat, tanpa internet.',
  topicsTitle: 'Topik',
  topics: {
    patience: 'Sabar',
    peace: 'Hati tenang',
    parents: 'Orang tua',
    gratitude: 'Syukur',
    forgiveness: 'Ampunan',
    time: 'Waktu',
  },
  examplesTitle: 'Cara mencari',
  example: '\u200e“{{query}}”',
  examples: {
    question: { title: 'Tulis pertanyaan', query: 'Bagaimana menahan marah?' },
    reference: { title: 'Langsung ke ayat', query: 'Al-Baqarah 286' },
    name: { title: 'Pakai nama yang dikenal', query: 'Ayat Kursi' },
    arabic: { title: 'Ketik dalam huruf Arab', query: 'رب زدني علما' },
    sound: { title: 'Ketik sesuai bacaannya', query: 'inna ma’al usri yusra' },
  },
  count_other: '{{count}} ayat',
  partialCount: '{{count}} ayat paling sesuai',
  surahTitle: 'Surah {{surah}}',
  openSurah: 'Baca dari awal',
  noResults: {
    title: 'Ayat tidak ditemukan',
    noMatch: 'Periksa ejaannya, atau coba kata lain yang semakna.',
    noSuchSurah: 'Al-Qur’an terdiri dari {{surahCount}} surah. Periksa nomornya.',
    noSuchVerse: '{{surah}} terdiri dari {{ayahCount}} ayat. Periksa nomornya.',
    tooLong: 'Persingkat pencarian menjadi {{limit}} karakter.',
    action: 'Lihat saran',
  },
};
