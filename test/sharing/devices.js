import {FakeCloudAccount} from '../../dev/fakes/FakeCloudAccount';
import {FakeServer} from '../../dev/fakes/server/FakeServer';
import {addNotes, startStore} from '../stores';

/** Runs every pending request and socket message, and the timers of durationMs. */
export async function runSync(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the device of a user who has a display name and allows notifications. */
export async function startUser(displayName, services, start = startStore) {
  const store = await start({
    cloudAccount: new FakeCloudAccount(),
    ...services,
  });
  store.settings.editSettings({displayName});
  await store.notifications.permission.requestPermission();
  return store;
}

/** Starts another device of store's user, and lets it sync. */
export async function startOtherDevice(store) {
  const {cloudAccount, server} = store.services;
  await store.cloud.syncFiles();
  const device = await startStore({cloudAccount, server});
  await device.notifications.permission.requestPermission();
  await runSync();
  return device;
}

/** Joins with code, selects the board and returns it. */
export async function joinWithCode(store, code) {
  const {invites} = store.sharing;
  const boardId = await invites.joinBoard(await invites.fetchInvite(code));
  store.boards.selectBoard(boardId);
  return store.boards.getLiveBoard(boardId);
}

/** Starts Robin's device, with the private board "Groceries". */
export async function startOwner(noteTexts = {}, start = startStore) {
  const server = new FakeServer();
  const owner = await startUser('Robin', {server}, start);
  const ownerBoard = owner.boards.currentBoard;
  ownerBoard.editBoard({name: 'Groceries'});
  const notes = addNotes(ownerBoard, noteTexts);
  return {server, owner, ownerBoard, notes};
}

/** Starts two devices: Robin owns "Groceries", and Maya has joined it. */
export async function startSharedBoard(noteTexts, start = startStore) {
  const context = await startOwner(noteTexts, start);
  const {server, owner, ownerBoard} = context;
  const invite = await owner.sharing.invites.createInvite(ownerBoard.id);
  const member = await startUser('Maya', {server}, start);
  const memberBoard = await joinWithCode(member, invite.code);
  await runSync();
  return {...context, invite, member, memberBoard};
}

export function getNotificationBodies(store) {
  return store.services.notifier.notifications.map(({body}) => body);
}

/** Returns the requests to server whose path ends with pathSuffix. */
export function getRequests(server, pathSuffix) {
  return server.requests.filter(({path}) => path.endsWith(pathSuffix));
}

/** Returns the texts of the notes that the server has recorded as crossed, in order. */
export function getCheckedEventTexts(server) {
  const [board] = server.boardsById.values();
  return board.events
    .filter(({type}) => type === 'note_checked')
    .map(({noteId}) => board.rowsById.get(noteId).entry.text);
}
