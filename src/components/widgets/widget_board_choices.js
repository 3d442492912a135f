import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {ALL_BOARDS_TITLE} from '../../widgets/paging';
import {RadioChips} from '../controls/radio_chips';

/** One chip for all boards, whose id is null, and one for each of boards. */
export function WidgetBoardChoices({boards, boardId, onSelect}) {
  const choices = [{id: null, name: ALL_BOARDS_TITLE}, ...boards];
  return (
    <View role="radiogroup" aria-label="Board" style={styles.choices}>
      <RadioChips options={choices} selectedId={boardId} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
