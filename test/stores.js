import {destroy, isAlive} from 'mobx-state-tree';
import {createRootStore} from '../src/stores/Root';
import {createTestServices} from './services';
import {addTeardown} from './teardown';

/** Destroys store, and with it its timers and listeners, after the test. */
export function trackStore(store) {
  addTeardown(() => isAlive(store) && destroy(store));
  return store;
}

/** Returns the started root store of a device with the given services. */
export async function startStore(serviceOverrides) {
  const store = trackStore(
    createRootStore(createTestServices(serviceOverrides)),
  );
  await store.startApp();
  await store.database.flushWrites();
  return store;
}

/** Ends the app after its pending writes and returns the device's services. */
export async function stopStore(store) {
  const {services} = store;
  await store.database.flushWrites();
  destroy(store);
  return services;
}

export async function restartStore(store) {
  return startStore(await stopStore(store));
}

/** Adds the open notes, then the crossed ones, and returns their records. */
export function addNotes(board, {openNotes = [], crossedNotes = []}) {
  return board.addNotes([
    ...openNotes.map(text => ({text})),
    ...crossedNotes.map(text => ({text, isCrossed: true})),
  ]);
}

/** Returns a started store, its one board and that board's notes. */
export async function startStoreWithNotes(noteTexts, serviceOverrides) {
  const store = await startStore(serviceOverrides);
  const board = store.boards.currentBoard;
  const notes = addNotes(board, noteTexts);
  await store.database.flushWrites();
  return {store, board, notes};
}

export function getNoteTexts(board) {
  return board.notes.map(note => note.text);
}

export function getCrossedTexts(board) {
  return board.crossedNotes.map(note => note.text);
}

export function getBoardNames(store) {
  return store.boards.liveBoards.map(board => board.name);
}

export function createTexts(count) {
  return Array.from({length: count}, (_, index) => `Note ${index + 1}`);
}
