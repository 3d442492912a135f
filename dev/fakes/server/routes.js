/** The routes of docs/server.md. A handler returns [status, body] or throws HttpError. */
import {v4 as createId} from 'uuid';
import {DAY_MS} from '../../../src/utils/time';
import {FakeBoard} from './FakeBoard';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const MAX_MEMBER_COUNT = 50;
const MAX_OPERATION_COUNT = 200;

export class HttpError extends Error {
  constructor(status, code) {
    super(`The fake server answers ${status} ${code}.`);
    this.status = status;
    this.code = code;
  }
}

export function requireCondition(condition, status, code) {
  if (!condition) {
    throw new HttpError(status, code);
  }
}

function requireMember({member}) {
  requireCondition(member, 401, 'not_authenticated');
  return member;
}

function requireBoard(server, request) {
  const member = requireMember(request);
  const board = server.boardsById.get(request.id);
  requireCondition(board?.memberships.has(member), 403, 'not_a_member');
  return board;
}

function requireOwnedBoard(server, request) {
  const board = requireBoard(server, request);
  requireCondition(board.owner === request.member, 403, 'owner_required');
  return board;
}

function requireInvitedBoard(server, {id: code}) {
  const invite = server.invitesByCode.get(code);
  requireCondition(invite, 404, 'invite_not_found');
  requireCondition(invite.expiresAt > Date.now(), 410, 'invite_expired');
  return invite.board;
}

function registerMember(server, {body: {displayName = ''}}) {
  const [id, token] = [createId(), createId()];
  const member = {id, displayName, notifyAdded: true, notifyChecked: true};
  server.membersByToken.set(token, member);
  return [201, {memberId: id, token}];
}

function updateSettings(server, request) {
  const member = requireMember(request);
  const previousName = member.displayName;
  const {displayName, notifyAdded, notifyChecked} = Object.assign(
    member,
    request.body,
  );
  if (displayName !== previousName) {
    Array.from(server.boardsById.values())
      .filter(board => board.memberships.has(member))
      .forEach(board => server.publishMembership(board));
  }
  return [200, {displayName, notifyAdded, notifyChecked}];
}

function shareBoard(server, request) {
  const member = requireMember(request);
  const {id, board: record} = request.body;
  const existingBoard = server.boardsById.get(id);
  const board = existingBoard ?? new FakeBoard(id, record, member);
  requireCondition(board.owner === member, 409, 'board_id_taken');
  board.mergeBoard(record);
  server.boardsById.set(id, board);
  return [existingBoard ? 200 : 201, board.getMembership(member)];
}

function stopSharing(server, request) {
  const board = requireOwnedBoard(server, request);
  const {revision = board.revision} = request.params;
  requireCondition(revision >= board.revision, 409, 'stale_revision');
  server.boardsById.delete(board.id);
  server.revokeInvites(board);
  server.publishMembership(board);
  return [204];
}

function listMembers(server, request) {
  return [200, requireBoard(server, request).listMembers()];
}

function removeMember(server, request) {
  const isLeaving = request.memberId === request.member?.id;
  const board = (isLeaving ? requireBoard : requireOwnedBoard)(server, request);
  const member = Array.from(board.memberships.keys()).find(
    ({id}) => id === request.memberId,
  );
  requireCondition(member !== board.owner, 409, 'owner_cannot_leave');
  if (member && !isLeaving) {
    server.revokeInvites(board);
  }
  server.publishMembership(board);
  board.memberships.delete(member);
  return [204];
}

function createInvite(server, request) {
  const board = requireOwnedBoard(server, request);
  const code = Array.from(
    {length: 12},
    () => CODE_ALPHABET[Math.floor(Math.random() * CODE_ALPHABET.length)],
  ).join('');
  const expiresAt = new Date(Date.now() + 7 * DAY_MS);
  server.invitesByCode.set(code, {board, expiresAt});
  return [201, {code, url: `${server.url}/join/${code}`, expiresAt}];
}

function getInvite(server, request) {
  const board = requireInvitedBoard(server, request);
  const preview = {
    boardName: board.record.name,
    inviterName: board.owner.displayName,
    membership: board.getMembership(request.member),
  };
  return [200, preview];
}

function joinBoard(server, request) {
  const member = requireMember(request);
  const board = requireInvitedBoard(server, request);
  const {memberships} = board;
  const hasRoom =
    memberships.has(member) || memberships.size < MAX_MEMBER_COUNT;
  requireCondition(hasRoom, 409, 'member_limit');
  board.addMember(member);
  server.publishMembership(board);
  return [200, board.getMembership(member)];
}

function applyOperations(server, request) {
  const {ops} = request.body;
  requireCondition(
    ops.length <= MAX_OPERATION_COUNT,
    400,
    'too_many_operations',
  );
  const board = requireBoard(server, request);
  const since = board.revision;
  const rejected = board.applyOperations(ops, request.member);
  if (board.revision > since) {
    server.publishCommit(board, since);
  }
  return [200, {revision: board.revision, rejected}];
}

function getChanges(server, request) {
  const board = requireBoard(server, request);
  const page = board.getChanges(request.member, request.params.since ?? 0);
  return [200, {epoch: server.epoch, ...page}];
}

export const HANDLERS_BY_ROUTE = {
  'POST /members': registerMember,
  'PATCH /members/*': updateSettings,
  'POST /shared-boards': shareBoard,
  'DELETE /shared-boards/*': stopSharing,
  'GET /shared-boards/*/members': listMembers,
  'DELETE /shared-boards/*/members/*': removeMember,
  'POST /shared-boards/*/invites': createInvite,
  'POST /shared-boards/*/ops': applyOperations,
  'GET /shared-boards/*/changes': getChanges,
  'GET /invites/*': getInvite,
  'POST /invites/*/join': joinBoard,
};
