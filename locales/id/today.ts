import type { today as source } from '@/locales/en/today';
import type { Translation } from '@/locales/translation';

export const today: Translation<typeof source> = {
  matsurat: 'Ma’tsurat',
  unfinishedSetup: 'Penyiapan belum selesai',
  usage: {
    title: 'Media sosial, pesan, dan game hari ini',
    left: 'Tersisa {{duration}} dari batas Anda',
    noneLeft: 'Batas hari ini sudah tercapai',
    activity: 'Lihat sepekan terakhir',
  },
};
