import {createTombstone} from '../records/edits';
import {isLive} from '../records/merge';
import {compareByPosition} from '../records/positions';
import {getNextVersion} from '../records/versions';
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
        self.root.records.boardsById.get(id).editBoard({erasedAt: null});
      },

      purgeRecord(record) {
        const version = getNextVersion(
          record.versions.erasedAt,
          self.root.getWriter(),
        );
        mergeTombstones([createTombstone(record, version)]);
      },

      purgeExpiredRecords() {
        const expiry = self.services.clock.now() - RETENTION_DAYS * DAY_MS;
        mergeTombstones(
          self.unsortedRecords
            .filter(record => Date.parse(record.erasedAt) <= expiry)
            .map(record => createTombstone(record)),
        );
      },
    };
  });
