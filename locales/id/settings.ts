import type { settings as source } from '@/locales/en/settings';
import type { Translation } from '@/locales/translation';

export const settings: Translation<typeof source> = {
  general: 'Umum',
  language: 'Bahasa',
  translation: 'Terjemahan',
  signedOut: 'Opsional, untuk memulihkan PIN',
  rerunSetup: 'Ulangi penyiapan',
  appearance: 'Tampilan',
  themes: { system: 'Ikuti ponsel', light: 'Terang', dark: 'Gelap' },
  data: 'Data Anda',
  about: 'Tentang',
  version: 'Versi',
  export: {
    title: 'Ekspor data',
    description: 'Satu berkas berisi riwayat, pengaturan, dan lokasi Anda',
    failed: 'Ekspor tidak selesai. Pastikan ruang penyimpanan cukup, lalu coba lagi.',
    tooLarge: 'Ekspor ini melebihi {{size}}, sehingga tidak bisa diimpor kembali.',
  },
  import: {
    title: 'Impor data',
    description: 'Pulihkan data dari berkas ekspor',
    question: 'Impor berkas ini?',
    exportedOn: 'Diekspor pada {{date}}. Berisi pengaturan Anda serta:',
    counts: {
      limits: 'Batas harian',
      worshipDays: 'Hari ibadah',
      activityDays: 'Hari aktivitas',
      practices: 'Amalan',
      bookmarks: 'Ayat tersimpan',
      recitations: 'Setoran hafalan',
    },
    warning: 'Riwayat dan pengaturan Anda akan diganti. PIN dan unduhan tidak berubah.',
    action: 'Impor',
    done: 'Data Anda sudah diimpor.',
    failed: 'Impor tidak selesai. Pastikan ruang penyimpanan cukup, lalu coba lagi.',
    unreadable: 'Berkas itu tidak bisa dibaca. Simpan dulu ke ponsel ini, lalu coba lagi.',
    refused: 'Tidak ada yang diimpor',
    chooseAnother: 'Pilih berkas',
    problems: {
      empty: 'Berkas ini kosong. Mungkin unduhannya belum selesai.',
      foreign: 'Berkas ini bukan ekspor Jeda. Cari nama seperti jeda-2027-01-15.json.',
      encoding: 'Ekspor ini disimpan ulang sebagai UTF-16. Gunakan berkas aslinya, atau simpan sebagai UTF-8.',
      damaged: 'Ekspor ini rusak atau tidak lengkap. Unduh ulang, atau buat ekspor baru.',
      invalidRecord: 'Bagian “{{name}}” dalam ekspor ini rusak. Gunakan berkas aslinya, atau buat ekspor baru.',
      newerVersion: 'Ekspor ini berasal dari Jeda versi lebih baru. Perbarui aplikasi, lalu coba lagi.',
      tooLarge: 'Berkas ini lebih besar dari {{size}}, batas yang bisa diimpor Jeda.',
    },
  },
  deletion: {
    title: 'Hapus semua data',
    question: 'Hapus semua data?',
    description:
      'Ini tidak bisa dibatalkan. Ekspor dulu jika ingin menyimpan salinan.\n\nRiwayat, pengaturan, unduhan, dan PIN dihapus dari ponsel ini. Batas, perlindungan, dan azan berhenti, dan Anda keluar dari akun.',
    done: 'Semua data sudah dihapus.',
    failed: 'Belum semuanya terhapus. Silakan coba lagi.',
  },
  privacy: {
    title: 'Privasi',
    heading: 'Data Anda tetap milik Anda',
    summary: 'Jeda bebas iklan dan pelacak. Berikut semua data yang keluar dari ponsel Anda, dan kapan dikirimnya.',
    sections: {
      phone: 'Tetap di ponsel ini',
      server: 'Dikirim ke server Jeda',
      websites: 'Diambil dari situs lain',
      control: 'Dalam kendali Anda',
    },
    topics: {
      records: {
        title: 'Riwayat, pengaturan, dan PIN',
        body: 'Ibadah, bacaan, pencarian, dan PIN Anda tidak dikirim ke mana pun, dan tidak ikut dalam cadangan cloud Android.',
      },
      usage: {
        title: 'Aplikasi dan waktu layar',
        body: 'Jeda melihat aplikasi yang terpasang dan berapa lama dibuka. Pesan dan berkas Anda tidak pernah dibaca.',
      },
      screen: {
        title: 'Layar',
        body: 'Saat perlindungan aktif, layar diperiksa di memori setiap detik lalu dibuang. Yang dicatat hanya waktu dan aplikasi saat terjadi pemblokiran.',
      },
      voice: {
        title: 'Suara Anda',
        body: 'Bacaan dikenali di ponsel. Suaranya tidak pernah disimpan atau dikirim.',
      },
      location: {
        title: 'Lokasi',
        body: 'Android mencari posisi Anda sesuai setelan lokasi ponsel. Jeda menghitung jadwal salat dan kiblat di sini, tanpa mengirimkannya ke siapa pun.',
      },
      suggestion: {
        title: 'Saat penyiapan',
        body: 'Jika Anda memilih mengurangi waktu layar dan sedang online: bahasa, tujuan, dan untuk siapa ponsel ini. Server meneruskannya ke penyedia AI untuk menyarankan batas.',
      },
      assistant: {
        title: 'Saat bertanya kepada asisten',
        body: 'Pertanyaan, bahasa, dan hingga lima ayat dan hadis yang cocok, yang diteruskan server ke penyedia AI. Jika Anda masuk, server juga melihat akun Anda. Server tidak menyimpan pertanyaan, tetapi penyedia AI mungkin menyimpannya.',
      },
      signIn: {
        title: 'Saat masuk atau mengatur ulang PIN',
        body: 'Alamat email, bahasa, dan kode yang Anda ketik. Kode dikirim lewat penyedia email. Server menyimpan alamat Anda sampai akun dihapus.',
      },
      signedIn: {
        title: 'Selama Anda masuk',
        body: 'Setiap kali dibuka, Jeda mengirim identitas akun Anda untuk memeriksa apakah ada ponsel lain yang masuk. Permintaan keluar dan hapus akun juga dikirim.',
      },
      audio: {
        title: 'Saat memutar atau mengunduh audio',
        body: 'Ayat diambil dari everyayah.com dan kata dari audio.qurancdn.com. Keduanya melihat qari, ayat, atau kata yang diminta. Audio yang sudah diunduh tidak diminta lagi.',
      },
      downloads: {
        title: 'Saat Anda meminta unduhan',
        body: 'Rekaman azan diambil dari {{adhanHost}}, dan paket simak dari {{speechHost}}.',
      },
      address: {
        title: 'Alamat internet Anda',
        body: 'Setiap server yang dihubungi Jeda melihatnya. Server Jeda menyimpannya dalam bentuk teracak paling lama sehari, untuk mencegah penyalahgunaan.',
      },
      sharing: {
        title: 'Mengekspor dan berbagi',
        body: 'Ekspor, atau ayat yang Anda bagikan, hanya dikirim ke aplikasi pilihan Anda. Ekspor memuat lokasi dan percakapan, tanpa PIN atau data masuk. Siapa pun yang memegang berkasnya bisa membacanya.',
      },
      deletion: {
        title: 'Menghapus',
        body: '“Hapus semua data” membersihkan ponsel ini. Agar alamat email Anda juga terhapus dari server, hapus dulu akun Anda di menu Akun.',
      },
    },
  },
  licenses: {
    title: 'Kredit dan lisensi',
    content: 'Konten',
    nativeLibraries: 'Pustaka Android',
    packages: 'Paket sumber terbuka',
    withoutText: 'Paket ini diterbitkan dengan lisensi {{license}}.',
    linkFailed: 'Tidak ada browser yang bisa membuka tautan itu.',
    credits: {
      quranText: { title: 'Teks Al-Qur’an', description: 'Tanzil Project, tanzil.net. CC BY 3.0' },
      translations: {
        title: 'Terjemahan Al-Qur’an',
        description:
          'Kementerian Agama RI dan Saheeh International, melalui Tanzil dan quran-json. Untuk penggunaan nonkomersial',
      },
      recitations: { title: 'Murotal', description: 'Para qari yang tercantum, melalui EveryAyah' },
      wordAudio: { title: 'Audio per kata', description: 'Quran.com' },
      hadith: {
        title: 'Hadis dan Al-Ma’tsurat',
        description: 'Teks Arab klasik. Terjemahannya ditulis oleh model AI dan masih menunggu tinjauan ulama',
      },
      adhan: { title: 'Rekaman azan', description: 'Adam-synagda, Wikimedia Commons. CC0' },
      cities: { title: 'Daftar kota', description: 'GeoNames. CC BY 4.0' },
      font: { title: 'Huruf Arab', description: 'Scheherazade New, oleh SIL. Open Font License 1.1' },
      icons: { title: 'Ikon', description: 'Feather, oleh Cole Bemis. MIT' },
      classifier: { title: 'Pengenal gambar', description: 'NSFWJS, oleh Infinite Red. MIT' },
      speechModel: { title: 'Model suara bahasa Arab', description: 'Vosk, oleh Alpha Cephei. Apache 2.0' },
    },
  },
};
