import {useQuery} from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme/use_colors';
import {formatCount} from '../../utils/text';
import {Row} from '../cells/row';
import {Card} from '../layout/card';
import {useStore} from '../store_context';
import {MemberRow} from './member_row';

function MissingMembersRow({isFetching, onRetry}) {
  const colors = useColors();
  return isFetching ? (
    <Row
      leading={<ActivityIndicator aria-hidden color={colors.accent} />}
      title="Loading people…"
      tone="secondaryText"
    />
  ) : (
    <Row
      icon={Users}
      title="Couldn’t load who’s here"
      subtitle="Tap to try again"
      onPress={onRetry}
    />
  );
}

/** The server's list of members, or until it answers, those of the last sync. */
export const MemberList = observer(function MemberList({
  boardId,
  membership,
  isReachable,
}) {
  const {sharing} = useStore();
  const knownMembers = sharing.members.getKnownMembers(boardId);
  const query = useQuery({
    // The key changes, and the list is refetched, when sync sees a change.
    queryKey: ['members', membership.sharedBoardId, knownMembers],
    queryFn: () => sharing.members.fetchMembers(boardId),
    enabled: isReachable,
  });
  const members = query.data ?? knownMembers;

  if (members.length === 0) {
    return (
      <Card>
        <MissingMembersRow
          isFetching={query.isFetching}
          onRetry={() => query.refetch()}
        />
      </Card>
    );
  }
  return (
    <Card title={formatCount(members.length, 'person', 'people')}>
      {members.map((member, index) => (
        <MemberRow
          key={member.id}
          boardId={boardId}
          member={member}
          index={index}
          isUser={member.id === membership.memberId}
          canRemove={isReachable && membership.role === 'owner'}
        />
      ))}
    </Card>
  );
});
