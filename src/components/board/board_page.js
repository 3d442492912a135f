import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {MAX_BOARD_WIDTH, SPACING} from '../../theme/tokens';
import {BoardSurface} from '../artwork/board_surface';
import {BoardTray, TRAY_HEIGHT} from '../artwork/board_tray';
import {MarkerArt} from '../artwork/marker_art';
import {BoardHeading} from './board_heading';
import {EraserButton} from './eraser_button';
import {NewNoteButton} from './new_note_button';
import {NoteList} from './note_list';

/** The height of the strip at the bottom of the board that notes leave free. */
const TOOL_AREA_HEIGHT = 80;

export const BoardPage = observer(function BoardPage({board}) {
  const {look} = board;
  return (
    <View style={styles.page}>
      <BoardSurface look={look} style={styles.surface}>
        <BoardHeading board={board} />
        <View style={styles.notes}>
          <NoteList board={board} />
        </View>
      </BoardSurface>
      <BoardTray look={look} style={styles.tray} />
      <View style={styles.tools}>
        <EraserButton board={board} />
        <MarkerArt markerSet={look.markerSet} width={104} />
        <NewNoteButton look={look} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_BOARD_WIDTH,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  surface: {flex: 1},
  notes: {flex: 1, marginBottom: TOOL_AREA_HEIGHT},
  tray: {marginTop: -14, marginHorizontal: -SPACING.xs},
  tools: {
    position: 'absolute',
    left: SPACING.xxl,
    right: SPACING.xxl,
    bottom: SPACING.md + TRAY_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
