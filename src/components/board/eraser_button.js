import {observer} from 'mobx-react-lite';
import {StyleSheet, Text, View} from 'react-native';
import {
  FONT_SCALE_CAP,
  LIGHT_COLORS,
  RADII,
  TYPOGRAPHY,
} from '../../theme/tokens';
import {EraserArt} from '../artwork/eraser_art';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';

export const EraserButton = observer(function EraserButton({board}) {
  const {eraser, services} = useStore();
  const crossedCount = board.crossedNotes.length;

  function wipeBoard() {
    if (board.crossedNotes.length > 0) {
      eraser.wipeBoard(board);
      services.haptics.playTap();
    } else if (eraser.lastWipe?.boardId !== board.id) {
      // After a wipe of this board, the message would cover Undo.
      services.toast.showMessage(
        'Nothing to erase. Tap a note to cross it off.',
      );
    }
  }

  return (
    <Touchable
      aria-label="Erase crossed-off notes"
      onPress={wipeBoard}
      style={styles.button}>
      <EraserArt markerSet={board.look.markerSet} width={88} />
      {crossedCount > 0 && (
        <View style={styles.badge}>
          <Text maxFontSizeMultiplier={FONT_SCALE_CAP} style={styles.count}>
            {crossedCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {paddingTop: 12},
  badge: {
    position: 'absolute',
    top: 0,
    right: -9,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.destructive,
  },
  count: {
    ...TYPOGRAPHY.captionBold,
    color: LIGHT_COLORS.onAccent,
    textAlign: 'center',
  },
});
