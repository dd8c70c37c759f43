import type { matsurat as source } from '@/locales/en/matsurat';
import type { Translation } from '@/locales/translation';

export const matsurat: Translation<typeof source> = {
  title: 'Al-Ma’tsurat',
  periods: {
    morning: { name: 'Pagi', time: 'Setelah Subuh', title: 'Al-Ma’tsurat pagi' },
    evening: { name: 'Petang', time: 'Setelah Asar', title: 'Al-Ma’tsurat petang' },
  },
  editions: { sughra: 'Sughra', kubra: 'Kubra' },
  resume: 'Lanjutkan',
  markDone: 'Tandai selesai',
  contents: 'Daftar bacaan',
  position: '{{index}} dari {{total}}',
  verseReference: 'QS. {{reference}}',
  repeat_other: 'Dibaca {{count}} kali',
  counter: 'Hitung bacaan: {{tapCount}} dari {{repeatCount}}',
  tapHint: 'Ketuk setiap selesai membaca',
  previous: 'Sebelumnya',
  next: 'Berikutnya',
  finished: { title: 'Alhamdulillah', body: '{{title}} selesai.\nSemoga Allah menerimanya.', readAgain: 'Baca lagi' },
};
