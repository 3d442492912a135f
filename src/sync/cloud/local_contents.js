import {isLive, isTombstone} from '../../records/merge';

/**
 * The server holds a shared board's notes, except those that the owner erased
 * before sharing it.
 */
export function isCloudNote(entry, records) {
  const membership = records.boardsById.get(entry.boardId)?.membership;
  return (
    !membership ||
    isTombstone(entry) ||
    (membership.role === 'owner' && !isLive(entry))
  );
}

/** Returns whether noteIndex has entry, which may be any JSON value, at the same versions. */
export function isMergedNote(entry, noteIndex) {
  const note = noteIndex.getNote(entry?.boardId, entry?.id);
  if (!note || !entry.versions) {
    return false;
  }
  for (const field in note.versions) {
    if (entry.versions[field] !== note.versions[field]) {
      return false;
    }
  }
  return true;
}

/** Returns the contents that this device's file should have. */
export function collectContents({boards, credentials, records, settings}) {
  const tombstones = Array.from(records.tombstonesByKey.values());
  return {
    boards: Array.from(records.boardsById.values(), board => board.record)
      .filter(board => board.id !== boards.provisionalBoardId)
      .concat(tombstones.filter(tombstone => !tombstone.boardId)),
    notes: records.notes
      .getAllNotes()
      .filter(note => isCloudNote(note, records))
      .concat(tombstones.filter(tombstone => tombstone.boardId)),
    settings: [settings.record],
    credentials: credentials.records,
  };
}

/**
 * Merges several files in one step. Merged one by one, a board's tombstone in
 * one file would discard local notes before another file restores the board.
 */
export async function mergeContents(root, contentsList) {
  const concatLists = listName =>
    [].concat(...contentsList.map(contents => contents[listName]));

  // Sharing needs the credential as soon as a board with a membership arrives.
  await root.credentials.mergeCredentials(concatLists('credentials'));
  concatLists('settings').forEach(record => root.settings.mergeRecord(record));
  root.records.mergeChanges(
    {boards: concatLists('boards'), notes: concatLists('notes')},
    'cloud',
  );
}
