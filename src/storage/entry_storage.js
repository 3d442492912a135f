import {isTombstone, mergeEntries} from '../records/merge';
import {
  isValidBoard,
  isValidTombstone,
  isValidNote,
} from '../records/validation';

const BOARD_PREFIX = 'board:';
const NOTE_PREFIX = 'note:';
const TOMBSTONE_PREFIX = 'tombstone:';

/** Returns the key that a board or note shares with its tombstone. */
export function getEntryKey({id, boardId}) {
  return boardId ? `${NOTE_PREFIX}${boardId}:${id}` : BOARD_PREFIX + id;
}

function getStorageKey(entry) {
  const key = getEntryKey(entry);
  return isTombstone(entry) ? TOMBSTONE_PREFIX + key : key;
}

/** Stores entry instead of previousEntry, which may be undefined. */
export function saveEntry(database, entry, previousEntry) {
  if (previousEntry) {
    removeEntry(database, previousEntry);
  }
  database.setValue(getStorageKey(entry), entry);
}

export function removeEntry(database, entry) {
  database.removeValue(getStorageKey(entry));
}

/**
 * A crash between a write and its removals leaves a record beside its
 * tombstone. Removes the loser of each pair and returns the surviving records.
 */
async function resolveTombstoneConflicts(database, records, conflictingKeys) {
  if (conflictingKeys.size === 0) {
    return records;
  }
  const survivors = [];
  for (const record of records) {
    const tombstoneKey = TOMBSTONE_PREFIX + getEntryKey(record);
    const tombstone =
      conflictingKeys.has(tombstoneKey) &&
      (await database.readValue(tombstoneKey));
    if (!isValidTombstone(tombstone)) {
      survivors.push(record);
    } else if (mergeEntries(record, tombstone) === record) {
      survivors.push(record);
      removeEntry(database, tombstone);
    } else {
      removeEntry(database, record);
    }
  }
  return survivors;
}

/** Reads all boards and notes. An unreadable record stays in storage. */
export async function readRecords(database) {
  const keys = await database.listKeys();
  const filterKeys = prefix => keys.filter(key => key.startsWith(prefix));
  const boardKeys = filterKeys(BOARD_PREFIX);
  const noteKeys = filterKeys(NOTE_PREFIX);
  const recordKeys = new Set(boardKeys.concat(noteKeys));
  const conflictingKeys = new Set(
    filterKeys(TOMBSTONE_PREFIX).filter(key =>
      recordKeys.has(key.slice(TOMBSTONE_PREFIX.length)),
    ),
  );
  const omitPurgedRecords = records =>
    resolveTombstoneConflicts(database, records, conflictingKeys);

  const boards = await database.readValues(boardKeys);
  const notes = await database.readValues(noteKeys);
  return {
    boards: await omitPurgedRecords(boards.filter(isValidBoard)),
    notes: await omitPurgedRecords(notes.filter(isValidNote)),
    unreadableBoardIds: boardKeys
      .filter((key, index) => !isValidBoard(boards[index]))
      .map(key => key.slice(BOARD_PREFIX.length)),
  };
}

export async function readTombstones(database) {
  const keys = await database.listKeys(TOMBSTONE_PREFIX);
  return (await database.readValues(keys)).filter(isValidTombstone);
}
