import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {chooseMenuItem, promptBoardName} from '../../components/sheets/prompts';
import {deleteSharedBoard} from '../sharing/delete_shared_board';

async function renameBoard({boards}, {id, name: initialText}) {
  const name = await promptBoardName({title: 'Rename board', initialText});
  if (name) {
    boards.getLiveBoard(id)?.editBoard({name});
  }
}

function eraseBoard({boards, services}, board) {
  boards.eraseBoard(board);
  services.toast.showMessage(`“${board.name}” is in Recently Erased`);
}

/** Shows the "…" menu of a board and carries out the user's choice. */
export async function showBoardMenu(store, {id, name}) {
  const {canEraseBoard} = store.boards;
  const choice = await chooseMenuItem({
    title: name,
    items: [
      {id: 'rename', icon: Pencil, title: 'Rename'},
      {
        id: 'erase',
        icon: Trash,
        title: 'Delete',
        subtitle: canEraseBoard ? null : 'Your last board can’t be deleted.',
        tone: 'destructive',
        disabled: !canEraseBoard,
      },
    ],
  });

  // Sync can remove the board while a sheet is open.
  const board = store.boards.getLiveBoard(id);
  if (board && choice === 'rename') {
    await renameBoard(store, board);
  } else if (board && choice === 'erase') {
    await (board.isShared ? deleteSharedBoard : eraseBoard)(store, board);
  }
}
