import type { account as source } from '@/locales/en/account';
import type { Translation } from '@/locales/translation';

export const account: Translation<typeof source> = {
  title: 'Akun',
  signIn: {
    heading: 'Tenang saat lupa PIN',
    body: 'Masuk tidak wajib. Dengan akun, PIN yang terlupa bisa diatur ulang lewat kode di email Anda.',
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
    body: 'Kode 6 digit sudah dikirim ke {{email}} dan berlaku 10 menit.',
    label: 'Kode 6 digit',
    hint: 'Ketik atau tempel kodenya. Belum ada email? Periksa folder spam.',
    incomplete: 'Masukkan keenam digitnya',
    confirm: 'Konfirmasi',
    resend: 'Kirim kode baru',
    resendIn: 'Kode baru dalam {{seconds}} dtk',
    resent: 'Kode baru sedang dikirim. Kode lama tidak berlaku lagi.',
  },
  signedIn: 'Sudah masuk',
  benefits: {
    title: 'Dengan akun Anda',
    pin: 'Atur ulang PIN yang terlupa',
    pinBody: 'Tautkan dulu alamat ini sebagai email pemulihan di Perlindungan.',
    notice: 'Tahu saat ada yang masuk',
    noticeBody: 'Jeda memberi tahu saat ponsel lain masuk ke akun ini.',
  },
  signOut: {
    action: 'Keluar',
    title: 'Keluar dari akun?',
    body: 'Data Anda tetap ada di ponsel ini. Selama keluar, PIN yang terlupa tidak bisa diatur ulang.',
  },
  delete: {
    action: 'Hapus akun',
    title: 'Hapus akun Anda?',
    body: 'Alamat email Anda dihapus dari server kami dan semua ponsel dikeluarkan dari akun. Data di ponsel ini tetap ada. Tindakan ini tidak bisa dibatalkan.',
    done: 'Akun Anda sudah dihapus',
  },
  newSignIn: {
    title: 'Ponsel baru masuk ke akun Anda',
    body: '{{date}}, {{time}}. Jika bukan Anda atau keluarga, ganti kata sandi email Anda, lalu hapus akun ini agar semua ponsel keluar.',
    view: 'Lihat',
  },
  errors: {
    invalidCode: 'Kode tidak valid',
    emailRejected: 'Alamat itu tidak bisa menerima email. Periksa ejaannya.',
    sessionExpired: 'Sesi Anda sudah berakhir. Masuk lagi untuk melanjutkan.',
    mailUnavailable: 'Email belum bisa dikirim. Coba lagi beberapa menit lagi.',
    rateLimited: 'Terlalu banyak percobaan. Coba lagi dalam {{duration}}.',
    unreachable: 'Jeda tidak dapat terhubung. Periksa internet Anda, lalu coba lagi.',
  },
};
