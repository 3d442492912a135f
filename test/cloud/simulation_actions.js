import {ApiError} from '../../src/api/errors';
import {RETENTION_DAYS} from '../../src/stores/Erased';
import {DAY_MS} from '../../src/utils/time';
import {joinWithCode} from '../sharing/devices';
import {stopStore} from '../stores';
import {restartDevice, startDevice, syncDevices} from './devices';

/** Sharing is refused offline, and after another device has ended it or erased the board. */
function ignoreApiError(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/** Each takes the simulation, and a device with one of its boards and notes. */
export const ACTIONS = {
  addNote: (simulation, {board}) => simulation.addNote(board),
  editNote: (_, {board, note, text}) =>
    note && board.editNotes([[note, {text}]]),
  toggleNote: (_, {board, note}) => note && board.toggleNote(note.id),
  moveNote: (_, {board, note}) => board.moveNote(board.notes.indexOf(note), 0),
  createBoard: (_, {store, text}) => store.boards.createBoard(text),
  renameBoard: (_, {board, text}) => board.editBoard({name: text}),
  syncFiles: (_, {store}) => store.cloud.syncFiles(),
  syncAllDevices: ({stores}) => syncDevices(...stores),
  deleteCloudFiles: ({account}) => account.deleteFiles(),

  eraseNote({erasedIds}, {board, note}) {
    if (note) {
      erasedIds.add(note.id);
      board.eraseNotes([note]);
    }
  },

  wipeBoard({erasedIds}, {store, board}) {
    board.crossedNotes.forEach(note => erasedIds.add(note.id));
    store.eraser.wipeBoard(board);
  },

  eraseBoard({erasedIds}, {store, board}) {
    if (!board.isShared) {
      erasedIds.add(board.id);
      store.boards.eraseBoard(board);
    }
  },

  restoreRecord({purgedIds}, {store, erasedRecord}) {
    if (erasedRecord?.boardId) {
      // On another board, a copy replaces the note.
      if (store.erased.restoreNote(erasedRecord).id !== erasedRecord.boardId) {
        purgedIds.add(erasedRecord.id);
      }
    } else if (erasedRecord) {
      store.erased.restoreBoard(erasedRecord);
    }
  },

  purgeRecord({purgedIds}, {store, erasedRecord}) {
    if (erasedRecord) {
      purgedIds.add(erasedRecord.id);
      store.erased.purgeRecord(erasedRecord);
    }
  },

  expireErasedRecords({purgedIds, stores}, {store}) {
    stores
      .flatMap(({erased}) => erased.records)
      .forEach(record => purgedIds.add(record.id));
    jest.setSystemTime(Date.now() + (RETENTION_DAYS + 1) * DAY_MS);
    store.erased.purgeExpiredRecords();
  },

  shareBoard: (_, {store, board}) =>
    store.sharing.invites.createInvite(board.id).catch(ignoreApiError),
  joinBoard: async ({createInvite}, {store}) =>
    joinWithCode(store, (await createInvite()).code).catch(ignoreApiError),
  endMembership: (_, {store, board}) =>
    store.sharing.members.endMembership(board.id).catch(ignoreApiError),

  toggleNetwork(_, {store}) {
    store.services.network.setOnline(!store.device.isOnline);
  },

  skewClock(_, {store, clockOffsetMs}) {
    store.services.clock.offsetMs = clockOffsetMs;
  },

  async restartApp({stores}, {store}) {
    stores[stores.indexOf(store)] = await restartDevice(store);
  },

  /** Leaves a file that is never updated again. */
  async reinstallApp(simulation, {store}) {
    const {account, stores} = simulation;
    await simulation.waitUntilIdle();
    const {server} = await stopStore(store);
    stores[stores.indexOf(store)] = await startDevice(account, {server});
  },
};
