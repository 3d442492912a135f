// eslint-disable-next-line no-control-regex
const CONTROL_PATTERN = /\r\n|[\u0000-\u001F\u007F-\u009F\u2028\u2029]/g;
const VISIBLE_PATTERN = /[^\s\u200B-\u200F\u2060]/;

/** Returns text as one trimmed NFC line, or '' if nothing in it is visible. */
export function normalizeText(text) {
  const line = text
    .toWellFormed()
    .replace(CONTROL_PATTERN, ' ')
    .normalize('NFC')
    .trim();
  return VISIBLE_PATTERN.test(line) ? line : '';
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns why name cannot be saved, in the user's words, or null. */
export function getNameError(name, maxLength) {
  const length = countCodePoints(normalizeText(name));
  if (length === 0) {
    return 'Type a name first.';
  }
  if (length > maxLength) {
    return `A name can have up to ${maxLength} characters. This one has ${length}.`;
  }
  return null;
}

/** Returns count with its noun, such as "1 note" or "2,000 notes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
