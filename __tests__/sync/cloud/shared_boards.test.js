import {FakeCloudAccount} from '../../../dev/fakes/FakeCloudAccount';
import {
  addNote,
  getAllTexts,
  readDeviceFile,
  recordRequests,
  startDevice,
} from '../../../test/cloud/devices';
import {waitForSync} from '../../../test/household/devices';
import {
  joinWithCode,
  startOwner,
  startSharedBoard,
} from '../../../test/sharing/devices';
import {getBoardNames, stopStore} from '../../../test/stores';

const NOTE_TEXTS = {openNotes: ['Milk']};

function startOnNewAccount(services) {
  return startDevice(new FakeCloudAccount(), services);
}

async function startSyncedBoard() {
  const context = await startSharedBoard(NOTE_TEXTS, startOnNewAccount);
  await waitForSync();
  return context;
}

/** Starts a fresh install, with an empty keychain, on the account of services. */
function installApp({cloudAccount, server}) {
  return startDevice(cloudAccount, {server});
}

describe.each(['owner', 'member'])('the %s', role => {
  it('has the board, its notes and the role after a reinstall', async () => {
    const {[role]: store} = await startSyncedBoard();
    const {membership} = store.boards.currentBoard;

    const newInstall = await installApp(await stopStore(store));

    expect(getBoardNames(newInstall)).toEqual(['Groceries']);
    expect(getAllTexts(newInstall)).toEqual(['Milk']);
    expect(newInstall.boards.currentBoard.membership).toEqual({
      ...membership,
      role,
    });
  });

  it('writes on the board from a second device', async () => {
    const context = await startSyncedBoard();
    const tablet = await installApp(context[role].services);

    addNote(tablet, 'Tea');
    await waitForSync();

    expect(getAllTexts(context.owner)).toEqual(['Milk', 'Tea']);
    expect(getAllTexts(context.member)).toEqual(['Milk', 'Tea']);
  });

  it('keeps the board’s live notes out of the cloud file', async () => {
    const {[role]: store} = await startSyncedBoard();

    expect(
      await readDeviceFile(store.services.cloudAccount, store),
    ).not.toContain('Milk');
  });

  it('uploads nothing when a note is added to the board', async () => {
    const context = await startSyncedBoard();
    const requests = recordRequests(context[role].services.cloudAccount);

    addNote(context.owner, 'Tea');
    await waitForSync();

    expect(requests).not.toContain('writeFile');
  });
});

it('keeps a note that was erased before sharing after a reinstall', async () => {
  const {owner, ownerBoard, notes} = await startOwner(
    NOTE_TEXTS,
    startOnNewAccount,
  );
  ownerBoard.eraseNotes(notes);
  await owner.sharing.invites.createInvite(ownerBoard.id);
  await waitForSync();

  const newInstall = await installApp(await stopStore(owner));

  expect(newInstall.erased.records).toMatchObject([{text: 'Milk'}]);
});

describe.each([
  [
    'leaving',
    ({member, memberBoard}) =>
      member.sharing.members.endMembership(memberBoard.id),
  ],
  [
    'removal',
    ({owner, ownerBoard, memberBoard}) =>
      owner.sharing.members.removeMember(
        ownerBoard.id,
        memberBoard.membership.memberId,
      ),
  ],
  [
    'stopping sharing',
    ({owner, ownerBoard}) => owner.sharing.members.endMembership(ownerBoard.id),
  ],
])('%s', (_, endMembership) => {
  it('takes the board off a member’s device that was offline', async () => {
    const context = await startSyncedBoard();
    const tablet = await installApp(context.member.services);
    tablet.services.network.setOnline(false);

    await endMembership(context);
    await waitForSync();
    tablet.services.network.setOnline(true);
    await waitForSync();

    expect(getBoardNames(tablet)).toEqual(['My board']);
  });

  it('keeps the board off a member’s later install', async () => {
    const context = await startSyncedBoard();

    await endMembership(context);
    await waitForSync();

    expect(getBoardNames(await installApp(context.member.services))).toEqual([
      'My board',
    ]);
  });
});

it('brings a board that was joined again back to the member’s other device', async () => {
  const {invite, member, memberBoard} = await startSyncedBoard();
  const tablet = await installApp(member.services);
  await member.sharing.members.endMembership(memberBoard.id);
  await waitForSync();

  await joinWithCode(member, invite.code);
  await waitForSync();

  expect(getAllTexts(tablet)).toEqual(['Milk']);
});

it('gives the owner’s offline device a whole private copy when sharing stops', async () => {
  const {owner, ownerBoard, member} = await startSyncedBoard();
  const tablet = await installApp(owner.services);
  tablet.services.network.setOnline(false);
  addNote(tablet, 'Rice');
  addNote(member, 'Tea');
  await waitForSync();

  await owner.sharing.members.endMembership(ownerBoard.id);
  tablet.services.network.setOnline(true);
  await waitForSync();

  expect(tablet.boards.currentBoard.isShared).toBe(false);
  expect(getAllTexts(tablet).sort()).toEqual(['Milk', 'Rice', 'Tea']);
  expect(getAllTexts(owner)).toEqual(getAllTexts(tablet));
});
