import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {BoardPreview} from '../artwork/board_preview';
import {useStore} from '../store_context';

/** Shows the ink and the stroke on a board that has no notes. */
const EXAMPLE_NOTES = [
  {id: 'open', text: 'Notes look like this', colorId: 'black'},
  {id: 'crossed', text: 'Until they’re done', colorId: 'blue', crossedAt: true},
];

function describeLook({theme, frame, pattern, markerSet}) {
  return `${theme.name} theme, ${frame.name} frame, ${pattern.name} pattern, ${markerSet.name} markers`;
}

/** The user's board in the selected look. */
export const LookPreview = observer(function LookPreview({fontSize}) {
  const {board, look} = useStore().appearance;
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${describeLook(look)}`}
      style={styles.fill}>
      <BoardPreview
        look={look}
        title={board.name}
        notes={board.notes.length > 0 ? board.notes : EXAMPLE_NOTES}
        fontSize={fontSize}
        showsTools
        style={styles.fill}
      />
    </View>
  );
});

const styles = StyleSheet.create({fill: {flex: 1}});
