import {flow} from 'mobx-state-tree';
import {v4 as createId} from 'uuid';
import {createBoardRecord} from '../records/defaults';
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
    function setProvisionalBoardId(boardId) {
      self.provisionalBoardId = boardId;
      self.root.database.setValue(PROVISIONAL_KEY, boardId);
    }

    function ensureLiveBoard() {
      if (self.liveBoards.length === 0) {
        setProvisionalBoardId(self.createBoard(DEFAULT_BOARD_NAME).id);
      }
    }

    function settleProvisionalBoard({boards, notes}, source) {
      const boardId = self.provisionalBoardId;
      const isChanged =
        boards.some(board => board.id === boardId) ||
        notes.some(note => note.boardId === boardId);
      if (isChanged) {
        setProvisionalBoardId(null);
      } else if (source === 'cloud' && boards.some(isLive)) {
        self.root.records.discardBoard(boardId);
        setProvisionalBoardId(null);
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
        if (self.provisionalBoardId) {
          settleProvisionalBoard(changes, source);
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
