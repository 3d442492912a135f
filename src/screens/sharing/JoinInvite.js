import {useMutation, useQuery} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {Button} from '../../components/controls/button';
import {ErrorText} from '../../components/controls/error_text';
import {Screen} from '../../components/layout/screen';
import {ensureDisplayName} from '../../components/sharing/display_name';
import {InvitationBoard} from '../../components/sharing/invitation_board';
import {
  AlreadyMember,
  InvalidInvite,
  LoadingInvite,
  OfflineInvite,
  UnavailableInvite,
} from '../../components/sharing/invite_states';
import {SharingFacts} from '../../components/sharing/sharing_facts';
import {useStore} from '../../components/store_context';
import {getErrorMessage} from '../../stores/sharing/error_messages';

export const JoinInviteScreen = observer(function JoinInviteScreen({
  navigation,
  route,
}) {
  const {boards, device, notifications, settings, sharing} = useStore();
  const {code} = route.params;
  const query = useQuery({
    queryKey: ['invite', code],
    queryFn: () => sharing.invites.fetchInvite(code),
    enabled: device.isOnline,
  });
  const invite = query.data;
  const joining = useMutation({
    mutationFn: () => sharing.invites.joinBoard(invite),
  });

  function openBoard(boardId) {
    boards.selectBoard(boardId);
    navigation.popTo('BoardPager');
    notifications.permission.requestPermission();
  }

  async function joinBoard() {
    if (await ensureDisplayName(settings)) {
      joining.mutate(undefined, {
        onSuccess: boardId => boardId && openBoard(boardId),
      });
    }
  }

  if (invite === null || joining.data === null) {
    return <InvalidInvite onClose={() => navigation.goBack()} />;
  }
  if (!invite && !device.isOnline) {
    return <OfflineInvite />;
  }
  if (!invite) {
    return query.isError ? (
      <UnavailableInvite error={query.error} onRetry={() => query.refetch()} />
    ) : (
      <LoadingInvite />
    );
  }
  if (invite.boardId) {
    return (
      <AlreadyMember
        boardName={invite.boardName}
        onOpen={() => openBoard(invite.boardId)}
      />
    );
  }
  const footer = (
    <>
      <ErrorText
        align="center"
        message={joining.error && getErrorMessage(joining.error)}
      />
      <Button title="Join" isBusy={joining.isPending} onPress={joinBoard} />
      <Button
        title="Decline"
        variant="plain"
        disabled={joining.isPending}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <InvitationBoard
        boardName={invite.boardName}
        inviterName={invite.inviterName}
      />
      <SharingFacts />
    </Screen>
  );
});
