import {DEFAULT_THEME_ID, getThemeLookIds} from '../theme/catalog';
import {createRecord} from './edits';

/** Writes the lowest version, which any edit on any device supersedes. */
const INITIAL_WRITER = {now: 0, installationId: '00000000'};

export const DEFAULT_SETTINGS = createRecord(
  {id: 'settings'},
  {displayName: '', notifyAdded: true, notifyChecked: true},
  INITIAL_WRITER,
);

export function createBoardRecord({id, name, position}, writer) {
  const fields = {
    name,
    position,
    ...getThemeLookIds(DEFAULT_THEME_ID),
    erasedAt: null,
    membership: null,
  };
  return createRecord({id}, fields, writer);
}

/** Returns a board that keeps the notes of an unreadable board record visible. */
export function createRecoveredBoard(id) {
  return createBoardRecord(
    {id, name: 'Recovered board', position: 0},
    INITIAL_WRITER,
  );
}
