export const DAY_MS = 24 * 60 * 60 * 1000;

export function waitMilliseconds(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Returns the local day of datetime: "today", "yesterday" or a short date. */
export function formatDay(datetime, now) {
  const date = new Date(datetime);
  const today = new Date(now);
  const yesterday = new Date(now);
  yesterday.setDate(today.getDate() - 1);

  if (date.toDateString() === today.toDateString()) {
    return 'today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'yesterday';
  }
  return date.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: date.getFullYear() === today.getFullYear() ? undefined : 'numeric',
  });
}
