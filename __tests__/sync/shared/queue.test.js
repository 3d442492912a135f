import {MAX_BACKOFF_MS} from '../../../src/api/timing';
import {DAY_MS} from '../../../src/utils/time';
import {
  getCheckedEventTexts,
  getNotificationBodies,
  getRequests,
  runSync,
  startSharedBoard,
} from '../../../test/sharing/devices';
import {
  answerRequests,
  clearFaults,
  dropNextResponse,
  dropRequests,
  holdResponses,
} from '../../../test/sharing/faults';
import {
  addNotes,
  createTexts,
  getCrossedTexts,
  getNoteTexts,
  restartStore,
  startStore,
  stopStore,
} from '../../../test/stores';

const TEXTS = ['Rice', 'Basil', 'Lemons'];

let server, owner, ownerBoard, member, memberBoard, notes;

beforeEach(async () => {
  ({server, owner, ownerBoard, member, memberBoard, notes} =
    await startSharedBoard({openNotes: TEXTS}));
  server.requests.length = 0;
});

function toggleNotes(...indexes) {
  indexes.forEach(index => memberBoard.toggleNote(notes[index].id));
}

describe('edits made offline', () => {
  let network;

  beforeEach(() => {
    network = member.services.network;
    network.setOnline(false);
  });

  async function reconnectNetwork() {
    network.setOnline(true);
    await runSync();
  }

  it('are stored in the same transaction as their operations', async () => {
    const setMany = jest.spyOn(member.services.storage, 'setMany');

    toggleNotes(0);
    await member.database.flushWrites();

    expect(Object.keys(setMany.mock.calls[0][0])).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^note:/),
        expect.stringMatching(/:queue:\d+$/),
      ]),
    );
  });

  it('are replayed in order after a restart', async () => {
    toggleNotes(2, 0, 1);

    await restartStore(member);
    await reconnectNetwork();

    expect(getCheckedEventTexts(server)).toEqual(['Lemons', 'Rice', 'Basil']);
  });

  it('are sent in batches of 200', async () => {
    addNotes(memberBoard, {openNotes: createTexts(450)});

    await reconnectNetwork();

    const sizes = getRequests(server, '/ops').map(({body}) => body.ops.length);
    expect(sizes).toEqual([200, 200, 50]);
  });

  it('leave no operation in storage once they are sent', async () => {
    toggleNotes(0, 1);

    await reconnectNetwork();

    const keys = await member.services.storage.getAllKeys();
    expect(keys.filter(key => key.includes(':queue:'))).toEqual([]);
  });

  it('are not blocked by an unreadable operation', async () => {
    toggleNotes(0, 1);
    const services = await stopStore(member);
    const keys = await services.storage.getAllKeys();
    const firstKey = keys.find(key => key.includes(':queue:'));
    await services.storage.setMany({[firstKey]: '{"type'});

    await startStore(services);
    await reconnectNetwork();

    expect(getCrossedTexts(ownerBoard)).toEqual(['Basil']);
  });
});

it('reopens no note when an older response arrives late', async () => {
  member.services.connection.blockSockets();
  await runSync();
  ownerBoard.editNotes(notes.map(note => [note, {colorId: 'red'}]));
  const releaseResponses = holdResponses(member);
  await runSync(2000);

  toggleNotes(0, 1, 2);
  releaseResponses();
  await runSync();

  expect(memberBoard.crossedNotes.map(note => note.colorId)).toEqual([
    'red',
    'red',
    'red',
  ]);
});

it('makes no copy and no second notification when it retries a committed batch', async () => {
  dropNextResponse(member, '/ops');

  addNotes(memberBoard, {openNotes: ['Milk']});
  await runSync(MAX_BACKOFF_MS);

  expect(getRequests(server, '/ops')).toHaveLength(2);
  expect(getNoteTexts(ownerBoard)).toEqual([...TEXTS, 'Milk']);
  expect(getNotificationBodies(owner)).toEqual(['Maya added “Milk”']);
});

describe('an invalid operation', () => {
  let invalidNote;

  beforeEach(async () => {
    addNotes(memberBoard, {openNotes: ['First']});
    member.services.clock.offsetMs = 11 * 365 * DAY_MS;
    [invalidNote] = addNotes(memberBoard, {openNotes: ['Invalid']});
    member.services.clock.offsetMs = 0;
    addNotes(memberBoard, {openNotes: ['Last']});
    await runSync();
  });

  it('lets the rest arrive in order', () => {
    expect(getNoteTexts(ownerBoard)).toEqual([...TEXTS, 'First', 'Last']);
  });

  it('leaves its note on the device, marked as not shared', async () => {
    const {boards, sharing} = await restartStore(member);

    expect(boards.currentBoard.notes.filter(sharing.isNoteRejected)).toEqual([
      invalidNote,
    ]);
  });
});

it('keeps the identity, board and queue through an hour of packet loss', async () => {
  dropRequests(member);
  member.services.connection.blockSockets();
  toggleNotes(0);
  await runSync(60 * 60 * 1000);

  clearFaults(member);
  await runSync(MAX_BACKOFF_MS);

  expect(getCrossedTexts(ownerBoard)).toEqual(['Rice']);
  expect(server.membersByToken.size).toBe(2);
});

it.each([
  ["a proxy's 403", {status: 403, body: '<html>Forbidden</html>'}],
  ['403 owner_required', {status: 403, body: {code: 'owner_required'}}],
  ['401 unknown_token', {status: 401, body: {code: 'unknown_token'}}],
  ['500 not_a_member', {status: 500, body: {code: 'not_a_member'}}],
  ['404', {status: 404, body: {code: 'not_found'}}],
  ["a captive portal's 200", {status: 200, body: '<html>Sign in</html>'}],
  ['an empty object', {status: 200, body: {}}],
])('keeps the board and its queue after %s', async (name, response) => {
  answerRequests(member, response);
  toggleNotes(0);
  await runSync(2 * MAX_BACKOFF_MS);

  clearFaults(member);
  await runSync(MAX_BACKOFF_MS);

  expect(getCrossedTexts(ownerBoard)).toEqual(['Rice']);
});

it('waits as long as Retry-After says', async () => {
  answerRequests(member, {status: 429, headers: {'retry-after': '20'}});
  toggleNotes(0);
  await runSync();
  clearFaults(member);

  await runSync(19000);
  expect(getCrossedTexts(ownerBoard)).toEqual([]);
  await runSync(1000);
  expect(getCrossedTexts(ownerBoard)).toEqual(['Rice']);
});

it('sends a pending edit at once when the app leaves the foreground', async () => {
  dropRequests(member);
  toggleNotes(0);
  await runSync();
  clearFaults(member);

  member.services.appState.setForeground(false);
  await runSync();

  expect(getCrossedTexts(ownerBoard)).toEqual(['Rice']);
});

it('uploads its live notes again when the epoch changes', async () => {
  const [serverBoard] = server.boardsById.values();
  Object.assign(serverBoard, {revision: 0, rowsById: new Map(), events: []});
  server.epoch += 1;

  await member.sharing.syncBoards();

  expect(Array.from(serverBoard.rowsById.keys())).toEqual(
    notes.map(note => note.id),
  );
});

it('skips an invalid note from the server and merges the rest', async () => {
  member.services.network.setOnline(false);
  const [{id}] = addNotes(ownerBoard, {openNotes: ['Invalid', 'Milk']});
  await runSync();
  const [serverBoard] = server.boardsById.values();
  serverBoard.rowsById.get(id).entry.position = 'first';

  member.services.network.setOnline(true);
  await runSync();

  expect(getNoteTexts(memberBoard)).toEqual([...TEXTS, 'Milk']);
});
