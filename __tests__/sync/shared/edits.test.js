import {
  POLL_INTERVAL_MS,
  POLL_INTERVAL_WITH_SOCKET_MS,
} from '../../../src/sync/shared/BoardSync';
import {getThemeLookIds} from '../../../src/theme/catalog';
import {
  getRequests,
  runSync,
  startSharedBoard,
} from '../../../test/sharing/devices';
import {clearFaults, dropSocketMessages} from '../../../test/sharing/faults';
import {
  addNotes,
  createTexts,
  getNoteTexts,
  restartStore,
} from '../../../test/stores';

let server, owner, ownerBoard, member, memberBoard;

beforeEach(async () => {
  ({server, owner, ownerBoard, member, memberBoard} = await startSharedBoard({
    openNotes: ['Rice'],
  }));
  server.requests.length = 0;
});

describe('with a socket', () => {
  it('delivers an edit with one request', async () => {
    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync();

    expect(getNoteTexts(ownerBoard)).toEqual(['Rice', 'Basil']);
    expect(server.requests).toHaveLength(1);
  });

  it("delivers a member's change of the name and look", async () => {
    memberBoard.editBoard({name: 'Market', ...getThemeLookIds('ocean')});
    await runSync();

    expect(ownerBoard.record).toMatchObject({name: 'Market', themeId: 'ocean'});
  });

  it('sends nothing when the board is reordered', async () => {
    member.boards.moveBoard(1, 0);
    await runSync();

    expect(server.requests).toEqual([]);
  });

  it('lets a member restore a note that the owner erased', async () => {
    ownerBoard.eraseNotes(ownerBoard.notes);
    await runSync();

    member.erased.restoreNote(member.erased.records[0]);
    await runSync();

    expect(getNoteTexts(ownerBoard)).toEqual(['Rice']);
  });

  it("removes a note deleted for good from everyone's Recently Erased", async () => {
    memberBoard.eraseNotes(memberBoard.notes);
    await runSync();
    expect(owner.erased.records).toHaveLength(1);

    member.erased.purgeRecord(member.erased.records[0]);
    await runSync();

    expect(owner.erased.records).toEqual([]);
  });

  it('requests the changes that a message skips', async () => {
    dropSocketMessages(owner);
    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync();

    clearFaults(owner);
    addNotes(memberBoard, {openNotes: ['Lemons']});
    await runSync();

    expect(getNoteTexts(ownerBoard)).toEqual(['Rice', 'Basil', 'Lemons']);
  });

  it('polls once in 30 s on each device', async () => {
    await runSync(POLL_INTERVAL_WITH_SOCKET_MS);

    expect(getRequests(server, '/changes')).toHaveLength(2);
  });

  it('catches up on returning to the foreground', async () => {
    owner.services.appState.setForeground(false);
    dropSocketMessages(owner);
    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync();

    owner.services.appState.setForeground(true);
    await runSync();

    expect(getNoteTexts(ownerBoard)).toEqual(['Rice', 'Basil']);
  });
});

describe('without a socket', () => {
  beforeEach(async () => {
    owner.services.connection.blockSockets();
    await runSync();
  });

  it('delivers an edit within 2 s', async () => {
    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync(POLL_INTERVAL_MS);

    expect(getNoteTexts(ownerBoard)).toEqual(['Rice', 'Basil']);
  });

  it('reads every page of a long history', async () => {
    addNotes(memberBoard, {openNotes: createTexts(1200)});
    await runSync(POLL_INTERVAL_MS);

    expect(ownerBoard.notes).toHaveLength(1201);
  });

  it('reconnects once sockets work again', async () => {
    clearFaults(owner);
    await runSync(POLL_INTERVAL_MS);

    expect(server.membersBySocket.size).toBe(2);
  });

  it('stops polling in the background', async () => {
    [owner, member].forEach(store =>
      store.services.appState.setForeground(false),
    );
    await runSync(POLL_INTERVAL_WITH_SOCKET_MS);
    server.requests.length = 0;

    await runSync(10 * POLL_INTERVAL_WITH_SOCKET_MS);

    expect(server.requests).toEqual([]);
  });
});

it('resumes from the stored cursor after a restart, and sends nothing', async () => {
  await restartStore(member);
  await runSync();

  const sinceValues = server.requests.map(({params}) => params.since);
  expect(new Set(sinceValues)).toEqual(new Set([1]));
});
