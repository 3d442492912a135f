import {getSnapshot, isAlive, types} from 'mobx-state-tree';
import {v4 as createId} from 'uuid';
import {createRecord, editRecord} from '../../records/edits';
import {isLive} from '../../records/merge';
import {
  compareByPosition,
  getEndPosition,
  getMovePositions,
  POSITION_GAP,
} from '../../records/positions';
import {DEFAULT_COLOR_ID, resolveLook} from '../../theme/catalog';
import {Base} from './Base';

export const Board = Base.named('Board')
  .props({
    id: types.identifier,
    name: types.string,
    position: types.integer,
    themeId: types.string,
    frameId: types.string,
    patternId: types.string,
    markerSetId: types.string,
    erasedAt: types.maybeNull(types.string),
    membership: types.frozen(),
    versions: types.frozen(),
  })
  .views(self => ({
    get record() {
      return getSnapshot(self);
    },

    get isShared() {
      return self.membership !== null;
    },

    get look() {
      return resolveLook(self);
    },

    /** The live notes, in board order. */
    get notes() {
      // MobX recomputes this for a dropped board before its page unmounts.
      if (!isAlive(self)) {
        return [];
      }
      return self.root.records.notes
        .getBoardNotes(self.id)
        .filter(isLive)
        .sort(compareByPosition);
    },

    get crossedNotes() {
      return self.notes.filter(note => note.crossedAt !== null);
    },

    /** The open-note count, in the user's words. */
    get summary() {
      const openCount = self.notes.length - self.crossedNotes.length;
      if (openCount > 0) {
        return `${openCount} to do`;
      }
      return self.notes.length > 0 ? 'All done' : 'Nothing to do';
    },

    getNote(noteId) {
      return self.root.records.notes.getNote(self.id, noteId);
    },
  }))
  .actions(self => ({
    editBoard(fields) {
      const board = editRecord(self.record, fields, self.root.getWriter());
      self.root.records.mergeChanges({boards: [board]});
    },

    /** Appends one note for each {text, colorId, isCrossed} and returns them. */
    addNotes(drafts) {
      const writer = self.root.getWriter();
      const firstPosition = getEndPosition(self.notes);
      const notes = drafts.map(
        ({text, colorId = DEFAULT_COLOR_ID, isCrossed}, index) =>
          createRecord(
            {id: createId(), boardId: self.id, createdBy: 'me'},
            {
              text,
              colorId,
              position: firstPosition + index * POSITION_GAP,
              crossedAt: isCrossed ? self.root.getDatetime() : null,
              erasedAt: null,
            },
            writer,
          ),
      );
      self.root.records.mergeChanges({notes});
      return notes;
    },

    /** Applies each [note, fields] pair, all in one write. */
    editNotes(edits) {
      const writer = self.root.getWriter();
      const notes = edits.map(([note, fields]) =>
        editRecord(note, fields, writer),
      );
      self.root.records.mergeChanges({notes});
    },

    toggleNote(noteId) {
      const note = self.getNote(noteId);
      // Sync can purge the note between a row's render and its tap.
      if (note) {
        const crossedAt = note.crossedAt ? null : self.root.getDatetime();
        self.editNotes([[note, {crossedAt}]]);
      }
    },

    moveNote(fromIndex, toIndex) {
      const moves = getMovePositions(self.notes, fromIndex, toIndex);
      self.editNotes(moves.map(([note, position]) => [note, {position}]));
    },

    eraseNotes(notes) {
      const erasedAt = self.root.getDatetime();
      self.editNotes(notes.map(note => [note, {erasedAt}]));
    },
  }));
