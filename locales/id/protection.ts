import type { protection as source } from '@/locales/en/protection';
import type { Translation } from '@/locales/translation';

export const protection: Translation<typeof source> = {
  toggle: { title: 'Blokir gambar dewasa', description: 'Di semua aplikasi, diperiksa di ponsel ini' },
  blockedToday: 'diblokir hari ini',
  states: {
    on: { title: 'Perlindungan aktif', description: 'Tidak ada yang disimpan atau dikirim.' },
    off: { title: 'Perlindungan nonaktif', description: 'Aktifkan untuk menutupi gambar dewasa.' },
    waiting: { title: 'Menunggu pemeriksaan layar', description: 'Dimulai dalam beberapa detik.' },
    paused: { title: 'Perlu perhatian Anda', description: 'Gambar sedang tidak diperiksa.' },
    unsupported: { title: 'Perlindungan tidak tersedia', description: 'Perlu Android 11 atau yang lebih baru.' },
  },
  permissionNeeded: 'Perlindungan dijeda — perlu izin',
  noPauseNotice: 'Tidak ada pemberitahuan jika perlindungan terhenti',
  reviewPermissions: 'Periksa izin',
  stalled: {
    title: 'Masih menunggu?',
    description: 'Ponsel mungkin menghentikan Jeda. Di Aksesibilitas, matikan Jeda lalu aktifkan lagi.',
  },
  unsupportedNote: 'Batas waktu dan PIN tetap berfungsi di ponsel ini.',
  sensitivity: {
    title: 'Kepekaan',
    low: { title: 'Rendah', description: 'Hanya gambar yang jelas vulgar' },
    medium: { title: 'Sedang', description: 'Seimbang untuk kebanyakan keluarga' },
    high: { title: 'Tinggi', description: 'Termasuk pakaian terbuka, tetapi lebih sering salah blokir' },
  },
  forParents: 'Untuk orang tua',
  uninstallGuard: {
    title: 'Pengaman hapus aplikasi',
    description: 'Mempersulit penghapusan Jeda, tetapi tidak mencegahnya',
  },
  limitations:
    'Jeda tidak bisa melihat tab samaran atau aplikasi yang melarang tangkapan layar, dan tidak mengenali kekerasan. Gambar bisa tampak sekitar satu detik, gambar kecil lebih lama, dan gambar biasa kadang ikut tertutup.',
  setup: {
    title: 'Perlindungan',
    disclosure: {
      title: 'Sebelum mengaktifkan',
      description:
        'Jeda memakai layanan aksesibilitas Android untuk mengambil gambar layar setiap detik, juga saat Jeda ditutup, guna menemukan dan menutupi gambar dewasa.',
      memory: { title: 'Diperiksa di memori', description: 'Setiap gambar diperiksa di ponsel ini, lalu dibuang.' },
      text: { title: 'Tidak ada teks yang dibaca', description: 'Jeda tidak membaca pesan, sandi, atau ketikan Anda.' },
      storage: {
        title: 'Tidak disimpan, tidak dikirim',
        description: 'Saat ada yang ditutupi, hanya waktu dan aplikasinya yang dicatat di ponsel ini.',
      },
      agree: 'Setuju dan lanjutkan',
      decline: 'Nanti saja',
    },
    permissions: {
      title: 'Tiga izin',
      description: 'Masing-masing membuka Setelan ponsel. Pilih Jeda, aktifkan, lalu kembali ke sini.',
      allow: 'Izinkan {{permission}}',
      allowed: 'Diizinkan',
      restrictedTitle: 'Tombolnya tidak bisa ditekan?',
      restrictedDescription: 'Buka Setelan, Aplikasi, Jeda. Ketuk titik tiga, lalu pilih “Izinkan setelan terbatas”.',
      turnOn: 'Aktifkan perlindungan',
    },
  },
  block: {
    label: 'Konten disembunyikan',
    title: 'Mari jaga pandangan',
    transliteration: 'A‘ūdhu billāhi minash-shayṭānir-rajīm',
    meaning: 'Aku berlindung kepada Allah dari setan yang terkutuk',
    note: 'Konten ini mungkin tidak pantas. Tidak ada gambar yang disimpan atau dikirim.',
    failed: 'Belum berhasil. Coba lagi, atau kembali ke layar utama.',
  },
  log: {
    title: 'Catatan penjagaan',
    summary: 'Gangguan, perubahan jam, dan PIN terkunci',
    notice_other: '{{count}} catatan penjagaan baru',
    open: 'Lihat catatan',
    newCount_other: '{{count}} baru',
    markRead: 'Tandai dibaca',
    earlier: 'Sebelumnya',
    empty: {
      title: 'Belum ada catatan',
      description:
        'Jika perlindungan atau batas waktu terhenti, jam diubah, atau PIN ditebak-tebak, catatannya muncul di sini.',
    },
    notRunning: { limits: 'Batas waktu tidak berjalan', protection: 'Perlindungan tidak berjalan' },
    since: 'Sejak {{date}}, {{time}}',
    permissionRevoked: 'Ada izin yang dimatikan',
    clockChanged: 'Jam diubah',
    clockForward: 'Maju {{duration}}',
    clockBack: 'Mundur {{duration}}',
    days_other: '{{count}} hari',
    uninstallGuardDisabled: { title: 'Pengaman hapus aplikasi dimatikan', description: 'Lewat Setelan ponsel' },
    pinLockout: { title: 'PIN terkunci', description: 'Setelah lima kali salah' },
    pinReset: { title: 'PIN diatur ulang', description: 'Dengan kode dari email' },
    protectionDisabled: { title: 'Perlindungan dimatikan', description: 'Dengan PIN' },
    limitRaised: 'Batas waktu dinaikkan',
    limitDisabled: 'Batas waktu dimatikan',
    settingRestored: {
      title: 'Pengaturan yang rusak dipulihkan',
      description: 'Batas waktu dan perlindungan tidak berubah',
    },
    settingLost: { title: 'Pengaturan yang rusak diatur ulang', description: 'Periksa batas waktu dan perlindungan' },
  },
};
