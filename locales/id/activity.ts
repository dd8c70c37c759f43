import type { activity as source } from '@/locales/en/activity';
import type { Translation } from '@/locales/translation';

export const activity: Translation<typeof source> = {
  grantAccess: 'Izinkan akses penggunaan untuk melihat aktivitas Anda',
  previousWeek: '7 hari sebelumnya',
  nextWeek: '7 hari berikutnya',
  axisHours: '{{hours}}j',
  axisMinutes: '{{minutes}}m',
  pauseCount_other: 'Anda mengambil jeda {{count}} kali',
  outcomes: {
    closed_other: 'Menutup aplikasi {{count}} kali',
    grace_other: 'Melanjutkan {{count}} kali',
    abandoned_other: 'Keluar lebih awal {{count}} kali',
  },
};
