import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../theme/tokens';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';

/** As many dots as fit between the eraser and "+" on the smallest phone. */
const MAX_DOT_COUNT = 7;

export const PageDots = observer(function PageDots() {
  const {boards} = useStore();
  const {liveBoards, currentBoard, currentIndex} = boards;
  const centeredIndex = currentIndex - Math.floor(MAX_DOT_COUNT / 2);
  const firstIndex = Math.max(
    Math.min(centeredIndex, liveBoards.length - MAX_DOT_COUNT),
    0,
  );
  const visibleBoards =
    liveBoards.length > 1
      ? liveBoards.slice(firstIndex, firstIndex + MAX_DOT_COUNT)
      : [];

  return (
    <View testID="page-dots" role="tablist" style={styles.dots}>
      {visibleBoards.map(board => (
        <Touchable
          key={board.id}
          role="tab"
          aria-label={board.name}
          aria-selected={board === currentBoard}
          onPress={() => boards.selectBoard(board.id)}
          style={styles.target}>
          <View
            style={[
              styles.dot,
              board === currentBoard && styles.currentDot,
              {backgroundColor: currentBoard.look.inkColor},
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  dots: {flexDirection: 'row', alignSelf: 'center', height: 32},
  target: {justifyContent: 'center', paddingHorizontal: 4},
  dot: {width: 7, height: 7, borderRadius: RADII.pill, opacity: 0.3},
  currentDot: {width: 20, opacity: 0.85},
});
