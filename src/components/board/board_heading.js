import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {BoardTitle} from '../artwork/board_title';
import {AppText} from '../controls/app_text';

export const BoardHeading = observer(function BoardHeading({board}) {
  return (
    <View style={styles.heading}>
      <BoardTitle text={board.name} look={board.look} />
      <BoardSummary board={board} />
    </View>
  );
});

// A separate observer, so that crossing a note does not redraw the title.
const BoardSummary = observer(function BoardSummary({board}) {
  if (board.notes.length === 0) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      style={[styles.summary, {color: board.look.secondaryInkColor}]}>
      {board.summary}
    </AppText>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.section,
  },
  summary: {flexShrink: 0, marginTop: SPACING.lg},
});
