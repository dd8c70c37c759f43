import type { hadith as source } from '@/locales/en/hadith';
import type { Translation } from '@/locales/translation';

export const hadith: Translation<typeof source> = {
  daily: 'Hadis hari ini',
  collectionsTitle: 'Koleksi',
  collections: {
    arbain: { title: 'Arbain Nawawi', description: 'Pokok-pokok agama, dihimpun oleh Imam Nawawi' },
    riyad: { title: 'Riyadus Salihin', description: 'Hadis pendek untuk keseharian, menurut tema' },
    qudsi: { title: 'Hadis Qudsi', description: 'Firman Allah yang disampaikan oleh Nabi' },
  },
  themes: {
    time: 'Waktu',
    speech: 'Lisan',
    gaze: 'Pandangan',
    prayer: 'Salat',
    dhikr: 'Zikir',
    quran: 'Al-Qur’an',
    family: 'Keluarga',
    character: 'Akhlak',
  },
  allThemes: 'Semua',
  count: '{{total}} hadis',
  position: '{{index}} dari {{total}}',
  search: 'Cari kata, perawi, atau nomor',
  noResults: {
    title: 'Hadis tidak ditemukan',
    body: 'Coba kata lain, atau cari di koleksi lain.',
    action: 'Tampilkan semua',
  },
  notFound: { title: 'Hadis ini belum ada di Jeda', action: 'Lihat koleksi' },
  translationNotice: 'Terjemahan ditulis oleh model AI dan belum ditinjau oleh ulama.',
  translation: 'Terjemahan',
  transliteration: 'Teks Latin',
  narrator: 'Perawi',
  source: 'Sumber',
  citation: 'Dari {{narrator}}. HR. {{source}}. {{collection}}, no. {{number}}.',
  shareFailed: 'Gagal membagikan. Silakan coba lagi.',
  previous: 'Hadis sebelumnya',
  next: 'Hadis berikutnya',
};
