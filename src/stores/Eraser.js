import {compareByPosition} from '../records/positions';
import {Base} from './models/Base';

export const SWEEP_DURATION_MS = 450;
export const UNDO_DURATION_MS = 5000;

/** Wipes a board's crossed notes and keeps the latest wipe for undo. */
export const Eraser = Base.named('Eraser')
  .volatile(() => ({
    /** {boardId, notes}, while undo is offered. */
    lastWipe: null,
    isSweeping: false,
  }))
  .views(self => ({
    /** The notes of the latest wipe that are still erased. */
    get wipedNotes() {
      return (self.lastWipe?.notes ?? [])
        .map(note => self.root.records.notes.getNote(note.boardId, note.id))
        .filter(note => note?.erasedAt);
    },

    /** Returns board's live notes and, during the sweep, the wiped ones. */
    getVisibleNotes(board) {
      return self.isSweeping && self.lastWipe.boardId === board.id
        ? [...board.notes, ...self.wipedNotes].sort(compareByPosition)
        : board.notes;
    },
  }))
  .actions(self => {
    let timerIds = [];

    return {
      wipeBoard(board) {
        self.dismissUndo();
        self.lastWipe = {boardId: board.id, notes: board.crossedNotes};
        self.isSweeping = true;
        board.eraseNotes(self.lastWipe.notes);
        timerIds = [
          setTimeout(self.finishSweep, SWEEP_DURATION_MS),
          setTimeout(self.dismissUndo, UNDO_DURATION_MS),
        ];
      },

      undoWipe() {
        self.root.records.boardsById
          .get(self.lastWipe?.boardId)
          ?.editNotes(self.wipedNotes.map(note => [note, {erasedAt: null}]));
        self.dismissUndo();
      },

      finishSweep() {
        self.isSweeping = false;
      },

      dismissUndo() {
        timerIds.forEach(timerId => clearTimeout(timerId));
        self.lastWipe = null;
        self.isSweeping = false;
      },

      beforeDestroy() {
        self.dismissUndo();
      },
    };
  });
