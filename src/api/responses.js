/** Validators for response bodies. A captive portal can answer 200 to anything. */
import {isText} from '../records/validation';

function hasTextFields(value, fields) {
  return fields.every(field => isText(value?.[field]));
}

function isListOf(value, isValidItem) {
  return Array.isArray(value) && value.every(isValidItem);
}

export function isCredential(body) {
  return hasTextFields(body, ['memberId', 'token']);
}

export function isSettings(body) {
  return typeof body?.notifyAdded === 'boolean';
}

export function isMembership(body) {
  return isText(body?.sharedBoardId) && ['owner', 'member'].includes(body.role);
}

export function isInvite(body) {
  return hasTextFields(body, ['code', 'url', 'expiresAt']);
}

export function isInvitePreview(body) {
  return isText(body?.boardName) && typeof body.inviterName === 'string';
}

export function isMemberList(body) {
  return isListOf(
    body,
    member =>
      hasTextFields(member, ['id', 'role', 'joinedAt']) &&
      typeof member.displayName === 'string',
  );
}

export function isEventList(body) {
  return isListOf(body, event =>
    hasTextFields(event, ['id', 'sharedBoardId', 'type', 'actorId', 'at']),
  );
}

export function isOperationsResult(body) {
  return (
    Number.isInteger(body?.revision) &&
    isListOf(body.rejected, rejection => Number.isInteger(rejection?.index))
  );
}

/** Checks the page's structure. Its records are validated one by one when merged. */
export function isChangesPage(body) {
  return (
    Number.isInteger(body?.epoch) &&
    Number.isInteger(body.revision) &&
    typeof body.hasMore === 'boolean' &&
    Boolean(body.board?.versions) &&
    Array.isArray(body.notes) &&
    Array.isArray(body.tombstones) &&
    isMemberList(body.members) &&
    isEventList(body.events)
  );
}
