const NEW_NOTE_PATTERN = /^squeaky:\/\/new-note\/?(?:\?|$)/i;
const BOARD_ID_PARAMETER_PATTERN = /[?&]boardId=([\w-]+)/;
const BOARD_PATTERN = /^squeaky:\/\/board(?:\/([\w-]*))?(?:[/?]|$)/i;
const JOIN_PATTERN = /(?:squeaky:\/|https?:\/\/[^\s/]+)\/join\/([\w-]*)/i;

/** Returns the invite code of the first invite link in text, or undefined. */
export function findInviteLinkCode(text) {
  return JOIN_PATTERN.exec(text)?.[1];
}

/** Returns the destination of a deep link, or null if url names none. */
export function parseLink(url) {
  if (NEW_NOTE_PATTERN.test(url)) {
    return {
      type: 'newNote',
      boardId: BOARD_ID_PARAMETER_PATTERN.exec(url)?.[1],
    };
  }
  if (BOARD_PATTERN.test(url)) {
    return {type: 'board', boardId: BOARD_PATTERN.exec(url)[1]};
  }
  const code = findInviteLinkCode(url);
  return code === undefined ? null : {type: 'join', code};
}
