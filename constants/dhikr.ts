import type { Language } from '@/types/preferences';

export interface DhikrPhrase {
  arabic: string;
  transliteration: string;
  meaning: Record<Language, string>;
}

export const DHIKR_PHRASES = {
  subhanallah: {
    arabic: 'سُبْحَانَ اللَّهِ',
    transliteration: 'Subḥānallāh',
    meaning: { en: 'Glory be to Allah', id: 'Mahasuci Allah' },
  },
  alhamdulillah: {
    arabic: 'الْحَمْدُ لِلَّهِ',
    transliteration: 'Al-ḥamdu lillāh',
    meaning: { en: 'All praise is for Allah', id: 'Segala puji bagi Allah' },
  },
  allahuAkbar: {
    arabic: 'اللَّهُ أَكْبَرُ',
    transliteration: 'Allāhu akbar',
    meaning: { en: 'Allah is the Greatest', id: 'Allah Mahabesar' },
  },
} satisfies Record<string, DhikrPhrase>;
