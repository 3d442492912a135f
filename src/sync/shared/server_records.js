/** Converts between the app's entries and the server's shapes. */
import {isTombstone} from '../../records/merge';
import {
  isValidNote,
  isValidTombstone,
  LOOK_FIELDS,
} from '../../records/validation';

const BOARD_FIELDS = ['name', ...LOOK_FIELDS];
const NOTE_FIELDS = ['text', 'colorId', 'position', 'crossedAt', 'erasedAt'];

function pickVersionedFields(record, fields) {
  const pickFields = source =>
    Object.fromEntries(fields.map(field => [field, source[field]]));
  return {...pickFields(record), versions: pickFields(record.versions)};
}

/** Returns the name and look of board. Its other fields are personal. */
export function getSharedFields(board) {
  return pickVersionedFields(board, BOARD_FIELDS);
}

/** Returns board with the name and look of serverBoard, and their versions. */
export function replaceSharedFields(board, serverBoard) {
  const {versions, ...fields} = getSharedFields(serverBoard);
  return {...board, ...fields, versions: {...board.versions, ...versions}};
}

export function hasNewerSharedField(board, otherBoard) {
  return BOARD_FIELDS.some(
    field => board.versions[field] > otherBoard.versions[field],
  );
}

export function createBoardOperation(board) {
  return {type: 'board', record: getSharedFields(board)};
}

/** Returns the operation for a note or for a note's tombstone. */
export function createNoteOperation(entry) {
  const {id, purgedVersion} = entry;
  return isTombstone(entry)
    ? {type: 'tombstone', record: {id, purgedVersion}}
    : {type: 'note', record: {id, ...pickVersionedFields(entry, NOTE_FIELDS)}};
}

/** Returns the valid notes and tombstones of a page of changes, on boardId. */
export function getPageEntries(page, boardId) {
  const addBoardId = entry => ({...entry, boardId});
  return {
    notes: page.notes.map(addBoardId).filter(isValidNote),
    tombstones: page.tombstones.map(addBoardId).filter(isValidTombstone),
  };
}
