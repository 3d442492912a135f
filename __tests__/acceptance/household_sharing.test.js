import {
  addNote,
  blockCloud,
  createInvite,
  endMembership,
  eraseNote,
  getBoard,
  getErasedTexts,
  getTexts,
  inviteMember,
  restoreNote,
  setOnline,
  startHousehold,
  waitForSync,
} from '../../test/household/devices';
import {readDeviceFile} from '../../test/cloud/devices';
import {
  joinWithCode,
  runSync,
  startOtherDevice,
} from '../../test/sharing/devices';
import {dropNextResponse, holdResponses} from '../../test/sharing/faults';
import {restartStore, startStore} from '../../test/stores';

let server, phone, tablet, maya;

beforeEach(async () => {
  ({server, phone, tablet, maya} = await startHousehold());
});

describe('sharing a board that sync removes', () => {
  it('is refused when another device has erased the board', async () => {
    tablet.boards.eraseBoard(getBoard(tablet));
    await tablet.cloud.syncFiles();

    await expect(createInvite(phone)).rejects.toMatchObject({
      code: 'board_removed',
    });
    expect(server.requests).toEqual([]);
  });

  it('is refused when connecting Drive has discarded "My board"', async () => {
    const {cloudAccount} = phone.services;
    const store = await startStore({cloudAccount, cloudProvider: 'drive'});
    const {id} = store.boards.currentBoard;

    await store.cloud.connectAccount();

    await expect(store.sharing.invites.createInvite(id)).rejects.toMatchObject({
      code: 'board_removed',
    });
  });

  it('leaves no server board when the board is erased during the request', async () => {
    const releaseResponses = holdResponses(phone);
    const invitation = createInvite(phone);
    await runSync();

    phone.boards.eraseBoard(getBoard(phone));
    releaseResponses();

    await expect(invitation).rejects.toMatchObject({code: 'board_removed'});
    expect(server.boardsById.size).toBe(0);
  });
});

it.each(['fetchMembers', 'removeMember'])(
  '%s is refused after another device has stopped sharing',
  async methodName => {
    await inviteMember(phone, maya);
    await waitForSync();
    await endMembership(tablet);
    await runSync();

    await expect(
      phone.sharing.members[methodName](getBoard(phone).id),
    ).rejects.toMatchObject({code: 'not_a_member'});
  },
);

describe('a double tap', () => {
  it('on Invite makes one member and one server board', async () => {
    await Promise.all([createInvite(phone), createInvite(phone)]);

    expect([server.membersByToken.size, server.boardsById.size]).toEqual([
      1, 1,
    ]);
  });

  it('on Join makes one member', async () => {
    const {code} = await createInvite(phone);

    await Promise.all([joinWithCode(maya, code), joinWithCode(maya, code)]);

    expect(
      await phone.sharing.members.fetchMembers(getBoard(phone).id),
    ).toHaveLength(2);
  });
});

it('makes one server board when the app ends before the share is stored', async () => {
  dropNextResponse(phone, '/shared-boards');
  await expect(createInvite(phone)).rejects.toThrow();

  await createInvite(await restartStore(phone));

  expect(server.boardsById.size).toBe(1);
});

describe('a board that two devices share before they sync', () => {
  it('is one server board if they have the same credential', async () => {
    await createInvite(phone, 'Chores');
    await waitForSync();
    const unblockCloud = blockCloud(tablet);
    await inviteMember(phone, maya);
    await runSync(1000);
    await createInvite(tablet);
    unblockCloud();
    await waitForSync();

    addNote(maya, 'Tea');
    await waitForSync();

    expect(getTexts(phone)).toEqual(['Milk', 'Rice', 'Tea']);
    expect(getTexts(tablet)).toEqual(['Milk', 'Rice', 'Tea']);
  });

  it('is refused to the second if their credentials differ', async () => {
    blockCloud(tablet);
    await inviteMember(phone, maya);

    await expect(createInvite(tablet)).rejects.toMatchObject({
      code: 'board_id_taken',
    });
  });

  it('reaches a device that missed the end of the first share', async () => {
    blockCloud(tablet);
    await inviteMember(phone, maya);
    ['Tea', 'Jam'].forEach(text => addNote(phone, text));
    const mayaTablet = await startOtherDevice(maya);
    setOnline(mayaTablet, false);
    await endMembership(phone);
    await runSync(1000);
    addNote(tablet, 'Basil');
    await inviteMember(tablet, maya);
    await waitForSync();

    setOnline(mayaTablet, true);
    await waitForSync();

    expect(getTexts(mayaTablet)).toContain('Basil');
  });
});

it('stops the current share from a device that knew only an earlier one', async () => {
  await createInvite(phone);
  await waitForSync();
  tablet.services.appState.setForeground(false);
  tablet.services.connection.blockSockets();
  await runSync();
  await endMembership(phone);
  await runSync(1000);
  await inviteMember(phone, maya);
  await phone.cloud.syncFiles();

  await endMembership(tablet);

  expect(server.boardsById.size).toBe(0);
});

describe('a note in the Recently Erased of a board that a member leaves', () => {
  beforeEach(async () => {
    await inviteMember(phone, maya);
    eraseNote(phone, 'Milk');
    await runSync();
    await endMembership(maya);
    await waitForSync();
  });

  it('is gone from their device', () => {
    expect(getErasedTexts(maya)).toEqual([]);
  });

  it('stays out of their cloud', async () => {
    expect(
      await readDeviceFile(maya.services.cloudAccount, maya),
    ).not.toContain('Milk');
  });

  it('can be restored after they rejoin', async () => {
    await inviteMember(phone, maya);

    restoreNote(maya, 'Milk');
    await runSync();

    expect(getTexts(phone)).toEqual(['Milk', 'Rice']);
  });
});
