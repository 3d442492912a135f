import {
  runSync,
  startOtherDevice,
  startOwner,
} from '../../../test/sharing/devices';
import {addNotes, restartStore} from '../../../test/stores';

let server, owner, ownerBoard, secretNote;

beforeEach(async () => {
  ({server, owner, ownerBoard} = await startOwner({openNotes: ['Rice']}));
  [secretNote] = addNotes(ownerBoard, {openNotes: ['Secret']});
});

function shareBoard() {
  return owner.sharing.invites.createInvite(ownerBoard.id);
}

async function readTraffic() {
  await runSync(60000);
  return JSON.stringify(server.requests);
}

it('never contacts the server for a solo user', async () => {
  const createWebSocket = jest.spyOn(owner.services.sockets, 'createWebSocket');

  const store = await restartStore(owner);
  store.settings.editSettings({notifyAdded: false});
  await store.refreshInBackground();

  expect(await readTraffic()).toBe('[]');
  expect(createWebSocket).not.toHaveBeenCalled();
});

it('stops contacting the server once no board is shared', async () => {
  await shareBoard();
  await owner.sharing.members.endMembership(ownerBoard.id);
  await runSync();
  server.requests.length = 0;

  addNotes(ownerBoard, {openNotes: ['Basil']});
  owner.settings.editSettings({displayName: 'Rob'});

  expect(await readTraffic()).toBe('[]');
  expect(server.membersBySocket.size).toBe(0);
});

it('sends nothing of a private board', async () => {
  const diary = owner.boards.createBoard('Diary');
  addNotes(diary, {openNotes: ['Diary note before']});

  await shareBoard();
  addNotes(diary, {openNotes: ['Diary note after']});

  expect(await readTraffic()).not.toMatch(new RegExp(`Diary|${diary.id}`));
});

describe('a note erased before sharing', () => {
  beforeEach(async () => {
    ownerBoard.eraseNotes([secretNote]);
    await shareBoard();
  });

  it('is not uploaded with the live notes', async () => {
    const traffic = await readTraffic();

    expect(traffic).toContain('Rice');
    expect(traffic).not.toContain(secretNote.id);
  });

  it('sends no tombstone when it is purged after a restart', async () => {
    const {erased} = await restartStore(owner);

    erased.purgeRecord(erased.records[0]);

    expect(await readTraffic()).not.toContain(secretNote.id);
  });

  it("sends no tombstone when it is purged on the owner's other device", async () => {
    const {erased} = await startOtherDevice(owner);

    erased.purgeRecord(erased.records[0]);

    expect(await readTraffic()).not.toContain(secretNote.id);
  });

  it('is not uploaded when the epoch changes', async () => {
    await runSync();

    server.epoch += 1;

    expect(await readTraffic()).not.toContain(secretNote.id);
  });

  it('is shared once the owner restores it', async () => {
    owner.erased.restoreNote(owner.erased.records[0]);

    expect(await readTraffic()).toContain('Secret');
  });
});

it('does not upload a note that another device erased before sharing', async () => {
  const tablet = await startOtherDevice(owner);
  tablet.boards.currentBoard.eraseNotes([secretNote]);
  await tablet.cloud.syncFiles();

  await shareBoard();

  expect(await readTraffic()).not.toContain(secretNote.id);
});

it('does not let a stale device upload a note erased before sharing', async () => {
  const tablet = await startOtherDevice(owner);
  tablet.services.network.setOnline(false);
  ownerBoard.eraseNotes([secretNote]);
  await shareBoard();

  tablet.services.network.setOnline(true);

  expect(await readTraffic()).not.toContain(secretNote.id);
  expect(tablet.boards.currentBoard.isShared).toBe(true);
});
