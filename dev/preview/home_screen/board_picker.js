import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {WidgetBoardChoices} from '../../../src/components/widgets/widget_board_choices';
import {RADII, SPACING, TYPOGRAPHY} from '../../../src/theme/tokens';
import {useColors} from '../../../src/theme/use_colors';

/** Stands in for the system's "Edit Widget" dialog. */
export function BoardPicker({onClose, ...choiceProps}) {
  const colors = useColors();
  return (
    <Modal transparent onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView
          style={[styles.dialog, {backgroundColor: colors.background}]}
          contentContainerStyle={styles.content}>
          <Text role="heading" style={[styles.title, {color: colors.text}]}>
            Choose a board
          </Text>
          <WidgetBoardChoices {...choiceProps} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    borderRadius: RADII.sheet,
  },
  content: {gap: SPACING.lg, padding: SPACING.xl},
  title: TYPOGRAPHY.headline,
});
