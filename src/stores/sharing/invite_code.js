import {findInviteLinkCode} from '../../utils/links';

const CODE_LENGTH = 12;
const CODE_CHARACTERS_PATTERN = /^[2-9A-HJKMNP-Z]+$/;
// Keyboards turn hyphens into dashes, and chat apps add invisible marks.
const SEPARATOR_PATTERN = /[\s\u200B-\u2015\u2060\u2212-]/g;

/** Returns the code in text, which is a typed code or contains an invite link. */
export function parseInviteCode(text) {
  return (findInviteLinkCode(text) ?? text)
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
}

/** Returns why text holds no invite code, in the user's words, or null. */
export function getInviteCodeError(text) {
  const code = parseInviteCode(text);
  if (code === '') {
    return 'Type the code, or paste the link.';
  }
  if (code.length !== CODE_LENGTH) {
    return `A code has ${CODE_LENGTH} letters and numbers. This one has ${code.length}.`;
  }
  if (!CODE_CHARACTERS_PATTERN.test(code)) {
    return 'A code has only letters and numbers, and never 0, 1, I, L or O.';
  }
  return null;
}

/** Returns code in groups of four, such as ABCD-EFGH-JKMN. */
export function formatInviteCode(code) {
  return code.match(/.{1,4}/g).join('-');
}
