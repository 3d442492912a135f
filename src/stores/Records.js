import {flow, types} from 'mobx-state-tree';
import {createRecoveredBoard} from '../records/defaults';
import {isLive, isTombstone, mergeEntries} from '../records/merge';
import {compareByPosition} from '../records/positions';
import {
  getEntryKey,
  readRecords,
  readTombstones,
  removeEntry,
  saveEntry,
} from '../storage/entry_storage';
import {Base} from './models/Base';
import {Board} from './models/Board';
import {NoteIndex} from './NoteIndex';

/** All boards, notes and tombstones. Every change goes through mergeChanges. */
export const Records = Base.named('Records')
  .props({boardsById: types.map(Board)})
  .volatile(() => ({
    notes: new NoteIndex(),
    tombstonesByKey: new Map(),
    listeners: [],
  }))
  .views(self => ({
    /** Returns the record or tombstone of a board ({id}) or note ({id, boardId}). */
    getEntry(identity) {
      const record = identity.boardId
        ? self.notes.getNote(identity.boardId, identity.id)
        : self.boardsById.get(identity.id)?.record;
      return record ?? self.tombstonesByKey.get(getEntryKey(identity));
    },
  }))
  .actions(self => {
    function isOnPurgedBoard({boardId}) {
      return self.tombstonesByKey.has(getEntryKey({id: boardId}));
    }

    /** Returns the merged form of each entry that changes something. */
    function findChangedEntries(entries) {
      const changedByKey = new Map();
      entries.forEach(entry => {
        const current = self.getEntry(entry);
        const merged = mergeEntries(current, entry);
        if (merged !== current) {
          const key = getEntryKey(entry);
          changedByKey.set(key, mergeEntries(changedByKey.get(key), merged));
        }
      });
      return Array.from(changedByKey.values());
    }

    function persistEntry(entry) {
      saveEntry(self.root.database, entry, self.getEntry(entry));
      if (isTombstone(entry)) {
        self.tombstonesByKey.set(getEntryKey(entry), entry);
      } else {
        self.tombstonesByKey.delete(getEntryKey(entry));
      }
    }

    /** Writes no tombstones, so the notes return if their board does. */
    function discardNotes(notes) {
      notes.forEach(note => removeEntry(self.root.database, note));
      self.notes.deleteNotes(notes);
    }

    function deleteBoard(boardId) {
      // A former member keeps none of the board's notes, not even erased ones.
      if (self.boardsById.get(boardId)?.membership?.role === 'member') {
        discardNotes(self.notes.getBoardNotes(boardId));
      }
      self.boardsById.delete(boardId);
    }

    function mergeBoards(entries) {
      const changed = findChangedEntries(entries);
      for (const entry of changed) {
        persistEntry(entry);
        if (isTombstone(entry)) {
          deleteBoard(entry.id);
        } else {
          self.boardsById.put(entry);
        }
      }
      return changed;
    }

    function mergeNotes(entries) {
      const changed = findChangedEntries(entries).filter(
        entry =>
          !isLive(entry) || !isOnPurgedBoard(entry) || self.getEntry(entry),
      );
      changed.forEach(persistEntry);
      self.notes.setNotes(changed.filter(entry => !isTombstone(entry)));
      self.notes.deleteNotes(changed.filter(isTombstone));
      return changed;
    }

    function discardNotesOfPurgedBoards() {
      const notes = self.notes
        .getBoardIds()
        .filter(boardId => isOnPurgedBoard({boardId}))
        .flatMap(boardId => self.notes.getBoardNotes(boardId).filter(isLive));
      discardNotes(notes);
    }

    return {
      loadRecords: flow(function* () {
        const {boards, notes, unreadableBoardIds} = yield readRecords(
          self.root.database,
        );
        [...boards, ...unreadableBoardIds.map(createRecoveredBoard)].forEach(
          board => self.boardsById.put(board),
        );
        // Sorting once here makes each board's later sorts nearly linear.
        self.notes.setNotes(notes.sort(compareByPosition));
      }),

      /** Must finish before entries from another device are merged. */
      loadTombstones: flow(function* () {
        const tombstones = yield readTombstones(self.root.database);
        tombstones
          .filter(tombstone => !self.getEntry(tombstone))
          .forEach(tombstone =>
            self.tombstonesByKey.set(getEntryKey(tombstone), tombstone),
          );
        // A crash between a write and its removals leaves such notes behind.
        discardNotesOfPurgedBoards();
      }),

      /**
       * Merges valid records and tombstones, and stores those that changed.
       * Listeners run synchronously, so their writes share the transaction.
       *
       * @param {'local' | 'cloud' | 'server'} source
       */
      mergeChanges({boards = [], notes = []}, source = 'local') {
        const changes = {boards: mergeBoards(boards), notes: mergeNotes(notes)};
        if (changes.boards.length > 0 || changes.notes.length > 0) {
          discardNotesOfPurgedBoards();
          self.listeners.forEach(listener => listener(changes, source));
        }
        return changes;
      },

      /** Removes a board that no other device has seen, without a tombstone. */
      discardBoard(boardId) {
        removeEntry(self.root.database, {id: boardId});
        self.boardsById.delete(boardId);
      },

      addChangeListener(listener) {
        self.listeners.push(listener);
      },
    };
  });
