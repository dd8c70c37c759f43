import type { assistant as source } from '@/locales/en/assistant';
import type { Translation } from '@/locales/translation';

export const assistant: Translation<typeof source> = {
  welcome: {
    heading: 'Tanya tentang Al-Qur’an dan hadis',
    body: 'Setiap jawaban disertai ayat dan hadis sumbernya, agar bisa Anda baca sendiri.',
    suggestions: 'Coba tanyakan',
  },
  suggestions: {
    patience: 'Bagaimana bersabar saat ditimpa musibah?',
    parents: 'Bagaimana berbakti kepada orang tua?',
    remembrance: 'Mengapa kita perlu mengingat Allah?',
    anger: 'Bagaimana cara menahan marah?',
  },
  question: 'Pertanyaan Anda',
  placeholder: 'Tulis pertanyaan',
  send: 'Kirim',
  tooLong: 'Terlalu panjang: {{length}} dari {{maximum}} karakter',
  pending: 'Membaca ayat dan hadis…',
  notFatwa: 'Jawaban AI, bukan fatwa',
  openCitation: 'Sumber {{number}}: {{title}}. {{translation}}',
  offline: 'Sedang offline. Anda tetap bisa mencari ayat.',
  searchVerses: 'Cari ayat',
  unavailable: 'Asisten perlu internet; coba pencarian ayat',
  rateLimited: 'Asisten sedang menerima banyak pertanyaan. Silakan tanya lagi nanti.',
  noPassages: {
    title: 'Tidak ada ayat atau hadis yang cocok',
    body: 'Coba kata lain, atau sebut satu topik, misalnya sabar atau sedekah.',
  },
  noAnswer: {
    title: 'Ayat dan hadis yang ditemukan belum menjawab ini',
    body: 'Coba tanyakan dengan cara lain, atau baca sendiri hasil pencariannya.',
  },
  scholarRequired: {
    title: 'Silakan tanyakan kepada ulama',
    body: 'Pertanyaan ini memerlukan fatwa, yang hanya bisa diberikan oleh ahlinya.',
  },
  notice: {
    title: 'Sebelum mulai bertanya',
    body: 'Pertanyaan Anda, bahasa aplikasi, dan paling banyak lima ayat dan hadis yang cocok dikirim ke server Jeda, lalu diteruskan ke penyedia AI. Jika Anda sudah masuk, server juga tahu akun yang bertanya.\n\nServer Jeda tidak menyimpan pertanyaan, tetapi penyedia AI mungkin menyimpannya, jadi jangan sertakan nama atau hal pribadi. Percakapan hanya disimpan di ponsel ini.',
    accept: 'Tanya',
  },
  clear: {
    action: 'Hapus percakapan',
    confirm: 'Hapus',
    title: 'Hapus percakapan ini?',
    body: 'Semua pertanyaan dan jawaban dihapus dari ponsel ini.',
  },
};
