import {StyleSheet, Text, View} from 'react-native';
import {getMarkerColor} from '../../theme/catalog';
import {FONTS, SPACING} from '../../theme/tokens';
import {BoardSurface} from './board_surface';
import {EraserArt} from './eraser_art';
import {MarkerArt} from './marker_art';
import {MarkerText} from './marker_text';
import {useLayoutSize} from './use_layout_size';

/** Shows as many of notes as fit in whole one-line rows. */
function PreviewNotes({look, notes, fontSize}) {
  const [size, onLayout] = useLayoutSize();
  const rowHeight = Math.round(fontSize * 1.7);
  const rowCount = size ? Math.floor(size.height / rowHeight) : 0;
  const textStyle = {fontSize, lineHeight: Math.round(fontSize * 1.32)};
  return (
    <View onLayout={onLayout} style={styles.notes}>
      {notes.slice(0, rowCount).map(note => (
        <View key={note.id} style={[styles.row, {height: rowHeight}]}>
          <MarkerText
            text={note.text}
            color={getMarkerColor(note.colorId, look.isDark)}
            isCrossed={Boolean(note.crossedAt)}
            strokeStyle={look.markerSet.strokeStyle}
            seed={note.id}
            numberOfLines={1}
            allowFontScaling={false}
            textStyle={textStyle}
          />
        </View>
      ))}
    </View>
  );
}

/**
 * A static picture of a board, of the size that style gives. Its parts scale
 * with fontSize, not with the system's text size.
 */
export function BoardPreview({
  look,
  title,
  notes,
  fontSize = 18,
  showsTools = false,
  style,
}) {
  const frameWidth = Math.round(fontSize * 0.42);
  const contentStyle = {
    paddingHorizontal: fontSize * 0.75,
    paddingTop: fontSize * 0.45,
    paddingBottom: fontSize * (showsTools ? 1.1 : 0.2),
  };
  const titleStyle = {
    color: look.inkColor,
    fontSize: Math.round(fontSize * 1.25),
    lineHeight: Math.round(fontSize * 1.7),
  };
  return (
    <BoardSurface
      look={look}
      frameWidth={frameWidth}
      cornerRadius={2 * frameWidth}
      style={style}>
      <View style={[styles.content, contentStyle]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.title, titleStyle]}>
          {title}
        </Text>
        <PreviewNotes look={look} notes={notes} fontSize={fontSize} />
      </View>
      {showsTools && (
        <View style={styles.tools}>
          <MarkerArt markerSet={look.markerSet} width={fontSize * 4.4} />
          <EraserArt markerSet={look.markerSet} width={fontSize * 3.4} />
        </View>
      )}
    </BoardSurface>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  title: {fontFamily: FONTS.markerBold, textAlign: 'left'},
  notes: {flex: 1},
  row: {justifyContent: 'center'},
  tools: {
    position: 'absolute',
    right: SPACING.md,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
  },
});
