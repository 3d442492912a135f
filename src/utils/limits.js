export const MAX_NOTE_LENGTH = 200;
export const MAX_BOARD_NAME_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_BOARD_COUNT = 100;
export const MAX_NOTES_PER_BOARD = 2000;
export const MAX_PASTED_LINES = 200;
