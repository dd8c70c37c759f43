import type { setup as source } from '@/locales/en/setup';
import type { Translation } from '@/locales/translation';

export const setup: Translation<typeof source> = {
  next: 'Lanjut',
  finish: 'Buka Beranda',
  stepNumber: 'Langkah {{stepNumber}} dari {{stepCount}}',
  language: {
    title: 'Selamat datang di Jeda',
    description: 'Jeda sejenak dari layar, lebih lapang untuk ibadah. Tanpa perlu akun.',
    import: 'Pulihkan data saya',
  },
  goals: {
    title: 'Apa tujuan Anda?',
    description: 'Pilih satu atau lebih.',
    screenTime: { title: 'Kurangi waktu layar', description: 'Batas harian, dengan jeda zikir' },
    protection: { title: 'Layar lebih aman', description: 'Menutupi gambar dewasa' },
    worship: { title: 'Ibadah lebih istikamah', description: 'Jadwal salat, Al-Qur’an, zikir' },
  },
  audience: {
    title: 'Ponsel ini untuk siapa?',
    description: 'Jeda menyarankan pengaturan yang sesuai.',
    self: { title: 'Saya sendiri', description: 'Saya mengatur batas sendiri' },
    child: { title: 'Anak saya', description: 'Pengaturan dikunci dengan PIN' },
    shared: { title: 'Sekeluarga', description: 'Dipakai orang tua dan anak' },
    sharingNotice: 'Saat online, hanya jawaban ini yang dikirim ke server Jeda dan penyedia AI-nya untuk saran batas.',
  },
  permissions: {
    title: 'Izin seperlunya',
    description: 'Boleh dilewati dan diizinkan nanti.',
    chooseCity: 'Atau pilih kota Anda',
    city: 'Kota Anda',
    open: 'Buka',
    autostart: { title: 'Mulai otomatis', reason: 'Agar Jeda tetap berjalan setelah ponsel ini dinyalakan ulang.' },
    backgroundActivityStart: {
      title: 'Buka dari latar belakang',
      reason: 'Di perizinan lainnya, izinkan jendela baru agar pengingat bisa terbuka.',
    },
  },
  limits: {
    title: 'Batas harian Anda',
    description: 'Saat waktu habis, Jeda mengajak berzikir sembilan kali.',
    waiting: 'Mencari batas yang pas untuk Anda…',
    modelTitle: 'Saran dari AI',
    defaultTitle: 'Awal yang ringan',
    defaultReason: 'Saran pribadi belum tersedia, jadi Jeda menawarkan batas yang umum.',
    apply: 'Pakai {{durations}}',
    reviewApps: 'Kelompokkan aplikasi',
  },
  protection: {
    title: 'Amankan ponsel ini',
    description: 'Dua langkah singkat, sekarang atau nanti.',
    pin: 'PIN',
    pinForGuardian: 'Hanya Anda yang bisa mengubah batas dan perlindungan. Rahasiakan dari anak.',
    pinForSelf: 'Agar pengaturan tidak mudah diubah. Orang yang Anda percaya bisa memilihkannya.',
    setPin: 'Buat',
    content: 'Perlindungan konten',
    contentDescription: 'Layar diperiksa di ponsel ini. Gambar tidak disimpan atau dikirim.',
    turnOn: 'Aktifkan',
  },
  summary: {
    title: 'Bismillah, mari mulai',
    description: 'Semuanya bisa diubah kapan saja.',
    prayerTimes: 'Jadwal salat',
    limits: 'Batas harian',
    needsLocation: 'Perlu lokasi',
    needsPermission: 'Perlu izin',
  },
};
