import {PixelRatio, StyleSheet, View} from 'react-native';
import {getMarkerColor} from '../../theme/catalog';
import {SPACING, TYPOGRAPHY} from '../../theme/tokens';
import {MarkerText} from '../artwork/marker_text';

export const SINGLE_LINE_ROW_HEIGHT =
  TYPOGRAPHY.note.lineHeight * PixelRatio.getFontScale() + 2 * SPACING.md;

/** A note as it is written on a board. children are drawn at the end of the row. */
export function NoteText({note, look, children}) {
  return (
    <View style={styles.row}>
      <MarkerText
        text={note.text}
        color={getMarkerColor(note.colorId, look.isDark)}
        isCrossed={note.crossedAt !== null}
        strokeStyle={look.markerSet.strokeStyle}
        seed={note.id}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.section,
  },
});
