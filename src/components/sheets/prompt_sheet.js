import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {RADII, SPACING, TYPOGRAPHY} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {normalizeText} from '../../utils/text';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {ErrorText} from '../controls/error_text';
import {DialogSheet} from './sheet';
import {useSheetFocus} from './use_sheet_focus';

/** The text of dismissed prompts, which returns when the same prompt opens. */
const draftsByKey = new Map();

export function PromptSheet({payload}) {
  const {
    title,
    message,
    label,
    initialText = '',
    submitLabel = 'Save',
    getError,
    inputProps,
  } = payload;
  const colors = useColors();
  const sheetRef = useSheetRef();
  const inputRef = useSheetFocus();
  const draftKey = `${title}:${initialText}`;
  const [text, setText] = useState(draftsByKey.get(draftKey) || initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getError(text);
  const visibleError = hasSubmitted && error;

  function changeText(nextText) {
    setText(nextText);
    draftsByKey.set(draftKey, nextText);
  }

  function submitText() {
    setHasSubmitted(true);
    if (!error) {
      draftsByKey.delete(draftKey);
      sheetRef.current.hide(normalizeText(text));
    }
  }

  return (
    <DialogSheet title={title} message={message}>
      <View style={styles.field}>
        <AppText variant="captionBold" tone="secondaryText">
          {label}
        </AppText>
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          submitBehavior="submit"
          returnKeyType="done"
          style={[
            styles.input,
            {
              color: colors.text,
              backgroundColor: colors.background,
              borderColor: visibleError ? colors.destructive : colors.accent,
            },
          ]}
        />
        <ErrorText message={visibleError} />
      </View>
      <Button title={submitLabel} onPress={submitText} />
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6, marginBottom: SPACING.xs},
  input: {
    ...TYPOGRAPHY.body,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
