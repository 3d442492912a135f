import {isValidVersion} from './versions';

const DATETIME_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export const LOOK_FIELDS = ['themeId', 'frameId', 'patternId', 'markerSetId'];

const BOARD_FIELDS = [
  'name',
  'position',
  ...LOOK_FIELDS,
  'erasedAt',
  'membership',
];
const NOTE_FIELDS = ['text', 'colorId', 'position', 'crossedAt', 'erasedAt'];
const SETTINGS_FIELDS = ['displayName', 'notifyAdded', 'notifyChecked'];

export function isText(value) {
  return typeof value === 'string' && value !== '';
}

function isNullableDatetime(value) {
  return value === null || (isText(value) && DATETIME_PATTERN.test(value));
}

function isNullableMembership(value) {
  return (
    value === null ||
    (isText(value?.sharedBoardId) &&
      isText(value.memberId) &&
      ['owner', 'member'].includes(value.role))
  );
}

/** Returns whether value is a record, not a tombstone, with versions for fields. */
function isRecord(value, fields) {
  return (
    isText(value?.id) &&
    value.purgedVersion === undefined &&
    fields.every(field => isValidVersion(value.versions?.[field]))
  );
}

export function isValidNote(note) {
  return (
    isRecord(note, NOTE_FIELDS) &&
    isText(note.boardId) &&
    isText(note.createdBy) &&
    isText(note.text) &&
    isText(note.colorId) &&
    Number.isSafeInteger(note.position) &&
    isNullableDatetime(note.crossedAt) &&
    isNullableDatetime(note.erasedAt)
  );
}

export function isValidBoard(board) {
  return (
    isRecord(board, BOARD_FIELDS) &&
    isText(board.name) &&
    Number.isSafeInteger(board.position) &&
    LOOK_FIELDS.every(field => isText(board[field])) &&
    isNullableDatetime(board.erasedAt) &&
    isNullableMembership(board.membership)
  );
}

export function isValidSettings(settings) {
  return (
    isRecord(settings, SETTINGS_FIELDS) &&
    typeof settings.displayName === 'string' &&
    typeof settings.notifyAdded === 'boolean' &&
    typeof settings.notifyChecked === 'boolean'
  );
}

export function isValidTombstone(value) {
  return isText(value?.id) && isValidVersion(value.purgedVersion);
}
