import {
  joinWithCode,
  runSync,
  startSharedBoard,
} from '../../../test/sharing/devices';
import {
  clearFaults,
  dropRequests,
  dropSocketMessages,
  holdResponses,
} from '../../../test/sharing/faults';
import {addNotes, getBoardNames, getNoteTexts} from '../../../test/stores';

let server, owner, ownerBoard, member, memberBoard, invite;

beforeEach(async () => {
  ({server, owner, ownerBoard, member, memberBoard, invite} =
    await startSharedBoard({openNotes: ['Rice']}));
});

async function removeMember() {
  const {memberId} = memberBoard.membership;
  await owner.sharing.members.removeMember(ownerBoard.id, memberId);
  await runSync();
}

async function endMembership(store) {
  await store.sharing.members.endMembership(store.boards.currentBoard.id);
  await runSync();
}

describe('removal', () => {
  it("deletes the board's notes and queue from the member's storage", async () => {
    member.services.network.setOnline(false);
    addNotes(memberBoard, {openNotes: ['Basil']});
    await removeMember();

    member.services.network.setOnline(true);
    await runSync();

    const stored = JSON.stringify([...member.services.storage.values]);
    expect(stored).not.toMatch(/Groceries|Rice|Basil|shared:/);
  });

  it("revokes the board's invites", async () => {
    await removeMember();

    expect(await member.sharing.invites.fetchInvite(invite.code)).toBeNull();
  });

  it('creates "My board" for a member who has no other', async () => {
    member.boards.eraseBoard(member.boards.liveBoards[0]);

    await removeMember();

    expect(getBoardNames(member)).toEqual(['My board']);
  });

  it('does not undo a later join when its answer arrives late', async () => {
    const releaseResponses = holdResponses(member);
    await removeMember();
    clearFaults(member);
    const {code} = await owner.sharing.invites.createInvite(ownerBoard.id);
    const joining = joinWithCode(member, code);
    await runSync();

    releaseResponses();

    expect(getNoteTexts(await joining)).toEqual(['Rice']);
  });
});

describe('leaving', () => {
  it('first sends the pending edits', async () => {
    dropRequests(member);
    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync();
    clearFaults(member);

    await endMembership(member);

    expect(getNoteTexts(ownerBoard)).toEqual(['Rice', 'Basil']);
  });

  it('keeps the board when the server cannot be reached', async () => {
    dropRequests(member);

    await expect(endMembership(member)).rejects.toThrow();

    expect(getBoardNames(member)).toContain('Groceries');
  });

  it('finishes locally when the server refuses the token', async () => {
    server.membersByToken.clear();

    await endMembership(member);

    expect(getBoardNames(member)).toEqual(['My board']);
  });

  it('can be followed by a join on a clock that is behind', async () => {
    await endMembership(member);
    member.services.clock.offsetMs = -60000;

    expect(getNoteTexts(await joinWithCode(member, invite.code))).toEqual([
      'Rice',
    ]);
  });
});

describe('stopping', () => {
  it('keeps a note that a member adds at the last moment', async () => {
    dropSocketMessages(owner);
    const releaseResponses = holdResponses(owner);
    const stopping = owner.sharing.members.endMembership(ownerBoard.id);
    await runSync();
    addNotes(memberBoard, {openNotes: ['Basil']});
    await runSync();

    releaseResponses();
    await stopping;

    expect(getNoteTexts(ownerBoard)).toEqual(['Rice', 'Basil']);
    expect(server.boardsById.size).toBe(0);
  });

  it('finishes locally when the server refuses the token', async () => {
    server.membersByToken.clear();

    await endMembership(owner);

    expect(ownerBoard.isShared).toBe(false);
  });

  it('can be followed by a new share of the same notes', async () => {
    await endMembership(owner);

    const {code} = await owner.sharing.invites.createInvite(ownerBoard.id);

    expect(getNoteTexts(await joinWithCode(member, code))).toEqual(['Rice']);
  });
});

it('shows a display name changed offline to the others after reconnecting', async () => {
  member.services.network.setOnline(false);
  member.settings.editSettings({displayName: 'Maya R.'});
  await runSync();

  member.services.network.setOnline(true);
  await runSync();

  expect(owner.sharing.members.getKnownMembers(ownerBoard.id)).toMatchObject([
    {displayName: 'Robin'},
    {displayName: 'Maya R.'},
  ]);
});
