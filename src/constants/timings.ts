/** How long a form waits for the server's answer before it closes as Pending. */
export const SUBMIT_TIMEOUT_MS = 2000;

/** Every sent batch refetches the queries on screen, so attendance marks are sent once the taps pause for this long. */
export const ATTENDANCE_SEND_DELAY_MS = 3000;

/** The queries for offline use are fetched again once writes pause for this long. */
export const PREFETCH_DELAY_MS = 5000;

/** The shortest time between two writes of the query cache to disk. */
export const CACHE_WRITE_INTERVAL_MS = 1000;

/** How often Home and the inbox refresh while the app is in the foreground, so that neither depends on push. */
export const POLL_INTERVAL_MS = 60_000;

/** How long the results of a search stay in memory after they leave the screen. */
export const SEARCH_GC_TIME_MS = 60_000;
