import {POLL_INTERVAL_MS} from '../../src/sync/cloud/schedule';
import {CloudError} from '../../src/sync/cloud/CloudError';
import {DAY_MS, waitMilliseconds} from '../../src/utils/time';
import {
  joinWithCode,
  runSync,
  startOtherDevice,
  startOwner,
  startUser,
} from '../sharing/devices';
import {addNotes, getNoteTexts} from '../stores';

/**
 * Starts Robin's phone and tablet, which both have the private boards
 * "Groceries" and "Chores", and Maya's phone, which is on another account.
 */
export async function startHousehold() {
  const {server, owner: phone} = await startOwner({
    openNotes: ['Milk', 'Rice'],
  });
  addNotes(phone.boards.createBoard('Chores'), {openNotes: ['Vacuum']});
  const tablet = await startOtherDevice(phone);
  const maya = await startUser('Maya', {server});
  return {server, phone, tablet, maya};
}

/** Lets every device that is online finish its retries and its next cloud sync. */
export function waitForSync() {
  return runSync(2 * POLL_INTERVAL_MS);
}

/** Moves every clock forward, without running the timers in between. */
export function skipDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

export function getBoard(store, boardName = 'Groceries') {
  return store.boards.liveBoards.find(({name}) => name === boardName);
}

export function getTexts(store, boardName) {
  return getNoteTexts(getBoard(store, boardName));
}

export function getErasedTexts(store) {
  return store.erased.records.map(record => record.text ?? record.name);
}

function findNote(store, text) {
  return store.boards.liveBoards
    .flatMap(board => board.notes)
    .find(note => note.text === text);
}

export function addNote(store, text, boardName) {
  addNotes(getBoard(store, boardName), {openNotes: [text]});
}

export function toggleNote(store, text) {
  const {id, boardId} = findNote(store, text);
  store.boards.getLiveBoard(boardId).toggleNote(id);
}

export function eraseNote(store, text) {
  const note = findNote(store, text);
  store.boards.getLiveBoard(note.boardId).eraseNotes([note]);
}

export function restoreNote({erased}, text) {
  erased.restoreNote(erased.records.find(record => record.text === text));
}

export function moveNote(store, text, boardName) {
  store.editor.openNote(findNote(store, text));
  store.editor.selectBoard(getBoard(store, boardName).id);
  store.editor.saveDraft();
  store.editor.closeEditor();
}

export function createInvite(store, boardName) {
  return store.sharing.invites.createInvite(getBoard(store, boardName).id);
}

export async function inviteMember(owner, member, boardName) {
  const {code} = await createInvite(owner, boardName);
  await joinWithCode(member, code);
}

export function endMembership(store, boardName) {
  return store.sharing.members.endMembership(getBoard(store, boardName).id);
}

export function setOnline(store, isOnline) {
  store.services.network.setOnline(isOnline);
}

/** Delays each of store's server requests and cloud listings by latencyMs. */
export function addLatency({services}, latencyMs) {
  const {cloudAccount, cloudStorage, connection} = services;
  const delayCall = call => waitMilliseconds(latencyMs).then(call);
  connection.interceptRequest = delayCall;
  cloudStorage.listFiles = () => delayCall(() => cloudAccount.listFiles());
}

/** Fails store's cloud syncs until the returned function is called. */
export function blockCloud(store) {
  const listFiles = jest
    .spyOn(store.services.cloudStorage, 'listFiles')
    .mockRejectedValue(new CloudError('unavailable'));
  return () => listFiles.mockRestore();
}
