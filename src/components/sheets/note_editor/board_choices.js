import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../theme/tokens';
import {Chip} from '../../controls/chip';
import {useStore} from '../../store_context';
import {OptionStrip} from './option_strip';

export const BoardChoices = observer(function BoardChoices({
  selectedId,
  onSelect,
}) {
  const {boards} = useStore();
  return (
    <OptionStrip label="Board" contentStyle={styles.choices}>
      {boards.liveBoards.map(board => (
        <Chip
          key={board.id}
          role="radio"
          title={board.name}
          isSelected={board.id === selectedId}
          aria-checked={board.id === selectedId}
          onPress={() => onSelect(board.id)}
        />
      ))}
    </OptionStrip>
  );
});

const styles = StyleSheet.create({
  choices: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.xs,
  },
});
