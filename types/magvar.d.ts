declare module 'magvar' {
  /** Evaluates the World Magnetic Model. `declination` is in degrees, east positive; the strength `f` in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; f: number };
}
