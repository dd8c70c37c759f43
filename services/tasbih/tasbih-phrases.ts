import { DHIKR_PHRASES, type DhikrPhrase } from '@/constants/dhikr';

import type { TasbihPhraseId } from './tasbih-records';

export const TASBIH_PHRASES: Record<TasbihPhraseId, DhikrPhrase> = {
  tasbih: DHIKR_PHRASES.subhanallah,
  tahmid: DHIKR_PHRASES.alhamdulillah,
  takbir: DHIKR_PHRASES.allahuAkbar,
  tahlil: {
    arabic: 'لَا إِلَٰهَ إِلَّا اللَّهُ',
    transliteration: 'Lā ilāha illallāh',
    meaning: { en: 'There is no god but Allah', id: 'Tiada tuhan selain Allah' },
  },
  istighfar: {
    arabic: 'أَسْتَغْفِرُ اللَّهَ',
    transliteration: 'Astaghfirullāh',
    meaning: { en: 'I ask Allah for forgiveness', id: 'Aku memohon ampun kepada Allah' },
  },
  salawat: {
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ',
    transliteration: 'Allāhumma ṣalli ‘alā Muḥammad',
    meaning: { en: 'O Allah, bless Muhammad', id: 'Ya Allah, limpahkan salawat kepada Muhammad' },
  },
};
