import {createVersion, getTimestamp} from '../records/versions';
import {getLatestActionsByNoteId} from './paging';

/**
 * Returns the new record of each of notes that actions change. The version is
 * the action's timestamp, not the current time, so an old tap loses to a later
 * edit and a repeated action changes nothing.
 */
export function getNotesChangedByActions(notes, actions, installationId) {
  const latestActions = getLatestActionsByNoteId(actions);
  return notes
    .filter(note => isNewerThanNote(latestActions.get(note.id), note))
    .map(note => applyAction(latestActions.get(note.id), note, installationId));
}

function isNewerThanNote(action, note) {
  return action && action.timestamp > getTimestamp(note.versions.crossedAt);
}

function applyAction({isCrossed, timestamp}, note, installationId) {
  return {
    ...note,
    crossedAt: isCrossed ? new Date(timestamp).toISOString() : null,
    versions: {
      ...note.versions,
      crossedAt: createVersion(timestamp, installationId),
    },
  };
}
