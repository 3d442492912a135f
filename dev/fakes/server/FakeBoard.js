import {v4 as createId} from 'uuid';
import {isLive, isTombstone, mergeEntries} from '../../../src/records/merge';
import {isValidNote, isValidTombstone} from '../../../src/records/validation';
import {getTimestamp} from '../../../src/records/versions';
import {
  MAX_BOARD_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../../src/utils/limits';
import {getNameError} from '../../../src/utils/text';
import {DAY_MS} from '../../../src/utils/time';

const PAGE_SIZE = 500;
const MAX_CLOCK_LEAD_MS = 3653 * DAY_MS;

const VALIDATORS_BY_TYPE = {
  board: record => !getNameError(record.name, MAX_BOARD_NAME_LENGTH),
  note: record =>
    isValidNote({...record, boardId: 'ignored', createdBy: 'ignored'}) &&
    !getNameError(record.text, MAX_NOTE_LENGTH),
  tombstone: isValidTombstone,
};

function isValidOperation({type, record}) {
  return (
    VALIDATORS_BY_TYPE[type]?.(record) &&
    Object.values(record.versions ?? [record.purgedVersion]).every(
      version => getTimestamp(version) <= Date.now() + MAX_CLOCK_LEAD_MS,
    )
  );
}

function getEventType(previous, merged) {
  if (previous === undefined) {
    return isLive(merged) ? 'note_added' : null;
  }
  return previous.crossedAt === null && merged.crossedAt
    ? 'note_checked'
    : null;
}

/** One shared board of a FakeServer. */
export class FakeBoard {
  revision = 0;
  /** {entry, revision} by note id, in revision order. */
  rowsById = new Map();
  /** {role, joinedAt, joinedRevision} by member, in joining order. */
  memberships = new Map();
  events = [];

  constructor(id, record, owner) {
    this.id = id;
    this.record = record;
    this.owner = owner;
    this.addMember(owner);
  }

  addMember(member) {
    if (!this.memberships.has(member)) {
      this.memberships.set(member, {
        role: member === this.owner ? 'owner' : 'member',
        joinedAt: new Date().toISOString(),
        joinedRevision: this.revision,
      });
    }
  }

  getMembership(member) {
    const role = this.memberships.get(member)?.role;
    return role ? {sharedBoardId: this.id, role} : null;
  }

  listMembers() {
    return Array.from(
      this.memberships,
      ([{id, displayName}, {role, joinedAt}]) => ({
        id,
        displayName,
        role,
        joinedAt,
      }),
    );
  }

  /** Applies the valid operations in order and returns the rejections. */
  applyOperations(operations, actor) {
    const rejections = [];
    operations.forEach((operation, index) => {
      if (!isValidOperation(operation)) {
        rejections.push({index, code: 'invalid_operation'});
      } else if (operation.type === 'board') {
        this.mergeBoard(operation.record);
      } else {
        this.mergeNote(operation.record, actor);
      }
    });
    return rejections;
  }

  mergeBoard(record) {
    const merged = mergeEntries(this.record, record);
    if (merged !== this.record) {
      this.record = merged;
      this.revision += 1;
    }
  }

  mergeNote(record, actor) {
    const previous = this.rowsById.get(record.id)?.entry;
    const entry = mergeEntries(
      previous,
      isTombstone(record) ? record : {...record, createdBy: actor.id},
    );
    if (entry === previous) {
      return;
    }
    this.revision += 1;
    const {revision} = this;
    this.rowsById.delete(entry.id);
    this.rowsById.set(entry.id, {entry, revision});
    const type = getEventType(previous, entry);
    if (type) {
      const at = new Date().toISOString();
      this.events.push({
        id: createId(),
        type,
        noteId: entry.id,
        at,
        actor,
        revision,
      });
    }
  }

  /** Returns the events in (since, until] that member is to be notified of. */
  listEvents(member, since, until = this.revision) {
    const start = Math.max(since, this.memberships.get(member).joinedRevision);
    return this.events
      .filter(({revision}) => revision > start && revision <= until)
      .filter(({actor}) => actor !== member)
      .filter(({type}) =>
        type === 'note_added' ? member.notifyAdded : member.notifyChecked,
      )
      .filter(({noteId}) => !isTombstone(this.rowsById.get(noteId).entry))
      .map(({id, type, noteId, at, actor}) => ({
        id,
        sharedBoardId: this.id,
        type,
        noteId,
        noteText: this.rowsById.get(noteId).entry.text,
        actorId: actor.id,
        actorName: actor.displayName,
        at,
      }));
  }

  getChanges(member, since) {
    const rows = Array.from(this.rowsById.values()).filter(
      row => row.revision > since,
    );
    const hasMore = rows.length > PAGE_SIZE;
    const revision = hasMore ? rows[PAGE_SIZE - 1].revision : this.revision;
    const entries = rows.slice(0, PAGE_SIZE).map(row => row.entry);
    return {
      revision,
      hasMore,
      board: this.record,
      members: this.listMembers(),
      notes: entries.filter(entry => !isTombstone(entry)),
      tombstones: entries.filter(isTombstone),
      events: this.listEvents(member, since, revision),
    };
  }
}
