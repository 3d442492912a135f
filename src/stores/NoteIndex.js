import {observable} from 'mobx';

const NO_NOTES = new Map();

/**
 * Note records by board id and note id. Records are plain and immutable; a
 * change replaces its board's map, which is the unit that MobX observes.
 */
export class NoteIndex {
  notesByBoardId = observable.map({}, {deep: false});

  getNote(boardId, noteId) {
    return this.notesByBoardId.get(boardId)?.get(noteId);
  }

  getBoardNotes(boardId) {
    return Array.from((this.notesByBoardId.get(boardId) ?? NO_NOTES).values());
  }

  getAllNotes() {
    return this.getBoardIds().flatMap(boardId => this.getBoardNotes(boardId));
  }

  /** Includes boards that were purged or have not arrived yet. */
  getBoardIds() {
    return Array.from(this.notesByBoardId.keys());
  }

  setNotes(notes) {
    this.updateMaps(notes, (notesById, note) => notesById.set(note.id, note));
  }

  deleteNotes(notes) {
    this.updateMaps(notes, (notesById, note) => notesById.delete(note.id));
  }

  updateMaps(notes, updateMap) {
    const copies = new Map();
    notes.forEach(note => {
      if (!copies.has(note.boardId)) {
        copies.set(
          note.boardId,
          new Map(this.notesByBoardId.get(note.boardId)),
        );
      }
      updateMap(copies.get(note.boardId), note);
    });
    this.notesByBoardId.merge(copies);
  }
}
