import {flow} from 'mobx-state-tree';
import {v4 as createId} from 'uuid';
import {createBoardRecord} from '../records/defaults';
import {editRecord} from '../records/edits';
import {isLive} from '../records/merge';
import {
  compareByPosition,
  getEndPosition,
  getMovePositions,
} from '../records/positions';
import {MAX_BOARD_COUNT} from '../utils/limits';
import {normalizeText} from '../utils/text';
import {Base} from './models/Base';

const DEFAULT_BOARD_NAME = 'My board';
const LAST_USED_KEY = 'lastUsedBoardId';
const PROVISIONAL_KEY = 'provisionalBoardId';

/** The ordered list of live boards, which is never empty once loaded. */
export const Boards = Base.named('Boards')
  .volatile(() => ({
    lastUsedBoardId: null,
    /** The automatic board, until it is first changed. It is never uploaded. */
    provisionalBoardId: null,
  }))
  .views(self => ({
    get liveBoards() {
      return Array.from(self.root.records.boardsById.values())
        .filter(isLive)
        .sort(compareByPosition);
    },

    get currentBoard() {
      return self.getLiveBoard(self.lastUsedBoardId) ?? self.liveBoards[0];
    },

    get currentIndex() {
      return self.liveBoards.indexOf(self.currentBoard);
    },

    get canCreateBoard() {
      return self.liveBoards.length < MAX_BOARD_COUNT;
    },

    get canEraseBoard() {
      return self.liveBoards.length > 1;
    },

    getLiveBoard(boardId) {
      return self.liveBoards.find(board => board.id === boardId);
    },
  }))
  .actions(self => {
    function ensureLiveBoard() {
      if (self.liveBoards.length === 0) {
        self.provisionalBoardId = self.createBoard(DEFAULT_BOARD_NAME).id;
        self.root.database.setValue(PROVISIONAL_KEY, self.provisionalBoardId);
      }
    }

    /**
     * Only a device that had not learned of the share can have erased a shared
     * board. The version is not the clock's, so a later erasure beats it.
     */
    function restoreErasedSharedBoards(entries) {
      const writer = {now: 0, installationId: self.root.installationId};
      self.root.records.mergeChanges({
        boards: entries
          .filter(entry => entry.membership && !isLive(entry))
          .map(board => editRecord(board, {erasedAt: null}, writer)),
      });
    }

    function keepOrDiscardProvisionalBoard({boards, notes}, source) {
      const boardId = self.provisionalBoardId;
      const isChanged =
        boards.some(board => board.id === boardId) ||
        notes.some(note => note.boardId === boardId);
      if (isChanged) {
        self.provisionalBoardId = null;
        self.root.database.setValue(PROVISIONAL_KEY, null);
      } else if (
        source === 'cloud' &&
        boards.some(({id}) => self.getLiveBoard(id))
      ) {
        self.provisionalBoardId = null;
        // The two removals share a transaction, so a crash cannot separate them.
        self.root.database.removeValue(PROVISIONAL_KEY);
        self.root.records.discardBoard(boardId);
      }
    }

    return {
      loadState: flow(function* () {
        [self.lastUsedBoardId, self.provisionalBoardId] =
          yield self.root.database.readValues([LAST_USED_KEY, PROVISIONAL_KEY]);
        ensureLiveBoard();
        self.root.records.addChangeListener(self.handleChanges);
      }),

      handleChanges(changes, source) {
        restoreErasedSharedBoards(changes.boards);
        if (self.provisionalBoardId) {
          keepOrDiscardProvisionalBoard(changes, source);
        }
        ensureLiveBoard();
      },

      selectBoard(boardId) {
        if (boardId !== self.lastUsedBoardId && self.getLiveBoard(boardId)) {
          self.lastUsedBoardId = boardId;
          self.root.database.setValue(LAST_USED_KEY, boardId);
        }
      },

      createBoard(name) {
        const board = createBoardRecord(
          {
            id: createId(),
            name: normalizeText(name),
            position: getEndPosition(self.liveBoards),
          },
          self.root.getWriter(),
        );
        self.root.records.mergeChanges({boards: [board]});
        return self.getLiveBoard(board.id);
      },

      /** Returns the first private board, creating one if there is none. */
      ensurePrivateBoard() {
        return (
          self.liveBoards.find(board => !board.isShared) ??
          self.createBoard(DEFAULT_BOARD_NAME)
        );
      },

      moveBoard(fromIndex, toIndex) {
        // Without a stored selection, the current board is whichever is first.
        self.selectBoard(self.currentBoard.id);
        getMovePositions(self.liveBoards, fromIndex, toIndex).forEach(
          ([board, position]) => board.editBoard({position}),
        );
      },

      eraseBoard(board) {
        if (self.canEraseBoard) {
          board.editBoard({erasedAt: self.root.getDatetime()});
        }
      },
    };
  });
