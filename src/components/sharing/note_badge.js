import CloudOff from 'lucide-react-native/icons/cloud-off';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {FONT_SCALE_CAP, SPACING} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {useStore} from '../store_context';
import {MemberInitial} from './member_initial';

/** Marks a note that the server rejected, or that another member wrote. */
export const NoteBadge = observer(function NoteBadge({board, note}) {
  const {sharing} = useStore();
  const color = board.look.secondaryInkColor;

  if (sharing.isNoteRejected(note)) {
    return (
      <View style={styles.mark}>
        <CloudOff size={16} color={color} />
        <AppText
          variant="caption"
          maxFontSizeMultiplier={FONT_SCALE_CAP}
          style={{color}}>
          Not shared
        </AppText>
      </View>
    );
  }

  const writer = sharing.members
    .getKnownMembers(board.id)
    .find(member => member.id === note.createdBy);
  if (!writer || writer.id === board.membership.memberId) {
    return null;
  }
  return (
    <MemberInitial
      role="img"
      aria-label={`Written by ${writer.displayName}`}
      name={writer.displayName}
      color={color}
      size={22}
    />
  );
});

const styles = StyleSheet.create({
  mark: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
