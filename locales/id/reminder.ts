import type { reminder as source } from '@/locales/en/reminder';
import type { Translation } from '@/locales/translation';

export const reminder: Translation<typeof source> = {
  label: 'Saatnya jeda',
  usedToday: {
    social: '{{duration}} di media sosial hari ini',
    messaging: '{{duration}} berkirim pesan hari ini',
    games: '{{duration}} bermain game hari ini',
  },
  hint: 'Ketuk sekali untuk setiap zikir',
  ofTotal: 'dari {{total}}',
  tapLabel: 'Hitung zikir, {{tapCount}} dari {{total}}',
  closeApp: 'Tutup aplikasi',
  continue: 'Lanjut 10 menit',
  graceUsed: 'Tambahan 10 menit hari ini sudah terpakai. Besok kita mulai lagi.',
  native: {
    serviceChannel: 'Jeda di latar belakang',
    alertChannel: 'Batas dan perlindungan',
    serviceTitle: 'Jeda aktif',
    serviceBody: 'Semua catatannya tetap di ponsel ini.',
    warningTitle: '{{category}}: sisa 5 menit atau kurang',
    warningBody: 'Saat yang baik untuk menuntaskan kegiatan Anda.',
    protectionPausedBody: 'Buka Jeda untuk mengaktifkannya lagi.',
    prayerPauseTitle: 'Waktunya salat',
    blockTitle: 'Konten ini disembunyikan',
    overlayButton: 'Buka',
  },
};
