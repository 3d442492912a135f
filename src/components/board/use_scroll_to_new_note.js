import {reaction} from 'mobx';
import {useEffect, useRef} from 'react';
import {useStore} from '../store_context';

/**
 * Returns list props that scroll to the end after the editor adds a note to
 * board. A virtualized list grows as its rows are measured, so scrolling repeats
 * until the end is reached or the user takes over.
 */
export function useScrollToNewNote(board) {
  const {editor} = useStore();
  const listRef = useRef(null);
  const isScrolling = useRef(false);

  useEffect(
    () =>
      reaction(
        () => editor.lastAddedNote,
        note => {
          isScrolling.current = note.boardId === board.id;
        },
      ),
    [board, editor],
  );

  function stopScrolling() {
    isScrolling.current = false;
  }

  return {
    ref: listRef,
    onContentSizeChange: (width, height) => {
      if (isScrolling.current) {
        listRef.current.scrollToOffset({offset: height});
      }
    },
    onEndReached: stopScrolling,
    onScrollBeginDrag: stopScrolling,
  };
}
