import {DAY_MS} from '../../src/utils/time';
import {
  addNotes,
  getCrossedTexts,
  getNoteTexts,
  restartStore,
  startStore,
} from '../../test/stores';

const MEMBERSHIP = {sharedBoardId: 'shared', memberId: 'member', role: 'owner'};

/** Returns a store whose second board has an open, a crossed and an erased note. */
async function startWithErasedNote() {
  const store = await startStore();
  const board = store.boards.createBoard('Groceries');
  const notes = addNotes(board, {
    openNotes: ['Rice'],
    crossedNotes: ['Basil', 'Tea'],
  });
  board.eraseNotes([notes[1]]);
  return {store, board, note: board.getNote(notes[1].id)};
}

function getErasedNames(store) {
  return store.erased.records.map(record => record.text ?? record.name);
}

it('lists notes and boards, newest first', async () => {
  const {store, board} = await startWithErasedNote();

  jest.advanceTimersByTime(1000);
  store.boards.eraseBoard(board);

  expect(getErasedNames(store)).toEqual(['Groceries', 'Basil']);
});

it('restores a note open, at its old position', async () => {
  const {store, board, note} = await startWithErasedNote();

  store.erased.restoreNote(note);

  expect(getNoteTexts(board)).toEqual(['Rice', 'Basil', 'Tea']);
  expect(getCrossedTexts(board)).toEqual(['Tea']);
});

it('restores a board without the notes that were wiped earlier', async () => {
  const {store, board} = await startWithErasedNote();
  store.boards.eraseBoard(board);

  store.erased.restoreBoard(board.record);

  expect(getNoteTexts(store.boards.liveBoards[1])).toEqual(['Rice', 'Tea']);
});

it('moves a restored note of an erased board to the first board', async () => {
  const {store, board, note} = await startWithErasedNote();
  store.boards.eraseBoard(board);

  store.erased.restoreNote(note);

  expect(getNoteTexts(store.boards.liveBoards[0])).toEqual(['Basil']);
  expect(getErasedNames(store)).toEqual(['Groceries']);
});

it('never moves a restored note to a shared board', async () => {
  const {store, board, note} = await startWithErasedNote();
  store.boards.liveBoards[0].editBoard({
    name: 'Family',
    membership: MEMBERSHIP,
  });
  store.boards.eraseBoard(board);

  const targetBoard = store.erased.restoreNote(note);

  expect(targetBoard).toMatchObject({name: 'My board', membership: null});
});

it('removes the text of a deleted note from storage', async () => {
  const {store, note} = await startWithErasedNote();

  store.erased.purgeRecord(note);
  await store.database.flushWrites();

  expect([...store.services.storage.values.values()].join()).not.toContain(
    'Basil',
  );
});

it('does not revive a deleted note when an old copy is merged', async () => {
  const {store, note} = await startWithErasedNote();
  store.erased.purgeRecord(note);
  const restartedStore = await restartStore(store);

  restartedStore.records.mergeChanges({notes: [note]}, 'cloud');

  expect(getErasedNames(restartedStore)).toEqual([]);
});

it('keeps only the erased notes of a deleted board', async () => {
  const {store, board, note} = await startWithErasedNote();
  store.boards.eraseBoard(board);

  store.erased.purgeRecord(board.record);

  expect(store.records.notes.getAllNotes()).toEqual([note]);
});

it.each([
  [29, ['Basil']],
  [30, []],
])('after %i days lists %j at launch', async (dayCount, expected) => {
  const {store} = await startWithErasedNote();

  store.services.clock.offsetMs = dayCount * DAY_MS;

  expect(getErasedNames(await restartStore(store))).toEqual(expected);
});

it('purges expired items on returning to the foreground', async () => {
  const {store} = await startWithErasedNote();
  const {appState, clock} = store.services;

  appState.setForeground(false);
  clock.offsetMs = 31 * DAY_MS;
  appState.setForeground(true);

  expect(getErasedNames(store)).toEqual([]);
});
