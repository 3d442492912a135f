import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../../theme/tokens';
import {RadioChips} from '../../controls/radio_chips';
import {useStore} from '../../store_context';
import {OptionStrip} from './option_strip';

export const BoardChoices = observer(function BoardChoices({
  selectedId,
  onSelect,
}) {
  const {boards} = useStore();
  return (
    <OptionStrip label="Board" contentStyle={styles.choices}>
      <RadioChips
        options={boards.liveBoards.map(board => board.record)}
        selectedId={selectedId}
        onSelect={onSelect}
      />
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
