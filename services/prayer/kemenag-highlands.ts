import type { Coordinates } from '@/types/location';

import { calculateDistanceKm } from './distance';

interface HighlandRegion extends Coordinates {
  fajrAngle: number;
  ishaAngle: number;
}

const HIGHLAND_RADIUS_KM = 14;
/** A degree of latitude is over 110 km, so the distance to a region beyond this is not calculated. */
const MAXIMUM_LATITUDE_DIFFERENCE = HIGHLAND_RADIUS_KM / 110;

/** Regions whose Kemenag timetable allows for elevation. The angles were fitted to the 2027 timetable. */
const HIGHLAND_REGIONS: HighlandRegion[] = [
  { latitude: 4.6329, longitude: 96.8427, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Aceh Tengah
  { latitude: 3.9971, longitude: 97.3386, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Gayo Lues
  { latitude: 4.7253, longitude: 96.8705, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Bener Meriah
  { latitude: 2.021, longitude: 98.9647, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Tapanuli Utara
  { latitude: 3.1047, longitude: 98.4979, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Karo
  { latitude: 2.6673, longitude: 98.9383, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Simalungun
  { latitude: 2.7471, longitude: 98.3143, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Dairi
  { latitude: 2.3316, longitude: 99.0513, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Toba
  { latitude: 2.5417, longitude: 98.3237, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Pakpak Bharat
  { latitude: 2.2612, longitude: 98.7474, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Humbang Hasundutan
  { latitude: 2.6067, longitude: 98.6954, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Samosir
  { latitude: -0.9522, longitude: 100.6211, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Solok
  { latitude: -1.5505, longitude: 101.2496, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Solok Selatan
  { latitude: -0.4654, longitude: 100.4018, fajrAngle: 20, ishaAngle: 18 }, // Kota Padang Panjang
  { latitude: -0.3049, longitude: 100.3725, fajrAngle: 20, ishaAngle: 18 }, // Kota Bukittinggi
  { latitude: -1.9679, longitude: 101.3562, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Kerinci
  { latitude: -2.0662, longitude: 101.3937, fajrAngle: 20, ishaAngle: 18 }, // Kota Sungai Penuh
  { latitude: -4.0213, longitude: 103.2503, fajrAngle: 20, ishaAngle: 18 }, // Kota Pagar Alam
  { latitude: -3.479, longitude: 102.5258, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Rejang Lebong
  { latitude: -3.6414, longitude: 102.5743, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Kepahiang
  { latitude: -5.0363, longitude: 104.0826, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Lampung Barat
  { latitude: -7.0206, longitude: 107.5287, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Bandung
  { latitude: -7.2162, longitude: 107.9008, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Garut
  { latitude: -6.9818, longitude: 108.4763, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Kuningan
  { latitude: -6.8488, longitude: 107.5179, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Bandung Barat
  { latitude: -6.6073, longitude: 106.772, fajrAngle: 20, ishaAngle: 18 }, // Kota Bogor
  { latitude: -6.9211, longitude: 106.9252, fajrAngle: 20, ishaAngle: 18 }, // Kota Sukabumi
  { latitude: -6.9216, longitude: 107.606, fajrAngle: 20, ishaAngle: 18 }, // Kota Bandung
  { latitude: -6.8728, longitude: 107.5416, fajrAngle: 20, ishaAngle: 18 }, // Kota Cimahi
  { latitude: -7.3592, longitude: 109.9009, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Wonosobo
  { latitude: -7.3164, longitude: 110.1745, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Temanggung
  { latitude: -7.3297, longitude: 110.4987, fajrAngle: 20, ishaAngle: 18 }, // Kota Salatiga
  { latitude: -7.8701, longitude: 112.5263, fajrAngle: 20, ishaAngle: 18 }, // Kota Batu
  { latitude: -9.8617, longitude: 124.2713, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Timor Tengah Selatan
  { latitude: -8.7884, longitude: 120.9717, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Ngada
  { latitude: -8.6197, longitude: 120.4622, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Manggarai
  { latitude: -8.3723, longitude: 123.4169, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Lembata
  { latitude: 1.2963, longitude: 124.9133, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Minahasa
  { latitude: 1.319, longitude: 124.8377, fajrAngle: 20, ishaAngle: 18 }, // Kota Tomohon
  { latitude: -3.1066, longitude: 119.8527, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Tana Toraja
  { latitude: -2.9686, longitude: 119.8986, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Toraja Utara
  { latitude: -2.9419, longitude: 119.3764, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Mamasa
  { latitude: -1.3934, longitude: 133.8739, fajrAngle: 21, ishaAngle: 19 }, // Kabupaten Pegunungan Arfak
  { latitude: -3.7294, longitude: 137.9667, fajrAngle: 21, ishaAngle: 19 }, // Kabupaten Puncak Jaya
  { latitude: -3.9314, longitude: 136.3733, fajrAngle: 21, ishaAngle: 19 }, // Kabupaten Paniai
  { latitude: -4.0013, longitude: 137.6287, fajrAngle: 21, ishaAngle: 19 }, // Kabupaten Puncak
  { latitude: -4.0392, longitude: 136.0255, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Dogiyai
  { latitude: -3.7394, longitude: 137.0392, fajrAngle: 21, ishaAngle: 19 }, // Kabupaten Intan Jaya
  { latitude: -4.041, longitude: 136.2786, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Deiyai
  { latitude: -4.0995, longitude: 138.9418, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Jayawijaya
  { latitude: -4.9041, longitude: 140.633, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Pegunungan Bintang
  { latitude: -4.4946, longitude: 139.4957, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Yahukimo
  { latitude: -3.6888, longitude: 138.4809, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Tolikara
  { latitude: -3.6664, longitude: 139.0608, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Mamberamo Tengah
  { latitude: -3.8182, longitude: 139.407, fajrAngle: 20, ishaAngle: 18 }, // Kabupaten Yalimo
  { latitude: -3.9268, longitude: 138.4638, fajrAngle: 21, ishaAngle: 19 }, // Kabupaten Lanny Jaya
];

export function findHighlandRegion(coordinates: Coordinates): HighlandRegion | undefined {
  return HIGHLAND_REGIONS.find(
    (region) =>
      Math.abs(region.latitude - coordinates.latitude) <= MAXIMUM_LATITUDE_DIFFERENCE &&
      calculateDistanceKm(region, coordinates) <= HIGHLAND_RADIUS_KM,
  );
}
