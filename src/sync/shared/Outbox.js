import {isLive, isTombstone} from '../../records/merge';
import {OperationQueue} from './OperationQueue';
import {createBoardOperation, createNoteOperation} from './server_records';
import {StoredSet} from './StoredSet';

const MAX_BATCH_SIZE = 200;

const getId = entry => entry.id;
const isErased = entry => !isLive(entry) && !isTombstone(entry);

/** What one shared board has to send, must never send, and could not send. */
export class Outbox {
  constructor(database, keyPrefix) {
    this.queue = new OperationQueue(database, `${keyPrefix}:queue`);
    /** Erased notes that the server has not been seen to hold. */
    this.privateNotes = new StoredSet(database, `${keyPrefix}:privateNotes`);
    this.rejectedNotes = new StoredSet(database, `${keyPrefix}:rejectedNotes`);
  }

  get isEmpty() {
    return this.queue.length === 0;
  }

  loadState() {
    return Promise.all([
      this.queue.loadOperations(),
      this.privateNotes.loadValue(),
      this.rejectedNotes.loadValue(),
    ]);
  }

  deleteState() {
    this.queue.deleteQueue();
    this.privateNotes.removeValue();
    this.rejectedNotes.removeValue();
  }

  markErasedNotesPrivate(entries) {
    this.privateNotes.addIds(entries.filter(isErased).map(getId));
  }

  markNotesShared(notes) {
    this.privateNotes.deleteIds(notes.map(getId));
  }

  queueBoard(board) {
    this.queue.addOperation(createBoardOperation(board));
  }

  /** Skips private notes and their tombstones. Restoring a note shares it. */
  queueNotes(entries) {
    this.markNotesShared(entries.filter(isLive));
    entries
      .filter(entry => !this.privateNotes.hasId(entry.id))
      .forEach(entry => this.queue.addOperation(createNoteOperation(entry)));
    this.privateNotes.deleteIds(entries.filter(isTombstone).map(getId));
  }

  /** Returns the next request's operations, and how many queue items they cover. */
  getBatch() {
    const items = this.queue.getFirst(MAX_BATCH_SIZE);
    return {operations: items.filter(Boolean), itemCount: items.length};
  }

  acknowledgeBatch({operations, itemCount}, rejections) {
    const rejectedIds = new Set(this.rejectedNotes.value);
    operations.forEach(({type, record}, index) => {
      if (type === 'note' && rejections.some(item => item.index === index)) {
        rejectedIds.add(record.id);
      } else {
        rejectedIds.delete(record.id);
      }
    });
    this.rejectedNotes.setValue(Array.from(rejectedIds));
    this.queue.removeFirst(itemCount);
  }
}
