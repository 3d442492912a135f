import {MAX_NOTE_LENGTH, MAX_NOTES_PER_BOARD, MAX_PASTED_LINES} from './limits';
import {countCodePoints, formatCount} from './text';

/**
 * Returns the limit that lines exceed, in the user's words, or null.
 *
 * @param lines the result of parseNoteLines
 * @param boardNoteCount the number of notes that lines would be added to
 */
export function getLimitError(lines, boardNoteCount) {
  if (lines.length > MAX_PASTED_LINES) {
    return `You can paste up to ${MAX_PASTED_LINES} lines at once. This list has ${lines.length}.`;
  }
  const longLine = lines.find(
    line => countCodePoints(line.text) > MAX_NOTE_LENGTH,
  );
  if (longLine) {
    const subject =
      lines.length > 1 ? `Line ${longLine.lineNumber}` : 'This one';
    const length = countCodePoints(longLine.text);
    return `A note can have up to ${MAX_NOTE_LENGTH} characters. ${subject} has ${length}.`;
  }
  if (boardNoteCount + lines.length > MAX_NOTES_PER_BOARD) {
    return `A board holds up to ${formatCount(MAX_NOTES_PER_BOARD, 'note')}. Erase some, or choose another board.`;
  }
  return null;
}
