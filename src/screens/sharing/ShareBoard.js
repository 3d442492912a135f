import WifiOff from 'lucide-react-native/icons/wifi-off';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {Banner} from '../../components/layout/banner';
import {Screen} from '../../components/layout/screen';
import {BoardIntro} from '../../components/sharing/board_intro';
import {EndMembershipCard} from '../../components/sharing/end_membership_card';
import {InviteFooter} from '../../components/sharing/invite_footer';
import {MemberList} from '../../components/sharing/member_list';
import {NotificationBanner} from '../../components/sharing/notification_banner';
import {SharingFacts} from '../../components/sharing/sharing_facts';
import {useStore} from '../../components/store_context';
import {
  NO_ACCESS_MESSAGE,
  OFFLINE_MESSAGE,
} from '../../stores/sharing/error_messages';

export const ShareBoardScreen = observer(function ShareBoardScreen({
  navigation,
  route,
}) {
  const {boards, device, sharing} = useStore();
  const board = boards.getLiveBoard(route.params.boardId);

  useEffect(() => {
    if (!board) {
      navigation.popTo('BoardPager');
    }
  }, [board, navigation]);

  if (!board) {
    return null;
  }
  const {membership, record} = board;
  const isAccessLost =
    board.isShared && sharing.members.isAccessLost(membership);
  const isReachable = device.isOnline && !isAccessLost;
  const canInvite = membership?.role !== 'member';
  return (
    <Screen
      footer={
        canInvite && <InviteFooter record={record} disabled={!isReachable} />
      }>
      <BoardIntro
        look={board.look}
        title={board.name}
        notes={board.notes}
        message={
          board.isShared
            ? 'Everyone here can write, cross off and erase notes.'
            : 'Only you can see this board. Invite family or coworkers to join you.'
        }
      />
      {!device.isOnline && <Banner icon={WifiOff} message={OFFLINE_MESSAGE} />}
      {isAccessLost && <Banner message={NO_ACCESS_MESSAGE} />}
      {board.isShared ? (
        <>
          <MemberList
            boardId={board.id}
            membership={membership}
            isReachable={isReachable}
          />
          <NotificationBanner />
          <EndMembershipCard record={record} />
        </>
      ) : (
        <SharingFacts />
      )}
    </Screen>
  );
});
