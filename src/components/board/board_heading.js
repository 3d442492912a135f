import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {FONT_SCALE_CAP, SPACING} from '../../theme/tokens';
import {BoardTitle} from '../artwork/board_title';
import {AppText} from '../controls/app_text';

export const BoardHeading = observer(function BoardHeading({board}) {
  return (
    <View style={styles.heading}>
      <BoardTitle text={board.name} look={board.look} numberOfLines={2} />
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
      maxFontSizeMultiplier={FONT_SCALE_CAP}
      style={{color: board.look.secondaryInkColor}}>
      {board.summary}
    </AppText>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.section,
  },
});
