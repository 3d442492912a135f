import Eraser from 'lucide-react-native/icons/eraser';
import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {BoardRow} from '../../components/cells/board_row';
import {Row} from '../../components/cells/row';
import {Card} from '../../components/layout/card';
import {ReorderableList} from '../../components/layout/reorderable_list';
import {useContentPadding} from '../../components/layout/screen';
import {WriteFailureBanner} from '../../components/layout/write_failure_banner';
import {JoinWithCodeRow} from '../../components/sharing/join_with_code_row';
import {useStore} from '../../components/store_context';
import {SPACING} from '../../theme/tokens';
import {showBoardMenu} from './board_menu';

/** Returns a ref for the list, which scrolls to its end when boardCount grows. */
function useScrollToNewBoard(boardCount) {
  const listRef = useRef(null);
  const previousCount = useRef(boardCount);
  useEffect(() => {
    if (boardCount > previousCount.current) {
      listRef.current.scrollToEnd();
    }
    previousCount.current = boardCount;
  }, [boardCount]);
  return listRef;
}

export const BoardsScreen = observer(function BoardsScreen({navigation}) {
  const store = useStore();
  const {boards, erased} = store;
  const padding = useContentPadding();
  const listRef = useScrollToNewBoard(boards.liveBoards.length);

  function openBoard(board) {
    boards.selectBoard(board.id);
    navigation.popTo('BoardPager');
  }

  return (
    <ReorderableList
      ref={listRef}
      data={boards.liveBoards}
      onMove={boards.moveBoard}
      contentContainerStyle={padding}
      renderItem={({item, index}) => (
        <BoardRow
          board={item}
          index={index}
          onOpen={openBoard}
          onOpenMenu={board => showBoardMenu(store, board)}
        />
      )}
      ListHeaderComponent={<WriteFailureBanner style={styles.banner} />}
      ListFooterComponent={
        <Card style={styles.links}>
          <JoinWithCodeRow />
          <Row
            icon={Eraser}
            title="Recently Erased"
            value={erased.unsortedRecords.length}
            hasChevron
            onPress={() => navigation.navigate('RecentlyErased')}
          />
        </Card>
      }
    />
  );
});

const styles = StyleSheet.create({
  banner: {marginBottom: SPACING.md},
  links: {marginTop: SPACING.section},
});
