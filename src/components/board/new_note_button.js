import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {RADII, SPACING} from '../../theme/tokens';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';

export function NewNoteButton({look}) {
  const {editor} = useStore();
  const backgroundColor = look.isDark ? look.inkColor : look.accentColor;
  return (
    <Touchable
      aria-label="New note"
      onPress={() => editor.openNewNote()}
      style={[styles.button, {backgroundColor}]}>
      <Plus size={30} strokeWidth={2.5} color={look.theme.surfaceColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADII.pill,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.25)',
  },
});
