import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.js';

export interface RateLimitWindow {
  maxRequestCount: number;
  durationMs: number;
}

export type RateLimitName =
  | 'codePerEmail'
  | 'codePerAddress'
  | 'verificationPerAddress'
  | 'modelPerAccount'
  | 'modelPerAddress'
  | 'signedInModelPerAddress'
  | 'modelTotal';

/** The windows of each limit, shortest first. */
export type RateLimits = Record<RateLimitName, RateLimitWindow[]>;

/** The limits per address are high because a mobile carrier puts many phones behind one IPv4 address. */
export function createRateLimits(modelDailyCallLimit: number): RateLimits {
  // One address cannot exhaust the total, also by creating accounts.
  const addressDailyWindow = { maxRequestCount: Math.ceil(modelDailyCallLimit / 5), durationMs: DAY_MS };
  return {
    codePerEmail: [
      { maxRequestCount: 5, durationMs: 15 * MINUTE_MS },
      { maxRequestCount: 20, durationMs: DAY_MS },
    ],
    codePerAddress: [{ maxRequestCount: 300, durationMs: HOUR_MS }],
    verificationPerAddress: [{ maxRequestCount: 1500, durationMs: HOUR_MS }],
    modelPerAccount: [
      { maxRequestCount: 10, durationMs: MINUTE_MS },
      { maxRequestCount: 100, durationMs: DAY_MS },
    ],
    modelPerAddress: [{ maxRequestCount: 60, durationMs: MINUTE_MS }, addressDailyWindow],
    signedInModelPerAddress: [addressDailyWindow],
    modelTotal: [{ maxRequestCount: modelDailyCallLimit, durationMs: DAY_MS }],
  };
}
