import {getExponentialDelay} from '../utils/backoff';

export const REQUEST_TIMEOUT_MS = 10000;
export const MAX_BACKOFF_MS = 30000;

const FIRST_BACKOFF_MS = 1000;

/** Returns a delay that doubles with failureCount, less up to 25% of jitter. */
export function getBackoffDelay(failureCount) {
  const delayMs = getExponentialDelay(
    failureCount,
    FIRST_BACKOFF_MS,
    MAX_BACKOFF_MS,
  );
  return delayMs * (1 - Math.random() / 4);
}
