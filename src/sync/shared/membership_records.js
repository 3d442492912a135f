import {v5 as deriveId} from 'uuid';
import {createRecoveredBoard} from '../../records/defaults';
import {createTombstone, editRecord} from '../../records/edits';
import {isTombstone} from '../../records/merge';
import {getNextVersion, getTimestamp} from '../../records/versions';

/**
 * Returns the id under which the private board is to be shared. Each of the
 * owner's devices derives the same one, so a repeated share makes no second
 * server board. Stopping changes the membership version, and with it the id.
 */
export function getNextSharedBoardId({id, versions}) {
  return deriveId(`${id}:${getTimestamp(versions.membership)}`, deriveId.URL);
}

/** Returns board as live, at a version that beats any earlier erasure or tombstone. */
function supersedeErasure(board, writer, version = board.versions.erasedAt) {
  const erasedAt = getNextVersion(version, writer);
  return {...board, erasedAt: null, versions: {...board.versions, erasedAt}};
}

/** Returns the record of a private board that the user has shared. */
export function createSharedBoard(board, membership, writer) {
  return supersedeErasure(editRecord(board, {membership}, writer), writer);
}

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
  return supersedeErasure(joined, writer, previousEntry?.purgedVersion);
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
