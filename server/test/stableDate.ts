/** Longer than the slowest test file takes to run. */
const STABLE_DURATION_MS = 120_000;
const POLL_INTERVAL_MS = 1000;

/**
 * Waits until after midnight in `timeZone`, if that is less than STABLE_DURATION_MS away. A test, the app and
 * PostgreSQL each compute today's date, and PostgreSQL's clock cannot be mocked.
 */
export async function waitForStableDate(timeZone = 'Asia/Kolkata') {
  const getDateAfter = (durationMs) => new Date(Date.now() + durationMs).toLocaleDateString('en-CA', { timeZone });
  while (getDateAfter(0) !== getDateAfter(STABLE_DURATION_MS)) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
