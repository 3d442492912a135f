/**
 * A version is 13 digits of epoch milliseconds, a hyphen and the first 8
 * characters of the installation id. Versions compare as strings.
 */

const TIMESTAMP_LENGTH = 13;
const VERSION_LENGTH = 22;

export function createVersion(timestamp, installationId) {
  const digits = String(timestamp).padStart(TIMESTAMP_LENGTH, '0');
  return `${digits}-${installationId.slice(0, 8)}`;
}

export function getTimestamp(version) {
  return Number(version.slice(0, TIMESTAMP_LENGTH));
}

/** Returns a version greater than version, even if now is behind it. */
export function getNextVersion(version, {now, installationId}) {
  const timestamp = Math.max(now, getTimestamp(version) + 1);
  return createVersion(timestamp, installationId);
}

export function isValidVersion(value) {
  return (
    typeof value === 'string' &&
    value.length === VERSION_LENGTH &&
    Number.isSafeInteger(getTimestamp(value))
  );
}
