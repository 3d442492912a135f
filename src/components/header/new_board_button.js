import Plus from 'lucide-react-native/icons/plus';
import {MAX_BOARD_COUNT} from '../../utils/limits';
import {IconButton} from '../controls/icon_button';
import {promptBoardName} from '../sheets/prompts';
import {useStore} from '../store_context';

export function NewBoardButton() {
  const {boards, services} = useStore();

  async function createBoard() {
    if (!boards.canCreateBoard) {
      services.toast.showMessage(
        `You can have up to ${MAX_BOARD_COUNT} boards. Delete one first.`,
      );
      return;
    }
    const name = await promptBoardName({title: 'New board'});
    if (name) {
      boards.createBoard(name);
    }
  }

  return (
    <IconButton
      icon={Plus}
      label="New board"
      tone="accent"
      size={28}
      onPress={createBoard}
    />
  );
}
