/** How often a visible status of the guard is read again, because the guard stops and starts without an event. */
export const GUARD_STATUS_INTERVAL_MS = 2000;
