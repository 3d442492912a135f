export const SNAPSHOT_FORMAT_VERSION = 1;

// A record version holds 13 digits of epoch milliseconds.
const MAX_TIMESTAMP = 10 ** 13 - 1;

const LOOK_STRING_FIELDS = [
  'surfaceColor',
  'inkColor',
  'secondaryInkColor',
  'accentColor',
  'frameId',
  'patternId',
  'strokeStyle',
];

/** Returns the snapshot in contents, or null if a widget cannot draw it. */
export function parseSnapshot(contents) {
  const snapshot = parseJson(contents);
  return isSnapshot(snapshot) ? snapshot : null;
}

/** Returns the actions in files ({name, contents}), skipping corrupt ones. */
export function parseActionFiles(files) {
  return files.map(file => parseJson(file.contents)).filter(isAction);
}

function parseJson(contents) {
  try {
    return JSON.parse(contents);
  } catch {
    return null;
  }
}

function isSnapshot(value) {
  return (
    value?.formatVersion === SNAPSHOT_FORMAT_VERSION &&
    isArrayOf(value.boards, isBoard) &&
    value.boards.length > 0
  );
}

function isBoard(value) {
  return (
    hasStringFields(value, ['id', 'name']) &&
    isLook(value.look) &&
    isArrayOf(value.notes, isNote)
  );
}

function isLook(value) {
  return (
    hasStringFields(value, LOOK_STRING_FIELDS) &&
    typeof value.markerColors === 'object' &&
    value.markerColors !== null
  );
}

function isNote(value) {
  return (
    hasStringFields(value, ['id', 'text', 'colorId']) && hasCrossedState(value)
  );
}

function isAction(value) {
  return hasStringFields(value, ['id', 'noteId']) && hasCrossedState(value);
}

function hasCrossedState({isCrossed, timestamp}) {
  return (
    typeof isCrossed === 'boolean' &&
    Number.isInteger(timestamp) &&
    timestamp >= 0 &&
    timestamp <= MAX_TIMESTAMP
  );
}

function hasStringFields(value, fields) {
  return fields.every(field => typeof value?.[field] === 'string');
}

function isArrayOf(value, isItem) {
  return Array.isArray(value) && value.every(isItem);
}
