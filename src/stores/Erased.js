import {isAlive} from 'mobx-state-tree';
import {createTombstone} from '../records/edits';
import {isLive} from '../records/merge';
import {compareByPosition} from '../records/positions';
import {getNextVersion, getTimestamp} from '../records/versions';
import {DAY_MS} from '../utils/time';
import {Base} from './models/Base';

export const RETENTION_DAYS = 30;

function compareByErasure(left, right) {
  if (left.erasedAt === right.erasedAt) {
    return compareByPosition(left, right);
  }
  return left.erasedAt > right.erasedAt ? -1 : 1;
}

/** Recently Erased. A record with a boardId is a note; any other is a board. */
export const Erased = Base.named('Erased')
  .views(self => ({
    get unsortedRecords() {
      const {boardsById, notes} = self.root.records;
      return Array.from(boardsById.values(), board => board.record)
        .concat(notes.getAllNotes())
        .filter(record => !isLive(record));
    },

    /** Erased boards and notes, newest first. */
    get records() {
      return [...self.unsortedRecords].sort(compareByErasure);
    },
  }))
  .actions(self => {
    function mergeTombstones(tombstones) {
      self.root.records.mergeChanges({
        boards: tombstones.filter(tombstone => !tombstone.boardId),
        notes: tombstones.filter(tombstone => tombstone.boardId),
      });
    }

    function isExpired(timestamp) {
      return timestamp <= self.services.clock.now() - RETENTION_DAYS * DAY_MS;
    }

    function getExpiredRecords() {
      return self.unsortedRecords.filter(({erasedAt}) =>
        isExpired(Date.parse(erasedAt)),
      );
    }

    /** Omits a board whose notes a device has edited within the retention period. */
    function getExpiredBoards() {
      return getExpiredRecords().filter(
        ({id, boardId}) =>
          !boardId &&
          self.root.records.notes
            .getBoardNotes(id)
            .flatMap(note => Object.values(note.versions))
            .every(version => isExpired(getTimestamp(version))),
      );
    }

    /** Syncs first: a device that has not learned of the erasure may still use the board. */
    async function purgeExpiredBoards() {
      const {cloud} = self.root;
      await cloud.syncFiles();
      if (isAlive(self) && !cloud.isUnreachable) {
        mergeTombstones(
          getExpiredBoards().map(board => createTombstone(board)),
        );
      }
    }

    return {
      /** Reopens note and returns the board that it is on afterwards. */
      restoreNote(note) {
        const board = self.root.boards.getLiveBoard(note.boardId);
        if (board) {
          board.editNotes([[note, {erasedAt: null, crossedAt: null}]]);
          return board;
        }
        const privateBoard = self.root.boards.ensurePrivateBoard();
        privateBoard.addNotes([{text: note.text, colorId: note.colorId}]);
        self.purgeRecord(note);
        return privateBoard;
      },

      restoreBoard({id}) {
        self.root.records.boardsById.get(id)?.editBoard({erasedAt: null});
      },

      /** Does nothing if another device has restored or purged the record meanwhile. */
      purgeRecord({id, boardId}) {
        const record = self.root.records.getEntry({id, boardId});
        if (!record?.erasedAt) {
          return;
        }
        const version = getNextVersion(
          record.versions.erasedAt,
          self.root.getWriter(),
        );
        mergeTombstones([createTombstone(record, version)]);
      },

      purgeExpiredRecords() {
        const records = getExpiredRecords();
        const notes = records.filter(record => record.boardId);
        mergeTombstones(notes.map(note => createTombstone(note)));
        if (records.length > notes.length) {
          purgeExpiredBoards();
        }
      },
    };
  });
