import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {SPACING} from '../../../theme/tokens';
import {FontScaleCap} from '../../controls/app_text';
import {Button} from '../../controls/button';
import {Chip} from '../../controls/chip';
import {IconButton} from '../../controls/icon_button';
import {useStore} from '../../store_context';
import {Sheet} from '../sheet';
import {BoardChoices} from './board_choices';
import {ColorSwatches} from './color_swatches';
import {NoteInput} from './note_input';

export const NoteEditorSheet = observer(function NoteEditorSheet() {
  const {editor} = useStore();
  const sheetRef = useSheetRef();
  const [isChoosingBoard, setIsChoosingBoard] = useState(false);
  const noteCount = editor.lines.length;

  function saveAndClose() {
    if (editor.saveDraft()) {
      sheetRef.current.hide();
    }
  }

  function eraseAndClose() {
    editor.eraseNote();
    sheetRef.current.hide();
  }

  function selectBoard(boardId) {
    editor.selectBoard(boardId);
    setIsChoosingBoard(false);
  }

  function selectColor(colorId) {
    editor.selectColor(colorId);
    if (editor.isColorLocked(colorId)) {
      sheetRef.current.hide({needsPlus: true});
    }
  }

  return (
    <Sheet enableGesturesInScrollView={false}>
      <FontScaleCap>
        <View style={styles.header}>
          <Chip
            title={editor.board.name}
            icon={isChoosingBoard ? ChevronUp : ChevronDown}
            aria-label={`Board: ${editor.board.name}`}
            aria-expanded={isChoosingBoard}
            onPress={() => setIsChoosingBoard(!isChoosingBoard)}
          />
          <View style={styles.actions}>
            {editor.originalNote && (
              <IconButton
                icon={Trash}
                label="Delete"
                tone="destructive"
                onPress={eraseAndClose}
              />
            )}
            <Button
              title={noteCount > 1 ? `Save ${noteCount} notes` : 'Save'}
              isCompact
              disabled={editor.limitError !== null}
              onPress={saveAndClose}
              style={styles.save}
            />
          </View>
        </View>
        {isChoosingBoard && (
          <BoardChoices selectedId={editor.board.id} onSelect={selectBoard} />
        )}
        <NoteInput
          onSubmit={
            editor.originalNote ? saveAndClose : () => editor.saveDraft()
          }
        />
        {!isChoosingBoard && <ColorSwatches onSelect={selectColor} />}
      </FontScaleCap>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.xs,
  },
  actions: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  save: {minWidth: 82},
});
