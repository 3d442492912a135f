import {StyleSheet, View} from 'react-native';
import {useSheetRef} from 'react-native-actions-sheet';
import {SPACING} from '../../theme/tokens';
import {Button} from '../controls/button';
import {DialogSheet} from './sheet';

export function ConfirmSheet({payload}) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = payload;
  const sheetRef = useSheetRef();
  return (
    <DialogSheet title={title} message={message}>
      <View style={styles.buttons}>
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          onPress={() => sheetRef.current.hide(true)}
        />
        <Button
          title={cancelLabel}
          variant="plain"
          onPress={() => sheetRef.current.hide()}
        />
      </View>
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: SPACING.xs, marginTop: SPACING.sm},
});
