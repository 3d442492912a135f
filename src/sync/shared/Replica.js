import {isLive, mergeEntries} from '../../records/merge';
import {isValidBoard} from '../../records/validation';
import {Outbox} from './Outbox';
import {
  getPageEntries,
  hasNewerSharedField,
  replaceSharedFields,
} from './server_records';
import {StoredValue} from './StoredValue';

const INITIAL_PROGRESS = {
  epoch: null,
  cursor: 0,
  hasQueuedBoard: false,
  hasDownloadedBoard: false,
};

/**
 * This device's copy of one shared board: how far it has read, and what it has
 * to send. It makes no request. Each change is synchronous, so its records,
 * cursor and operations share one transaction.
 */
export class Replica {
  constructor({database, records}, board) {
    this.records = records;
    this.board = board;
    this.previousRecord = board.record;

    const prefix = `shared:${board.membership.sharedBoardId}:${board.id}`;
    this.outbox = new Outbox(database, prefix);
    this.members = new StoredValue(database, `${prefix}:members`, []);
    this.progress = new StoredValue(
      database,
      `${prefix}:progress`,
      INITIAL_PROGRESS,
    );
  }

  get cursor() {
    return this.progress.value.cursor;
  }

  get hasQueuedBoard() {
    return this.progress.value.hasQueuedBoard;
  }

  /** Prepares a board that has just got its sharedBoardId. */
  createState() {
    this.outbox.markErasedNotesPrivate(
      this.records.notes.getBoardNotes(this.board.id),
    );
  }

  loadState() {
    return Promise.all([
      this.outbox.loadState(),
      this.members.loadValue(),
      this.progress.loadValue(),
    ]);
  }

  deleteState() {
    this.outbox.deleteState();
    this.members.removeValue();
    this.progress.removeValue();
  }

  /** Queues the board's name, look and live notes. */
  queueWholeBoard() {
    this.outbox.queueBoard(this.board.record);
    this.outbox.queueNotes(this.board.notes);
    this.progress.setFields({hasQueuedBoard: true});
  }

  /** Queues this board's part of one merge, whose changed notes are given. */
  queueChanges(changedNotes, source) {
    const {id, record} = this.board;
    const entries = changedNotes.filter(entry => entry.boardId === id);
    if (
      record.versions.membership !== this.previousRecord.versions.membership
    ) {
      // The server board may have been deleted and created again under its id.
      this.resetProgress();
    }
    if (source === 'local') {
      if (hasNewerSharedField(record, this.previousRecord)) {
        this.outbox.queueBoard(record);
      }
      this.outbox.queueNotes(entries);
    } else if (source === 'cloud') {
      this.outbox.markErasedNotesPrivate(entries);
      // Until all cloud files are merged, a live note may be erased in another.
      if (this.hasQueuedBoard) {
        this.outbox.queueNotes(entries.filter(isLive));
      }
    }
    this.previousRecord = record;
  }

  /** Returns whether a socket's page starts exactly at the cursor. */
  isNextPage({epoch, since}) {
    return epoch === this.progress.value.epoch && since === this.cursor;
  }

  /** Returns whether page shows that the server was restored from a backup. */
  isFromNewEpoch(page) {
    const {epoch} = this.progress.value;
    return epoch !== null && epoch !== page.epoch;
  }

  /** Makes the next sync download and upload the whole board. */
  resetProgress() {
    this.progress.setValue(INITIAL_PROGRESS);
  }

  /** Merges a page of changes and returns the events to notify the user of. */
  applyPage(page) {
    const {hasDownloadedBoard} = this.progress.value;
    this.mergeBoard(page.board);
    this.mergeNotes(getPageEntries(page, this.board.id));
    this.members.setValue(page.members);
    this.progress.setFields({
      epoch: page.epoch,
      cursor: Math.max(this.cursor, page.revision),
      hasDownloadedBoard: hasDownloadedBoard || !page.hasMore,
    });
    // The events of a first download are up to a week old.
    return hasDownloadedBoard ? page.events : [];
  }

  mergeBoard(serverBoard) {
    const board = replaceSharedFields(this.board.record, serverBoard);
    if (isValidBoard(board)) {
      this.records.mergeChanges({boards: [board]}, 'server');
    }
  }

  /** Queues each merge result that differs from the server's note. */
  mergeNotes({notes, tombstones}) {
    this.records.mergeChanges({notes: [...notes, ...tombstones]}, 'server');
    this.outbox.markNotesShared(notes);
    this.outbox.queueNotes(
      notes.flatMap(note => {
        const entry = this.records.getEntry(note);
        return mergeEntries(note, entry) === note ? [] : [entry];
      }),
    );
  }
}
