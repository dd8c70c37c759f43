export const RECITER_IDS = ['alafasy', 'husary', 'husaryMuallim', 'abdulBasit', 'sudais'] as const;

export type ReciterId = (typeof RECITER_IDS)[number];

/** `directory` is the reciter's directory on the recitation host. */
export const RECITERS: Record<ReciterId, { name: string; directory: string }> = {
  alafasy: { name: 'Mishary Alafasy', directory: 'Alafasy_128kbps' },
  husary: { name: 'Mahmoud Al-Husary', directory: 'Husary_128kbps' },
  husaryMuallim: { name: 'Al-Husary (Mu’allim)', directory: 'Husary_Muallim_128kbps' },
  abdulBasit: { name: 'Abdul Basit', directory: 'Abdul_Basit_Murattal_192kbps' },
  sudais: { name: 'Abdurrahman As-Sudais', directory: 'Abdurrahmaan_As-Sudais_192kbps' },
};
