/** Decimal degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates }
  /** `disabled`: the phone's location switch is off. */
  | { status: 'disabled' | 'timeout' };

/** The phone's position. Callers check the location permission first. */
export interface LocationProvider {
  /** Requests a new fix, and gives up after `timeoutMs`. Shows no system dialog. */
  getCurrentPosition(timeoutMs: number): Promise<PositionResult>;
  /** Opens the system page that holds the location switch. */
  openLocationSettings(): Promise<void>;
}
