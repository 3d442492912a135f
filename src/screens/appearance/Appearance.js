import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {observer} from 'mobx-react-lite';
import {useLayoutEffect} from 'react';
import {LookPicker} from '../../components/appearance/look_picker';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen} from '../../components/layout/screen';
import {useOpenPlus} from '../../components/plus/use_open_plus';
import {useStore} from '../../components/store_context';

export const AppearanceScreen = observer(function AppearanceScreen({
  navigation,
  route,
}) {
  const {boardId} = route.params;
  const {appearance, services} = useStore();
  const openPlus = useOpenPlus(applySelection);

  useLayoutEffect(() => {
    appearance.startPreview(boardId);
    return appearance.endPreview;
  }, [appearance, boardId]);

  function showBoards() {
    navigation.popTo('BoardPager');
  }

  async function applySelection() {
    const result = await appearance.applySelection();
    if (result === 'needsPlus') {
      openPlus();
    } else if (result === 'iconFailed') {
      services.toast.showMessage('The icon didn’t change. Try again.');
    } else {
      showBoards();
    }
  }

  if (appearance.boardId !== boardId) {
    return null;
  }
  if (!appearance.board) {
    return (
      <Screen>
        <EmptyState
          icon={SquareDashed}
          title="This board is gone"
          message="It was deleted on another device, or is no longer shared with you.">
          <Button title="Back to my boards" onPress={showBoards} />
        </EmptyState>
      </Screen>
    );
  }
  return <LookPicker onApply={applySelection} />;
});
