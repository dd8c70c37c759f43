import type { account as source } from '@/locales/en/account';
import type { Translation } from '@/locales/translation';

export const account: Translation<typeof source> = {
  title: 'Akun',
  signIn: {
    heading: 'Tenang saat lupa PIN',
    body: 'Akun tidak wajib. Dengan akun, Anda bisa mengatur ulang PIN lewat kode di email jika lupa.',
    email: 'Email',
    emailHint: 'Di ponsel anak, gunakan email orang tua.',
    emailInvalid: 'Masukkan alamat email, misalnya nama@contoh.com',
    sendCode: 'Kirim kode',
    offline: 'Anda sedang offline',
    offlineBody: 'Perlu internet untuk masuk. Fitur lain tetap berjalan.',
    privacy: 'Akun hanya menyimpan alamat email Anda. Data pemakaian, ibadah, dan pengaturan tetap di ponsel ini.',
    changeEmail: 'Gunakan email lain',
  },
  code: {
    heading: 'Periksa email Anda',
    body: 'Kode 6 angka yang berlaku 10 menit sudah dikirim ke',
    label: 'Kode 6 angka',
    hint: 'Ketik atau tempel kodenya. Belum ada email? Periksa folder spam.',
    incomplete: 'Lengkapi 6 angka kodenya',
    confirm: 'Konfirmasi',
    resend: 'Kirim kode baru',
    resendIn: 'Kirim ulang dalam {{seconds}} detik',
    resent: 'Kode baru sedang dikirim. Kode lama tidak berlaku lagi.',
  },
  signedIn: 'Sudah masuk',
  benefits: {
    title: 'Dengan akun Anda',
    pin: 'Atur ulang PIN jika lupa',
    pinBody: 'Tautkan dulu alamat ini sebagai email pemulihan di Perlindungan.',
    notice: 'Kabar saat ada yang masuk',
    noticeBody: 'Jeda memberi tahu saat ponsel lain masuk ke akun ini.',
  },
  signOut: {
    action: 'Keluar',
    title: 'Keluar dari akun?',
    body: 'Data Anda tetap ada di ponsel ini. Untuk mengatur ulang PIN jika lupa, Anda perlu masuk lagi.',
  },
  delete: {
    action: 'Hapus akun',
    title: 'Hapus akun Anda?',
    body: 'Alamat email Anda dihapus dari server kami dan semua ponsel dikeluarkan dari akun. Data di ponsel ini tetap ada. Tindakan ini tidak bisa dibatalkan.',
    done: 'Akun Anda sudah dihapus',
  },
  newSignIn: {
    title: 'Ada ponsel lain yang masuk',
    body: '{{date}}, {{time}}. Jika bukan Anda atau keluarga, ganti kata sandi email Anda, lalu hapus akun ini agar semua ponsel keluar.',
    view: 'Lihat',
  },
  errors: {
    invalidCode: 'Kode tidak valid',
    emailRejected: 'Alamat itu tidak bisa menerima email. Periksa ejaannya.',
    sessionExpired: 'Sesi Anda sudah berakhir. Masuk lagi untuk melanjutkan.',
    mailUnavailable: 'Email belum bisa dikirim. Coba lagi dalam beberapa menit.',
    rateLimited: 'Terlalu banyak percobaan. Coba lagi dalam {{duration}}.',
    unreachable: 'Jeda tidak bisa terhubung. Periksa internet Anda, lalu coba lagi.',
  },
};
