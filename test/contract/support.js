import {v4 as createId} from 'uuid';
import {createBoardRecord} from '../../src/records/defaults';
import {createRecord, editRecord} from '../../src/records/edits';
import {
  createNoteOperation,
  getSharedFields,
} from '../../src/sync/shared/server_records';

export const DATETIME = new Date().toISOString();

const WRITER = {now: Date.now(), installationId: 'a1b2c3d4'};

export const BOARD = getSharedFields(
  createBoardRecord({id: 'local', name: 'Groceries', position: 0}, WRITER),
);

export function createNote(text) {
  const fields = {
    text,
    colorId: 'black',
    position: 1,
    crossedAt: null,
    erasedAt: null,
  };
  return createRecord({id: createId()}, fields, WRITER);
}

export function editFields(record, fields, now = WRITER.now) {
  return editRecord(record, fields, {...WRITER, now});
}

export function expectError(request, status, code) {
  return expect(request).rejects.toMatchObject({status, code});
}

/** Registers a member, and returns their credential with their calls on board id. */
async function registerUser(api, id, displayName) {
  const {memberId, token} = await api.registerMember(displayName);
  return {
    memberId,
    token,
    getChanges: (since = 0) => api.getChanges(token, id, since),
    removeMember: user => api.removeMember(token, id, user.memberId),
    sendNotes: notes =>
      api.sendOperations(token, id, notes.map(createNoteOperation)),
  };
}

/** Shares an empty board between Robin, its owner, and Maya. */
export async function createFixture({api, pushGateway, sockets}) {
  const id = createId();
  const owner = await registerUser(api, id, 'Robin');
  const member = await registerUser(api, id, 'Maya');
  await api.shareBoard(owner.token, id, BOARD);
  const invite = await api.createInvite(owner.token, id);
  await api.joinBoard(member.token, invite.code);
  return {api, pushGateway, sockets, id, invite, owner, member};
}
