import {createTombstone} from '../../src/records/edits';
import {MAX_BOARD_COUNT} from '../../src/utils/limits';
import {
  addNotes,
  getBoardNames,
  restartStore,
  startStore,
} from '../../test/stores';

async function createRemoteBoard(name) {
  const otherStore = await startStore();
  return otherStore.boards.createBoard(name).record;
}

it('creates "My board" once, on the first launch', async () => {
  const store = await restartStore(await startStore());

  expect(getBoardNames(store)).toEqual(['My board']);
});

it('adds a board at the end, with its name normalized', async () => {
  const store = await startStore();

  store.boards.createBoard('  Work\n');

  expect(getBoardNames(store)).toEqual(['My board', 'Work']);
});

it('reorders boards', async () => {
  const store = await startStore();
  store.boards.createBoard('Work');

  store.boards.moveBoard(1, 0);

  expect(getBoardNames(store)).toEqual(['Work', 'My board']);
});

it('stays on the current board when boards are reordered', async () => {
  const store = await startStore();
  store.boards.createBoard('Work');

  store.boards.moveBoard(1, 0);

  expect(store.boards.currentBoard.name).toBe('My board');
});

it('does not erase the last board', async () => {
  const store = await startStore();
  const board = store.boards.currentBoard;

  store.boards.eraseBoard(board);

  expect(store.boards.liveBoards).toEqual([board]);
});

it('opens the last-used board after a restart', async () => {
  const store = await startStore();
  store.boards.selectBoard(store.boards.createBoard('Work').id);

  const restartedStore = await restartStore(store);

  expect(restartedStore.boards.currentBoard.name).toBe('Work');
});

it('allows no new board at the limit', async () => {
  const store = await startStore();

  while (store.boards.canCreateBoard) {
    store.boards.createBoard('Work');
  }

  expect(store.boards.liveBoards).toHaveLength(MAX_BOARD_COUNT);
});

it('creates "My board" when a merge leaves no board', async () => {
  const store = await startStore();
  const board = store.boards.currentBoard;
  board.editBoard({name: 'Home'});

  store.records.mergeChanges(
    {boards: [createTombstone(board.record)]},
    'cloud',
  );

  expect(getBoardNames(store)).toEqual(['My board']);
});

it('discards an untouched "My board" when sync brings another board', async () => {
  const store = await startStore();

  store.records.mergeChanges(
    {boards: [await createRemoteBoard('Work')]},
    'cloud',
  );

  expect(getBoardNames(store)).toEqual(['Work']);
});

it('keeps a "My board" with a note when sync brings another board', async () => {
  const store = await startStore();
  addNotes(store.boards.currentBoard, {openNotes: ['Rice']});

  store.records.mergeChanges(
    {boards: [await createRemoteBoard('Work')]},
    'cloud',
  );

  expect(getBoardNames(store)).toEqual(['My board', 'Work']);
});
