import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {ALL_BOARDS_TITLE} from '../../widgets/paging';
import {Chip} from '../controls/chip';

/** One chip for all boards, whose id is null, and one for each of boards. */
export function WidgetBoardChoices({boards, boardId, onSelect}) {
  const choices = [{id: null, name: ALL_BOARDS_TITLE}, ...boards];
  return (
    <View role="radiogroup" aria-label="Board" style={styles.choices}>
      {choices.map(({id, name}) => (
        <Chip
          key={id}
          role="radio"
          aria-checked={id === boardId}
          title={name}
          isSelected={id === boardId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
