import {FakeCloudAccount} from '../../dev/fakes/FakeCloudAccount';
import {FakeStorage} from '../../dev/fakes/FakeStorage';
import {getFileName} from '../../src/sync/cloud/file_format';
import {addNotes, getNoteTexts, restartStore, startStore} from '../stores';

export const CREDENTIAL = {memberId: 'member-1', token: 'token-1'};

/** Lets every sync that is in flight finish, without advancing the clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Returns the store of a device on cloudAccount, after its launch sync. */
export async function startDevice(cloudAccount, serviceOverrides) {
  const store = await startStore({cloudAccount, ...serviceOverrides});
  await flushPromises();
  return store;
}

export async function restartDevice(store) {
  await flushPromises();
  const restartedStore = await restartStore(store);
  await flushPromises();
  return restartedStore;
}

/** Returns a new account and a phone that has uploaded the note "Milk" to it. */
export async function startPhone() {
  const account = new FakeCloudAccount();
  const phone = await startDevice(account);
  addNote(phone, 'Milk');
  await phone.cloud.syncFiles();
  return {account, phone};
}

/** Like startPhone, with a tablet on the same account. Both are idle. */
export async function startPhoneAndTablet(tabletOverrides) {
  const {account, phone} = await startPhone();
  const tablet = await startDevice(account, tabletOverrides);
  await syncDevices(phone, tablet);
  return {account, phone, tablet};
}

/** Syncs stores in turn, twice, so that each has the changes of all. */
export async function syncDevices(...stores) {
  for (const store of [...stores, ...stores]) {
    await store.cloud.syncFiles();
  }
}

/** Returns a copy of store's storage, as a phone's backup holds it. */
export async function createBackup(store) {
  await store.database.flushWrites();
  return new FakeStorage(new Map(store.services.storage.values));
}

export function addNote(store, text) {
  addNotes(store.boards.currentBoard, {openNotes: [text]});
}

export function editFirstNote(store, fields) {
  const board = store.boards.currentBoard;
  board.editNotes([[board.notes[0], fields]]);
}

/** Returns the texts of the live notes of all live boards. */
export function getAllTexts(store) {
  return store.boards.liveBoards.flatMap(getNoteTexts);
}

export function readDeviceFile(account, store) {
  return account.readFile(getFileName(store.installationId));
}

export function writeDeviceFile(account, store, contents) {
  return account.writeFile(getFileName(store.installationId), contents);
}

/** Returns a list that receives the method name of each later request to account. */
export function recordRequests(account) {
  const requests = [];
  for (const methodName of ['listFiles', 'readFile', 'writeFile']) {
    const method = account[methodName].bind(account);
    account[methodName] = (...parameters) => {
      requests.push(methodName);
      return method(...parameters);
    };
  }
  return requests;
}
