import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {WRITE_RETRY_DELAY_MS} from '../../src/storage/Database';
import {getEntryKey} from '../../src/storage/entry_storage';
import {createRootStore} from '../../src/stores/Root';
import {
  getBoardNames,
  getCrossedTexts,
  getNoteTexts,
  restartStore,
  startStore,
  startStoreWithNotes,
  stopStore,
  trackStore,
} from '../../test/stores';
import formatOneValues from '../../test/vectors/storage_format_1.json';

const NOTE_TEXTS = {openNotes: ['Rice'], crossedNotes: ['Basil', 'Tea']};

/** Starts a second app on a copy of store's storage, as after a kill. */
function startFromCopy(store) {
  return startStore({
    storage: new FakeStorage(new Map(store.services.storage.values)),
  });
}

function failOnce(store, methodName) {
  jest
    .spyOn(store.services.storage, methodName)
    .mockRejectedValueOnce(new Error('Disk full'));
}

it('restores every field of every note after a restart', async () => {
  const {store, notes} = await startStoreWithNotes(NOTE_TEXTS);

  const restartedStore = await restartStore(store);

  expect(restartedStore.boards.currentBoard.notes).toEqual(notes);
});

it('opens data stored in format 1', async () => {
  const entries = Object.entries(formatOneValues).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);

  const store = await startStore({storage: new FakeStorage(new Map(entries))});

  expect(getBoardNames(store)).toEqual(['Groceries']);
  expect(getCrossedTexts(store.boards.currentBoard)).toEqual(['Oat milk']);
  expect(store.records.tombstonesByKey.size).toBe(1);
  expect(store.settings.record.displayName).toBe('Robin');
});

it('writes a wipe in one transaction', async () => {
  const {store, board} = await startStoreWithNotes(NOTE_TEXTS);
  const setMany = jest.spyOn(store.services.storage, 'setMany');

  store.eraser.wipeBoard(board);
  await store.database.flushWrites();

  expect(setMany).toHaveBeenCalledTimes(1);
});

describe.each(['{"id": "trunc', 'null', '[]', '{"id": "a", "text": 5}'])(
  'with the corrupt note %s',
  corruptValue => {
    async function startWithCorruptNote() {
      const {store, notes} = await startStoreWithNotes(NOTE_TEXTS);
      const key = getEntryKey(notes[0]);
      store.services.storage.values.set(key, corruptValue);
      return {store: await restartStore(store), key};
    }

    it('loads the other notes', async () => {
      const {store} = await startWithCorruptNote();

      expect(getNoteTexts(store.boards.currentBoard)).toEqual(['Basil', 'Tea']);
    });

    it('leaves the value in storage', async () => {
      const {store, key} = await startWithCorruptNote();

      expect(store.services.storage.values.get(key)).toBe(corruptValue);
    });
  },
);

it('shows the notes of a corrupt board on a recovered board', async () => {
  const {store, board} = await startStoreWithNotes(NOTE_TEXTS);
  store.services.storage.values.set(getEntryKey(board), '{');

  const {currentBoard} = (await restartStore(store)).boards;

  expect(currentBoard.name).toBe('Recovered board');
  expect(getNoteTexts(currentBoard)).toEqual(['Rice', 'Basil', 'Tea']);
});

it('reports a failed write until the retry succeeds', async () => {
  const {store, board, notes} = await startStoreWithNotes(NOTE_TEXTS);
  failOnce(store, 'setMany');

  board.toggleNote(notes[0].id);
  await jest.advanceTimersByTimeAsync(0);
  expect(store.hasWriteFailed).toBe(true);

  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  expect(store.hasWriteFailed).toBe(false);
});

it('stores the latest edit when a failed write is retried', async () => {
  const {store, board} = await startStoreWithNotes({openNotes: ['Rice']});
  failOnce(store, 'setMany');
  board.editNotes([[board.notes[0], {text: 'White rice'}]]);
  await jest.advanceTimersByTimeAsync(0);

  board.editNotes([[board.notes[0], {text: 'Brown rice'}]]);
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

  const {currentBoard} = (await startFromCopy(store)).boards;
  expect(getNoteTexts(currentBoard)).toEqual(['Brown rice']);
});

it('keeps a note deleted when the app is killed before its key is removed', async () => {
  const {store, board, notes} = await startStoreWithNotes(NOTE_TEXTS);
  board.eraseNotes([notes[0]]);
  await store.database.flushWrites();
  failOnce(store, 'removeMany');

  store.erased.purgeRecord(store.erased.records[0]);
  await jest.advanceTimersByTimeAsync(0);

  expect((await startFromCopy(store)).erased.records).toEqual([]);
});

it('leaves data of a newer format untouched', async () => {
  const storage = new FakeStorage(new Map([['formatVersion', '2']]));

  const store = await startStore({storage});

  expect(store.status).toBe('newerFormat');
  expect([...storage.values]).toEqual([['formatVersion', '2']]);
});

it('loads on a second attempt after a failed read', async () => {
  const {store} = await startStoreWithNotes(NOTE_TEXTS);
  failOnce(store, 'getAllKeys');
  const restartedStore = await restartStore(store);
  expect(restartedStore.status).toBe('unreadable');

  await restartedStore.startApp();

  expect(restartedStore.boards.currentBoard.notes).toHaveLength(3);
});

it('reads no tombstone before the first screen is ready', async () => {
  const {store, notes} = await startStoreWithNotes(NOTE_TEXTS);
  store.erased.purgeRecord(notes[0]);
  const services = await stopStore(store);
  const getMany = jest.spyOn(services.storage, 'getMany');

  await trackStore(createRootStore(services)).loadData();

  expect(getMany.mock.calls.flat(2).join()).not.toContain('tombstone:');
});
