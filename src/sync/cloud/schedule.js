export const UPLOAD_DELAY_MS = 2000;
export const POLL_INTERVAL_MS = 30000;
export const FIRST_RETRY_DELAY_MS = 5000;

const MAX_RETRY_DELAY_MS = 300000;

/** Returns the delay before the next sync while the app is in the foreground. */
export function getSyncDelay({failureCount, hasPendingChanges}) {
  if (failureCount > 0) {
    const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
    return Math.min(backoffMs, MAX_RETRY_DELAY_MS);
  }
  return hasPendingChanges ? UPLOAD_DELAY_MS : POLL_INTERVAL_MS;
}
