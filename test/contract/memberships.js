import {
  getInviteCodeError,
  parseInviteCode,
} from '../../src/stores/sharing/invite_code';
import {DAY_MS} from '../../src/utils/time';
import {BOARD, createNote, expectError} from './support';

export function describeMemberships(fixture) {
  it('refuses an unknown token', async () => {
    const {api, id} = fixture;

    await expectError(api.getChanges('unknown', id, 0), 401, 'unknown_token');
  });

  it('accepts a repeated share from its owner only', async () => {
    const {api, id, owner, member} = fixture;

    expect(await api.shareBoard(owner.token, id, BOARD)).toEqual({
      sharedBoardId: id,
      role: 'owner',
    });
    await expectError(
      api.shareBoard(member.token, id, BOARD),
      409,
      'board_id_taken',
    );
  });

  it('creates an invite for 7 days, with a link that the app reads', () => {
    const {code, url, expiresAt} = fixture.invite;

    expect(parseInviteCode(url)).toBe(code);
    expect(getInviteCodeError(code)).toBeNull();
    expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7);
  });

  it('previews an invite without a token', async () => {
    expect(await fixture.api.getInvite(null, fixture.invite.code)).toEqual({
      boardName: 'Groceries',
      inviterName: 'Robin',
      membership: null,
    });
  });

  it("names the caller's membership in a preview", async () => {
    const {api, id, invite, member} = fixture;

    const {membership} = await api.getInvite(member.token, invite.code);

    expect(membership).toEqual({sharedBoardId: id, role: 'member'});
  });

  it("keeps the owner's role when they join", async () => {
    const {api, invite, owner} = fixture;

    expect((await api.joinBoard(owner.token, invite.code)).role).toBe('owner');
  });

  it('lists the members in joining order, under their current names', async () => {
    const {api, id, owner, member} = fixture;

    await api.updateSettings(member.token, {displayName: 'Ana'});

    expect(await api.listMembers(member.token, id)).toMatchObject([
      {id: owner.memberId, displayName: 'Robin', role: 'owner'},
      {id: member.memberId, displayName: 'Ana', role: 'member'},
    ]);
  });

  it("refuses the owner's routes to a member", async () => {
    const {api, id, owner, member} = fixture;

    await expectError(
      api.createInvite(member.token, id),
      403,
      'owner_required',
    );
    await expectError(api.stopSharing(member.token, id), 403, 'owner_required');
    await expectError(member.removeMember(owner), 403, 'owner_required');
  });

  it('does not let the owner leave', async () => {
    const {owner} = fixture;

    await expectError(owner.removeMember(owner), 409, 'owner_cannot_leave');
  });

  it("ends a removed member's access and revokes the invites", async () => {
    const {api, invite, owner, member} = fixture;

    await owner.removeMember(member);

    await expectError(member.getChanges(), 403, 'not_a_member');
    await expectError(
      api.joinBoard(member.token, invite.code),
      404,
      'invite_not_found',
    );
  });

  it('lets a member who left rejoin with the same invite', async () => {
    const {api, invite, member} = fixture;

    await member.removeMember(member);

    await expectError(member.removeMember(member), 403, 'not_a_member');
    expect((await api.joinBoard(member.token, invite.code)).role).toBe(
      'member',
    );
  });

  it('refuses to stop sharing at a stale revision', async () => {
    const {api, id, owner, member} = fixture;

    await member.sendNotes([createNote('Rice')]);

    await expectError(
      api.stopSharing(owner.token, id, 0),
      409,
      'stale_revision',
    );
  });

  it('answers not_a_member to everyone after sharing stops', async () => {
    const {api, id, owner, member} = fixture;

    await api.stopSharing(owner.token, id, 0);

    await expectError(owner.getChanges(), 403, 'not_a_member');
    await expectError(
      member.sendNotes([createNote('Rice')]),
      403,
      'not_a_member',
    );
  });
}
