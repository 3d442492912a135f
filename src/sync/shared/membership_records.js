import {createRecoveredBoard} from '../../records/defaults';
import {createTombstone, editRecord} from '../../records/edits';
import {isTombstone} from '../../records/merge';
import {getNextVersion} from '../../records/versions';

/**
 * Returns the record of a board that the user has joined. previousEntry is
 * what an earlier membership left, if anything. A new board's name and look
 * have the lowest version, so the server's replace them.
 */
export function createJoinedBoard(
  {name, position, membership},
  previousEntry,
  writer,
) {
  const board =
    previousEntry && !isTombstone(previousEntry)
      ? previousEntry
      : {...createRecoveredBoard(membership.sharedBoardId), name};
  const joined = editRecord(board, {position, membership}, writer);
  // The version must beat the earlier membership's tombstone on every device.
  const erasedAt = getNextVersion(
    previousEntry?.purgedVersion ?? board.versions.erasedAt,
    writer,
  );
  return {...joined, erasedAt: null, versions: {...joined.versions, erasedAt}};
}

/**
 * Returns what replaces board when its membership ends: a private copy for the
 * owner and a tombstone for a member. Neither takes its version from the clock,
 * so neither can undo a later share or join.
 */
export function createUnsharedEntry(board, installationId) {
  return board.membership.role === 'owner'
    ? editRecord(board, {membership: null}, {now: 0, installationId})
    : createTombstone(board);
}
