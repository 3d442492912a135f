import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import {StyleSheet, Text, View} from 'react-native';
import {MarkerText} from '../artwork/marker_text';
import {Touchable} from '../controls/touchable';

/** One note. isCompact fits the text and the board's name in a 29 pt row. */
export function WidgetRow({row, look, isCompact, onPress}) {
  const {noteId, text, color, isCrossed, boardName} = row;
  const Checkbox = isCrossed ? SquareCheckBig : Square;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCrossed}
      aria-label={boardName === null ? text : `${text}, ${boardName}`}
      onPress={onPress}
      style={styles.row}>
      <Checkbox size={18} color={color} />
      <View style={styles.labels}>
        <MarkerText
          text={text}
          color={color}
          isCrossed={isCrossed}
          strokeStyle={look.strokeStyle}
          seed={noteId}
          allowFontScaling={false}
          numberOfLines={1}
          textStyle={isCompact ? styles.compactText : styles.text}
        />
        {boardName !== null && (
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            style={[
              styles.boardName,
              isCompact && styles.compactBoardName,
              {color: look.secondaryInkColor},
            ]}>
            {boardName}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  labels: {flex: 1},
  text: {fontSize: 14.5, lineHeight: 20},
  compactText: {fontSize: 13, lineHeight: 17},
  boardName: {fontSize: 11, lineHeight: 13, textAlign: 'left'},
  compactBoardName: {fontSize: 9, lineHeight: 11, marginTop: -1},
});
