import {useEffect, useRef} from 'react';
import {useStore} from '../store_context';

const MEASURE_DELAY_MS = 500;

/**
 * Returns list props that scroll to the end after the editor adds a note to
 * board, and follow the end until its rows are measured or the user scrolls.
 * It jumps, because an animated scroll renders every row on the way.
 */
export function useScrollToNewNote(board) {
  const {editor} = useStore();
  const hasScrollRequest = editor.scrollBoardId === board.id;
  const listRef = useRef(null);
  const isFollowingEnd = useRef(false);

  useEffect(() => {
    if (hasScrollRequest) {
      editor.clearScrollRequest();
      isFollowingEnd.current = true;
      listRef.current.scrollToEnd({animated: false});
    }
  }, [editor, hasScrollRequest]);

  function stopFollowing() {
    isFollowingEnd.current = false;
  }

  return {
    ref: listRef,
    onContentSizeChange: (width, height) => {
      if (isFollowingEnd.current) {
        listRef.current?.scrollToOffset({offset: height, animated: false});
      }
    },
    onEndReached: () => setTimeout(stopFollowing, MEASURE_DELAY_MS),
    onScrollBeginDrag: stopFollowing,
  };
}
