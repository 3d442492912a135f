import {useMutation} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../stores/sharing/error_messages';
import {getMarkerColor} from '../../theme/catalog';
import {useColors} from '../../theme/use_colors';
import {formatDay} from '../../utils/time';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {confirmAction} from '../sheets/prompts';
import {useStore} from '../store_context';
import {MemberInitial} from './member_initial';

const COLOR_IDS = ['blue', 'green', 'purple', 'orange', 'pink', 'teal'];

function RemoveButton({boardId, member: {id, displayName}}) {
  const {services, sharing} = useStore();
  const removal = useMutation({
    mutationFn: () => sharing.members.removeMember(boardId, id),
    onError: error => services.toast.showMessage(getErrorMessage(error)),
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message:
        'They lose the board, and their notes stay on it. Invite links that you’ve sent stop working.',
      confirmLabel: 'Remove from board',
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return (
    <Button
      title="Remove"
      aria-label={`Remove ${displayName}`}
      variant="plainDestructive"
      isCompact
      isBusy={removal.isPending}
      onPress={confirmRemoval}
      style={styles.button}
    />
  );
}

export function MemberRow({boardId, member, index, isUser, canRemove}) {
  const {clock} = useStore().services;
  const {isDark} = useColors();
  const {displayName, role, joinedAt} = member;
  const color = getMarkerColor(COLOR_IDS[index % COLOR_IDS.length], isDark);
  return (
    <Row
      leading={
        <MemberInitial aria-hidden name={displayName} color={color} size={38} />
      }
      title={isUser ? `${displayName} (you)` : displayName}
      subtitle={
        role === 'owner'
          ? 'Owner'
          : `Joined ${formatDay(joinedAt, clock.now())}`
      }>
      {canRemove && !isUser && (
        <RemoveButton boardId={boardId} member={member} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({button: {paddingHorizontal: 0}});
