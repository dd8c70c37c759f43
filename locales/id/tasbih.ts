import type { tasbih as source } from '@/locales/en/tasbih';
import type { Translation } from '@/locales/translation';

export const tasbih: Translation<typeof source> = {
  counter: 'Hitungan: {{total}}',
  tapHint: 'Ketuk di sini',
  progress: '{{roundCount}} dari {{target}}',
  round: 'Putaran {{roundNumber}}',
  roundComplete: 'Putaran {{roundNumber}} selesai',
  dayTotal: 'Total hari ini: {{total}}',
  reset: 'Reset',
  wasReset: 'Hitungan {{total}} dikembalikan ke 0',
  changePhrase: '{{phrase}}. Ganti zikir',
  choosePhrase: 'Pilih zikir',
  separateCounts: 'Setiap zikir punya hitungan sendiri.',
  history: { title: '7 hari terakhir', description: 'Jumlah semua zikir setiap hari.' },
  target: {
    custom: 'Lainnya',
    title: 'Target sendiri',
    field: 'Target',
    hint: 'Getaran ponsel berbeda saat target tercapai.',
    error: 'Masukkan bilangan bulat dari 1 sampai {{maximum}}.',
  },
};
