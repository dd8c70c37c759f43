import type { worship as source } from '@/locales/en/worship';
import type { Translation } from '@/locales/translation';

export const worship: Translation<typeof source> = {
  progress: '{{doneCount}} dari {{totalCount}}',
  previousWeek: 'Pekan sebelumnya',
  nextWeek: 'Pekan berikutnya',
  backToToday: 'Kembali ke hari ini',
  prayers: 'Salat',
  excused: {
    label: 'Berhalangan',
    mark: 'Tandai berhalangan',
    hint: 'Untuk haid, nifas, atau uzur lainnya',
    note: 'Anda berhalangan, jadi tidak ada yang dianggap terlewat. Yang dikerjakan tetap bisa dicentang.',
  },
  practices: {
    title: 'Amalan saya',
    empty: 'Tambahkan amalan pertama Anda',
    emptyBody: 'Amalan kecil yang dijaga setiap hari.',
    noneOnDate: 'Amalan Anda dimulai setelah tanggal ini.',
    add: 'Tambah amalan',
    edit: 'Ubah amalan',
    options: 'Pilihan untuk {{title}}',
    deleted: '“{{title}}” dihapus',
    limitReached: 'Daftar ini memuat paling banyak {{maximum}} amalan. Hapus salah satunya dulu.',
    field: 'Nama',
    hint: 'Paling banyak {{maximum}} karakter',
    errors: {
      required: 'Beri nama amalan ini.',
      max: 'Gunakan paling banyak {{maximum}} karakter.',
      duplicate: 'Amalan ini sudah ada di daftar Anda.',
    },
    suggestions: { dhuha: 'Salat Duha', quran: 'Tilawah satu halaman', charity: 'Sedekah', witr: 'Salat Witir' },
  },
};
