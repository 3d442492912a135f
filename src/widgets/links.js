/** Returns the link of a widget's title; boardId is null for all boards. */
export function getBoardLink(boardId) {
  return boardId === null ? 'squeaky://board' : `squeaky://board/${boardId}`;
}

/** Returns the link of "+"; a null boardId means the last-used board. */
export function getNewNoteLink(boardId) {
  return boardId === null
    ? 'squeaky://new-note'
    : `squeaky://new-note?boardId=${boardId}`;
}
