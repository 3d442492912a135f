import {getExponentialDelay} from '../../utils/backoff';

export const UPLOAD_DELAY_MS = 2000;
export const POLL_INTERVAL_MS = 30000;
export const FIRST_RETRY_DELAY_MS = 5000;

const MAX_RETRY_DELAY_MS = 300000;

export function getRetryDelay(failureCount) {
  return getExponentialDelay(
    failureCount,
    FIRST_RETRY_DELAY_MS,
    MAX_RETRY_DELAY_MS,
  );
}
