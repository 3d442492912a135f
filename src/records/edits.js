import {createVersion, getNextVersion} from './versions';

/** @typedef {{now: number, installationId: string}} Writer */

/** Returns a new record with the fixed identity and the versioned fields. */
export function createRecord(identity, fields, {now, installationId}) {
  const version = createVersion(now, installationId);
  const versions = Object.fromEntries(
    Object.keys(fields).map(field => [field, version]),
  );
  return {...identity, ...fields, versions};
}

/** Returns a copy of record with a new version for each field that differs. */
export function editRecord(record, fields, writer) {
  const versions = {...record.versions};
  for (const [field, value] of Object.entries(fields)) {
    if (value !== record[field]) {
      versions[field] = getNextVersion(versions[field], writer);
    }
  }
  return {...record, ...fields, versions};
}

/**
 * Returns the tombstone of record. The default purgedVersion loses to a
 * restore on another device. A note's tombstone keeps its boardId, because
 * note ids are scoped to their board.
 */
export function createTombstone(
  {id, boardId, versions},
  purgedVersion = versions.erasedAt,
) {
  return boardId ? {id, boardId, purgedVersion} : {id, purgedVersion};
}
