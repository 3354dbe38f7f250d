declare module 'magvar' {
  /** Returns the declination in degrees, positive east. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm?: number,
    date?: Date,
  ): number;
}
