import {DEFAULT_COLOR_ID, getLookItem} from '../theme/catalog';
import {getLimitError} from '../utils/note_input';
import {parseNoteLines} from '../utils/pasted_list';
import {normalizeText} from '../utils/text';
import {Base} from './models/Base';

/** The note editor's draft. */
export const Editor = Base.named('Editor')
  .volatile(() => ({
    isOpen: false,
    /** The note as it was when the editor opened; null for a new note. */
    originalNote: null,
    boardId: null,
    text: '',
    unlockedColorId: DEFAULT_COLOR_ID,
    /** A locked color that takes effect once Plus is bought. */
    lockedColorId: null,
    newNoteDraft: {text: '', colorId: DEFAULT_COLOR_ID},
    isBlankRefused: false,
    /** The board whose list has yet to scroll to its new notes. */
    scrollBoardId: null,
  }))
  .views(self => ({
    get board() {
      const {boards} = self.root;
      return boards.getLiveBoard(self.boardId) ?? boards.currentBoard;
    },

    /** The edited note as it is now; undefined if it is new or was purged. */
    get storedNote() {
      const {id, boardId} = self.originalNote ?? {};
      return self.root.boards.getLiveBoard(boardId)?.getNote(id);
    },

    get isEditInPlace() {
      return self.storedNote?.boardId === self.board.id;
    },

    get colorId() {
      return (
        (self.root.plus.isOwned && self.lockedColorId) || self.unlockedColorId
      );
    },

    /** One {text, isCrossed} for each note that saving writes. */
    get lines() {
      return parseNoteLines(
        self.originalNote ? normalizeText(self.text) : self.text,
      );
    },

    get limitError() {
      return getLimitError(
        self.lines,
        self.isEditInPlace ? 0 : self.board.notes.length,
      );
    },

    get error() {
      return self.isBlankRefused ? 'Write something first.' : self.limitError;
    },

    get hasUnsavedText() {
      return self.originalNote !== null && self.text !== self.originalNote.text;
    },

    isColorLocked(colorId) {
      return (
        getLookItem('color', colorId).isPlus &&
        !self.root.plus.isOwned &&
        colorId !== self.originalNote?.colorId
      );
    },
  }))
  .actions(self => {
    function setDraft(originalNote, {text, colorId}) {
      self.originalNote = originalNote;
      self.text = text;
      self.unlockedColorId = self.isColorLocked(colorId)
        ? DEFAULT_COLOR_ID
        : colorId;
      self.lockedColorId = null;
      self.isBlankRefused = false;
    }

    /** Omits untouched fields, so that a concurrent edit of them holds. */
    function getChangedFields() {
      const fields = {text: self.lines[0].text, colorId: self.colorId};
      return Object.fromEntries(
        Object.entries(fields).filter(
          ([field, value]) => value !== self.originalNote[field],
        ),
      );
    }

    function eraseStoredNote() {
      const note = self.storedNote;
      if (note) {
        self.root.boards.getLiveBoard(note.boardId).eraseNotes([note]);
      }
    }

    function saveExistingNote() {
      const fields = getChangedFields();
      if (self.isEditInPlace) {
        self.board.editNotes([[self.storedNote, {...fields, erasedAt: null}]]);
      } else {
        const note = {...(self.storedNote ?? self.originalNote), ...fields};
        eraseStoredNote();
        [self.originalNote] = self.board.addNotes([
          {...note, isCrossed: note.crossedAt !== null},
        ]);
      }
      setDraft(self.storedNote, self.storedNote);
    }

    function saveNewNotes() {
      self.board.addNotes(
        self.lines.map(line => ({...line, colorId: self.colorId})),
      );
      self.scrollBoardId = self.board.id;
      self.root.boards.selectBoard(self.board.id);
      self.text = '';
    }

    return {
      openNewNote() {
        if (!self.isOpen) {
          setDraft(null, self.newNoteDraft);
        }
        if (!self.originalNote) {
          self.boardId = self.root.boards.currentBoard.id;
        }
        self.isOpen = true;
      },

      openNote(note) {
        setDraft(note, note);
        self.boardId = note.boardId;
        self.isOpen = true;
      },

      setText(text) {
        self.text = text;
        self.isBlankRefused = false;
      },

      selectBoard(boardId) {
        self.boardId = boardId;
      },

      selectColor(colorId) {
        if (self.isColorLocked(colorId)) {
          self.lockedColorId = colorId;
        } else {
          self.lockedColorId = null;
          self.unlockedColorId = colorId;
        }
      },

      /** Returns whether the draft was valid and is now saved. */
      saveDraft() {
        self.isBlankRefused = self.lines.length === 0;
        if (self.error) {
          return false;
        }
        if (self.originalNote) {
          saveExistingNote();
        } else {
          saveNewNotes();
        }
        return true;
      },

      eraseNote() {
        eraseStoredNote();
        self.text = self.originalNote.text;
      },

      clearScrollRequest() {
        self.scrollBoardId = null;
      },

      closeEditor() {
        if (!self.originalNote) {
          self.newNoteDraft = {text: self.text, colorId: self.colorId};
        }
        self.isOpen = false;
      },
    };
  });
