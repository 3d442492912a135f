import SquarePen from 'lucide-react-native/icons/square-pen';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppIconArt} from '../../../src/components/artwork/app_icon_art';
import {SPACING} from '../../../src/theme/tokens';
import {getBoardLink, getNewNoteLink} from '../../../src/widgets/links';
import {Caption, CAPTION_COLOR} from './caption';

const ICON_SIZE = 58;

/** The app's icon, and the action of the Lock Screen and Quick Settings. */
export function Shortcuts({onOpenLink}) {
  return (
    <View style={styles.shortcuts}>
      <Pressable
        role="link"
        onPress={() => onOpenLink(getBoardLink(null))}
        style={styles.shortcut}>
        <AppIconArt iconId="classic" size={ICON_SIZE} />
        <Caption>Squeaky</Caption>
      </Pressable>
      <Pressable
        role="link"
        onPress={() => onOpenLink(getNewNoteLink(null))}
        style={styles.shortcut}>
        <View style={styles.control}>
          <SquarePen size={26} color={CAPTION_COLOR} />
        </View>
        <Caption>New note</Caption>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-around',
  },
  shortcut: {alignItems: 'center', gap: SPACING.xs},
  control: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: ICON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
  },
});
