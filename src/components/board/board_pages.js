import {observer} from 'mobx-react-lite';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from '../store_context';
import {BoardPage} from './board_page';

/** The pager, kept on the current board. Only it and its neighbors are mounted. */
export const BoardPages = observer(function BoardPages() {
  const {boards, services} = useStore();
  const {liveBoards, currentIndex} = boards;
  const [initialIndex] = useState(currentIndex);
  const pagerRef = useRef(null);
  const displayedIndex = useRef(currentIndex);

  useEffect(() => {
    if (displayedIndex.current !== currentIndex) {
      displayedIndex.current = currentIndex;
      pagerRef.current.setPageWithoutAnimation(currentIndex);
    }
  }, [currentIndex]);

  function selectPage({nativeEvent: {position}}) {
    if (position !== displayedIndex.current) {
      displayedIndex.current = position;
      boards.selectBoard(liveBoards[position].id);
    }
  }

  return (
    <services.Pager
      ref={pagerRef}
      initialPage={initialIndex}
      onPageSelected={selectPage}
      style={styles.pager}>
      {liveBoards.map((board, index) => (
        <View
          key={board.id}
          collapsable={false}
          aria-hidden={index !== currentIndex}
          style={styles.page}>
          {Math.abs(index - currentIndex) <= 1 && <BoardPage board={board} />}
        </View>
      ))}
    </services.Pager>
  );
});

const styles = StyleSheet.create({
  pager: {flex: 1},
  page: {width: '100%', height: '100%'},
});
