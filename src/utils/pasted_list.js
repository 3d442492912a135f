import {normalizeText} from './text';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const LIST_MARKER_PATTERN =
  /^(?:(?:[-*•◦▪–]|\d{1,3}[.)])(?:\s+|$))?(?:(\[[ xX]?\]|[☐☑☒])(?:\s+|$))?/;
const CHECKED_BOX_PATTERN = /[xX☑☒]/;

function parseListLine({text, lineNumber}) {
  const [marker, checkbox = ''] = LIST_MARKER_PATTERN.exec(text);
  return {
    text: normalizeText(text.slice(marker.length)),
    isCrossed: CHECKED_BOX_PATTERN.test(checkbox),
    lineNumber,
  };
}

/**
 * Returns one {text, isCrossed, lineNumber} per non-blank line of input. List
 * markers are removed only from several lines; a single line stays as typed.
 */
export function parseNoteLines(input) {
  const lines = input
    .split(LINE_BREAK_PATTERN)
    .map((line, index) => ({
      text: normalizeText(line),
      isCrossed: false,
      lineNumber: index + 1,
    }))
    .filter(line => line.text !== '');
  return lines.length > 1
    ? lines.map(parseListLine).filter(line => line.text !== '')
    : lines;
}

/** Returns whether nextText is previousText with one line break typed in. */
export function isLineBreakTyped(previousText, nextText) {
  return (
    nextText.length === previousText.length + 1 &&
    nextText.replaceAll('\n', '') === previousText.replaceAll('\n', '')
  );
}
