import {useQuery} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator} from 'react-native';
import {getErrorMessage} from '../../stores/sharing/error_messages';
import {useColors} from '../../theme/use_colors';
import {formatCount} from '../../utils/text';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {Banner} from '../layout/banner';
import {Card} from '../layout/card';
import {useStore} from '../store_context';
import {MemberRow} from './member_row';

function LoadingCard() {
  const colors = useColors();
  return (
    <Card>
      <Row
        leading={<ActivityIndicator aria-hidden color={colors.accent} />}
        title="Loading people…"
        tone="secondaryText"
      />
    </Card>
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

  return (
    <>
      {isReachable && query.isError && (
        <Banner message={getErrorMessage(query.error)}>
          <Button
            title="Try again"
            variant="plain"
            isCompact
            onPress={() => query.refetch()}
          />
        </Banner>
      )}
      {members.length === 0 && query.isFetching && <LoadingCard />}
      {members.length > 0 && (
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
      )}
    </>
  );
});
