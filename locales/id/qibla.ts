import type { qibla as source } from '@/locales/en/qibla';
import type { Translation } from '@/locales/translation';

export const qibla: Translation<typeof source> = {
  turnLeft: 'Putar {{degrees}}° ke kiri',
  turnRight: 'Putar {{degrees}}° ke kanan',
  aligned: 'Menghadap kiblat',
  waiting: 'Mencari arah utara…',
  bearing: 'Kiblat {{degrees}}° dari utara',
  distance: '{{location}} · {{distance}} km ke Ka‘bah',
  cardinalPoints: { north: 'U', east: 'T', south: 'S', west: 'B' },
  lowAccuracy: {
    title: 'Akurasi kompas rendah',
    description: 'Gerakkan ponsel membentuk angka delapan, jauh dari logam dan magnet.',
  },
  noCompass: {
    title: 'Kompas tidak tersedia di perangkat ini',
    description: 'Arahkan bagian atas ponsel ke utara. Panah akan menunjuk ke kiblat.',
  },
  nearKaaba: {
    title: 'Anda berada dekat Ka‘bah',
    description: 'Di sini arah kiblat berbeda dari jalan ke jalan. Ikuti masjid terdekat.',
  },
};
