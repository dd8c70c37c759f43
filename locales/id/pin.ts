import type { pin as source } from '@/locales/en/pin';
import type { Translation } from '@/locales/translation';

export const pin: Translation<typeof source> = {
  title: 'PIN',
  deleteDigit: 'Hapus angka terakhir',
  digitsEntered: '{{digitCount}} dari {{length}} angka terisi',
  startOver: 'Ulangi dari awal',
  enter: { title: 'Masukkan PIN', description: 'Perubahan ini dikunci dengan PIN.' },
  lockout: { title: 'Terlalu banyak percobaan', description: 'Anda bisa mencoba lagi dalam' },
  choose: { title: 'Buat PIN baru', description: 'Enam angka yang sulit ditebak keluarga. Hindari tanggal lahir.' },
  confirm: { title: 'Masukkan sekali lagi', description: 'Ketik enam angka yang sama untuk memastikan tidak keliru.' },
  errors: {
    format: 'PIN harus tepat 6 angka.',
    repeated: 'Enam angka yang sama terlalu mudah ditebak.',
    ascending: 'Angka berurutan terlalu mudah ditebak.',
    mismatch: 'PIN tidak sama. Coba lagi, atau ulangi dari awal.',
    wrong_other: 'PIN salah. Sisa {{count}} kali percobaan.',
  },
  set: { title: 'Buat PIN', description: 'Mengunci perlindungan, batas waktu, dan akun' },
  change: 'Ubah PIN',
  saved: 'PIN baru tersimpan.',
  lockNow: { title: 'Kunci sekarang', description: 'PIN baru saja dimasukkan, jadi pengaturan terbuka sebentar' },
  remove: {
    title: 'Hapus PIN',
    question: 'Hapus PIN?',
    description: 'Siapa pun yang memegang ponsel ini akan bisa mematikan perlindungan dan mengubah batas waktu.',
    action: 'Hapus',
    done: 'PIN dihapus.',
  },
  recovery: {
    title: 'Email pemulihan',
    notLinked: 'Belum ditautkan, jadi PIN tidak bisa dipulihkan jika lupa',
    offerTitle: 'PIN sudah aktif.\nBagaimana jika lupa?',
    offerDescription:
      'Tautkan email agar Jeda bisa mengirim kode untuk mengatur ulang PIN. Tanpa itu, satu-satunya jalan adalah menghapus data Jeda.',
    linkedTitle: 'Email sudah ditautkan',
    linkedDescription: 'Jika Anda lupa PIN, kode untuk mengatur ulangnya dikirim ke {{email}}.',
    warning: 'Pilih email yang tidak bisa dibuka di ponsel ini',
    warningDetail: 'Siapa pun yang membaca kodenya bisa mengatur ulang PIN.',
    link: 'Tautkan {{email}}',
    signIn: 'Masuk dan tautkan',
    otherEmail: 'Gunakan email lain',
    unlink: 'Lepas tautan',
    skip: 'Nanti saja',
  },
  forgot: {
    action: 'Lupa PIN',
    sendCode: 'Kirim kode',
    signIn: 'Masuk',
    available: {
      title: 'Atur ulang lewat email',
      description: 'Kami akan mengirim kode baru ke {{email}}. Buat PIN baru, lalu masukkan kode itu.',
    },
    signedOut: {
      title: 'Masuk terlebih dahulu',
      description: 'PIN ini hanya bisa diatur ulang oleh {{email}}. Masuk dengan email itu untuk melanjutkan.',
    },
    otherAccount: {
      title: 'Akun ini tidak bisa mengatur ulang PIN',
      description: 'PIN hanya bisa diatur ulang lewat email pemulihannya, {{email}}.',
    },
    unlinked: {
      title: 'Tidak ada email yang ditautkan',
      description: 'PIN ini tidak punya email pemulihan, jadi tidak bisa diatur ulang.',
    },
    clearData: {
      title: 'Satu-satunya jalan adalah menghapus data Jeda',
      withoutAccess: 'Tanpa email itu, satu-satunya jalan adalah menghapus data Jeda',
      description:
        'PIN akan terhapus bersama semua batas waktu, ayat tersimpan, dan catatan. Lakukan dari halaman Jeda di Setelan ponsel.',
    },
  },
};
