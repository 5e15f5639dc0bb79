export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** How long the main sound rings unanswered, and how late an occurrence may still start. */
export const RING_TIMEOUT_MS = 10 * MINUTE_MS;

/** How long before the main time the process is started and the main track is loaded. */
export const PRELOAD_LEAD_MS = 15 * SECOND_MS;

/** The period of the native ticker. The 1 Hz flash toggles on every tick. */
export const TICK_INTERVAL_MS = 500;
