import {editRecord} from '../../records/edits';
import {isTombstone} from '../../records/merge';

function isSameValue(left, right) {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

function breakEntryTies(current, incoming, writer) {
  if (!current || isTombstone(current) || isTombstone(incoming)) {
    return incoming;
  }
  return Object.keys(current.versions)
    .filter(
      field =>
        current.versions[field] === incoming.versions[field] &&
        !isSameValue(current[field], incoming[field]),
    )
    .reduce(
      (record, field) => editRecord(record, {[field]: current[field]}, writer),
      incoming,
    );
}

/**
 * Two phones with one installation id can give two values the same version, and
 * then the merge rule keeps each phone's own. Returns contents with each such
 * field set to the local value, one version higher.
 */
export function breakVersionTies(root, contents) {
  const {installationId, records, settings} = root;
  // With now at 0, the new version loses to any later edit.
  const writer = {now: 0, installationId};
  const breakTies = entry =>
    breakEntryTies(records.getEntry(entry), entry, writer);
  return {
    ...contents,
    boards: contents.boards.map(breakTies),
    notes: contents.notes.map(breakTies),
    settings: contents.settings.map(record =>
      breakEntryTies(settings.record, record, writer),
    ),
  };
}
