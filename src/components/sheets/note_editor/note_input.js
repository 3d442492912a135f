import {observer} from 'mobx-react-lite';
import {StyleSheet, TextInput, View} from 'react-native';
import {getMarkerColor} from '../../../theme/catalog';
import {MIN_TARGET_SIZE, SPACING, TYPOGRAPHY} from '../../../theme/tokens';
import {useColors} from '../../../theme/use_colors';
import {MAX_NOTE_LENGTH} from '../../../utils/limits';
import {isLineBreakTyped} from '../../../utils/pasted_list';
import {countCodePoints} from '../../../utils/text';
import {AppText} from '../../controls/app_text';
import {ErrorText} from '../../controls/error_text';
import {useStore} from '../../store_context';
import {useSheetFocus} from '../use_sheet_focus';

const COUNTER_MIN_LENGTH = MAX_NOTE_LENGTH - 40;

export const NoteInput = observer(function NoteInput({onSubmit}) {
  const {editor} = useStore();
  const colors = useColors();
  const inputRef = useSheetFocus();
  const length =
    editor.lines.length === 1 ? countCodePoints(editor.lines[0].text) : 0;

  // Some keyboards insert a line break for Return instead of submitting.
  function changeText(text) {
    if (isLineBreakTyped(editor.text, text)) {
      onSubmit();
    } else {
      editor.setText(text);
    }
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        aria-label="Note text"
        placeholder="Write a note"
        placeholderTextColor={colors.secondaryText}
        value={editor.text}
        onChangeText={changeText}
        onSubmitEditing={onSubmit}
        multiline
        submitBehavior="submit"
        returnKeyType={editor.originalNote ? 'done' : 'next'}
        style={[
          styles.input,
          {color: getMarkerColor(editor.colorId, colors.isDark)},
        ]}
      />
      <ErrorText message={editor.error} />
      {!editor.error && length >= COUNTER_MIN_LENGTH && (
        <AppText variant="caption" tone="secondaryText" align="right">
          {length}/{MAX_NOTE_LENGTH}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    flexShrink: 1,
    minHeight: 88,
    paddingHorizontal: SPACING.section,
    paddingBottom: SPACING.sm,
  },
  input: {
    ...TYPOGRAPHY.note,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 280,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
