import {
  getNotificationBodies,
  joinWithCode,
  runSync,
  startOtherDevice,
  startOwner,
  startSharedBoard,
  startUser,
} from '../../../test/sharing/devices';
import {holdResponses} from '../../../test/sharing/faults';
import {
  addNotes,
  getBoardNames,
  getNoteTexts,
  startStore,
  stopStore,
} from '../../../test/stores';

async function syncClouds(...stores) {
  for (const store of [...stores, ...stores]) {
    await store.cloud.syncFiles();
    await runSync();
  }
}

it('shares what another device changed before it learned of the share', async () => {
  const {server, owner, ownerBoard, notes} = await startOwner({
    openNotes: ['Rice'],
  });
  const tablet = await startOtherDevice(owner);
  tablet.services.network.setOnline(false);
  tablet.boards.currentBoard.eraseNotes(notes);
  addNotes(tablet.boards.currentBoard, {openNotes: ['Basil']});
  const {code} = await owner.sharing.invites.createInvite(ownerBoard.id);
  const memberBoard = await joinWithCode(
    await startUser('Maya', {server}),
    code,
  );

  tablet.services.network.setOnline(true);
  await runSync();

  expect(getNoteTexts(memberBoard)).toEqual(['Basil']);
});

describe('on a shared board', () => {
  let server, owner, ownerBoard, member, memberBoard, invite;

  beforeEach(async () => {
    ({server, owner, ownerBoard, member, memberBoard, invite} =
      await startSharedBoard({openNotes: ['Rice']}));
  });

  it("shows the board on a member's other device, as the same member", async () => {
    const tablet = await startOtherDevice(member);

    expect(getNoteTexts(tablet.boards.currentBoard)).toEqual(['Rice']);
    expect(server.membersByToken.size).toBe(2);
  });

  it("notifies neither of the actor's devices", async () => {
    const tablet = await startOtherDevice(member);

    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync();

    expect([member, tablet, owner].map(getNotificationBodies)).toEqual([
      [],
      [],
      ['Maya added “Basil”'],
    ]);
  });

  it('does not notify a new device of earlier events', async () => {
    addNotes(ownerBoard, {openNotes: ['Basil']});
    await runSync();

    expect(getNotificationBodies(await startOtherDevice(member))).toEqual([]);
  });

  it("drops the board from a member's other device when they leave", async () => {
    const tablet = await startOtherDevice(member);

    await member.sharing.members.endMembership(memberBoard.id);
    await runSync();

    expect(getBoardNames(tablet)).toEqual(['My board']);
  });

  it('brings the board back to both devices when the member rejoins', async () => {
    const tablet = await startOtherDevice(member);
    await member.sharing.members.endMembership(memberBoard.id);
    await syncClouds(member, tablet);

    const {id} = await joinWithCode(member, invite.code);
    await syncClouds(member, tablet);

    expect(getNoteTexts(tablet.boards.getLiveBoard(id))).toEqual(['Rice']);
  });

  it("gives the owner's offline device the whole private copy after a stop", async () => {
    const tablet = await startOtherDevice(owner);
    tablet.services.network.setOnline(false);
    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync();
    await owner.sharing.members.endMembership(ownerBoard.id);

    tablet.services.network.setOnline(true);
    await syncClouds(owner, tablet);

    expect(tablet.boards.currentBoard.isShared).toBe(false);
    expect(getNoteTexts(tablet.boards.currentBoard)).toEqual(['Rice', 'Basil']);
  });

  it("keeps a newer share when another device learns of the older one's end", async () => {
    const tablet = await startOtherDevice(owner);
    const releaseResponses = holdResponses(tablet);
    await owner.sharing.members.endMembership(ownerBoard.id);
    await owner.sharing.invites.createInvite(ownerBoard.id);
    const {membership} = ownerBoard;
    await runSync(1000);

    releaseResponses();
    await runSync();
    await syncClouds(tablet, owner);

    expect(tablet.boards.currentBoard.membership).toEqual(membership);
  });

  describe('restored from a backup without its keychain', () => {
    let credentials;

    beforeEach(async () => {
      credentials = owner.credentials.records;
      const {storage} = await stopStore(owner);
      owner = await startStore({server, storage});
      ownerBoard = owner.boards.currentBoard;
    });

    it('sends its edits as soon as the credential arrives', async () => {
      addNotes(ownerBoard, {openNotes: ['Basil']});
      await runSync();

      await owner.credentials.mergeCredentials(credentials);
      await runSync();

      expect(getNoteTexts(memberBoard)).toEqual(['Rice', 'Basil']);
    });

    it('stops sharing locally', async () => {
      await owner.sharing.members.endMembership(ownerBoard.id);

      expect(ownerBoard.isShared).toBe(false);
    });
  });
});
