export const OFFLINE_MESSAGE = 'Sharing needs a connection';
export const NO_ACCESS_MESSAGE =
  'This device has lost its link to the shared board, so changes made here don’t reach the others.';

const MESSAGES_BY_CODE = {
  board_id_taken:
    'You already shared this board from another device. Wait for your devices to sync.',
  board_limit: 'You can be on up to 100 shared boards. Leave one first.',
  local_board_limit: 'You can have up to 100 boards. Delete one first.',
  member_limit: 'This board is full. A board can have up to 50 people.',
  no_credential: NO_ACCESS_MESSAGE,
  stale_revision: 'Someone is writing on this board. Try again in a moment.',
  throttled: 'That was too many tries. Wait a little, then try again.',
  unknown_token: NO_ACCESS_MESSAGE,
  unreachable: OFFLINE_MESSAGE,
};

/** Returns why a sharing request failed, in the user's words. */
export function getErrorMessage(error) {
  return (
    MESSAGES_BY_CODE[error.code] ??
    'Sharing isn’t working right now. Try again in a moment.'
  );
}
