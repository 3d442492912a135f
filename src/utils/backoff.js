/** Returns firstDelayMs, doubled for each further failure, up to maxDelayMs. */
export function getExponentialDelay(failureCount, firstDelayMs, maxDelayMs) {
  return Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
}
