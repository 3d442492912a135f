import {FakePushGateway} from '../../dev/fakes/FakePushGateway';
import {GROUP_DURATION_MS} from '../../src/stores/sharing/event_groups';
import {
  getNotificationBodies,
  runSync,
  startSharedBoard,
} from '../../test/sharing/devices';
import {dropRequests, dropSocketMessages} from '../../test/sharing/faults';
import {
  addNotes,
  createTexts,
  restartStore,
  startStore,
  stopStore,
} from '../../test/stores';

let server, owner, member, memberBoard;

beforeEach(async () => {
  ({server, owner, member, memberBoard} = await startSharedBoard({
    openNotes: ['Rice'],
  }));
});

async function addMemberNotes(...openNotes) {
  addNotes(memberBoard, {openNotes});
  await runSync();
}

async function crossFirstNote() {
  memberBoard.toggleNote(memberBoard.notes[0].id);
  await runSync();
}

it('says nothing of the notes that a board had when the user joined', () => {
  expect(getNotificationBodies(member)).toEqual([]);
});

it('names the board, the actor and the note', async () => {
  await crossFirstNote();

  expect(owner.services.notifier.notifications).toMatchObject([
    {title: 'Groceries', body: 'Maya crossed off “Rice”', isSilent: false},
  ]);
});

it("silently updates one notification with an actor's later events", async () => {
  await addMemberNotes('Basil');
  await runSync(GROUP_DURATION_MS - 1);

  await addMemberNotes(...createTexts(11));

  expect(owner.services.notifier.notifications).toMatchObject([
    {body: 'Maya added 12 notes', isSilent: true},
  ]);
});

it('continues a group after a restart', async () => {
  await addMemberNotes('Basil');
  owner = await restartStore(owner);

  await addMemberNotes('Lemons');

  expect(getNotificationBodies(owner)).toEqual(['Maya added 2 notes']);
});

it('starts a new notification after 10 minutes', async () => {
  await addMemberNotes('Basil');
  await runSync(GROUP_DURATION_MS);

  await addMemberNotes('Lemons');

  expect(getNotificationBodies(owner)).toEqual([
    'Maya added “Basil”',
    'Maya added “Lemons”',
  ]);
});

it('keeps added and crossed notes in separate notifications', async () => {
  await addMemberNotes('Basil');
  await crossFirstNote();

  expect(getNotificationBodies(owner)).toHaveLength(2);
});

it('honors a toggle that has not reached the server yet', async () => {
  dropRequests(owner);
  owner.settings.editSettings({notifyAdded: false});

  await addMemberNotes('Basil');
  await crossFirstNote();

  expect(getNotificationBodies(owner)).toEqual(['Maya crossed off “Rice”']);
});

describe('with a push vendor', () => {
  let pushGateway;

  beforeEach(async () => {
    pushGateway = new FakePushGateway();
    server.pushGateway = pushGateway;
    owner = await startStore({...(await stopStore(owner)), pushGateway});
    await runSync();
    dropSocketMessages(owner);
  });

  it('shows a pushed event before its change arrives', async () => {
    await addMemberNotes('Basil');

    expect(getNotificationBodies(owner)).toEqual(['Maya added “Basil”']);
    expect(owner.boards.currentBoard.notes).toHaveLength(1);
  });

  it('does not repeat a pushed event when its change arrives after a restart', async () => {
    await addMemberNotes('Basil');

    owner = await restartStore(owner);
    await runSync();

    expect(getNotificationBodies(owner)).toEqual(['Maya added “Basil”']);
  });

  it('has the server push nothing that the user turned off', async () => {
    owner.settings.editSettings({notifyChecked: false});
    await runSync();

    await crossFirstNote();

    expect(pushGateway.sends).toEqual([]);
  });
});
