import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {WidgetPreview} from '../../../src/components/widgets/widget_preview';
import {BoardPicker} from './board_picker';
import {Caption, CAPTION_COLOR} from './caption';
import {useWidgetConfig} from './use_widget_config';
import {useWidgetFiles} from './use_widget_files';

/** New widgets show the first board, the second board and all boards. */
function getDefaultBoardId(size, [firstBoard, secondBoard = firstBoard]) {
  return {small: firstBoard?.id, medium: secondBoard?.id, large: null}[size];
}

/** One widget with what the system provides: its files and its configuration. */
export function HostedWidget({size, widgetFiles, onOpenLink}) {
  const contents = useWidgetFiles(widgetFiles);
  const boards = contents?.snapshot?.boards ?? [];
  const [config, setConfig] = useWidgetConfig(
    widgetFiles.storage,
    size,
    getDefaultBoardId(size, boards),
  );
  const [isEditing, setIsEditing] = useState(false);

  function writeAction(action) {
    widgetFiles.writeActionFile(`${action.id}.json`, JSON.stringify(action));
  }

  function selectBoard(boardId) {
    if (boardId !== config.boardId) {
      setConfig({boardId, pageIndex: 0});
    }
    setIsEditing(false);
  }

  if (!contents || !config) {
    return null;
  }
  return (
    <View style={styles.widget}>
      <WidgetPreview
        {...contents}
        {...config}
        size={size}
        onPageIndexChange={pageIndex => setConfig({...config, pageIndex})}
        onAction={writeAction}
        onOpenLink={onOpenLink}
      />
      <Pressable
        role="button"
        aria-label={`Edit ${size} widget`}
        onPress={() => setIsEditing(true)}
        style={styles.editButton}>
        <Caption>Edit widget</Caption>
        <ChevronDown size={14} color={CAPTION_COLOR} />
      </Pressable>
      {isEditing && (
        <BoardPicker
          boards={boards}
          boardId={config.boardId}
          onSelect={selectBoard}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {alignItems: 'center'},
  editButton: {flexDirection: 'row', alignItems: 'center', gap: 2, padding: 5},
});
