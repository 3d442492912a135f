/** What the invitation screen shows when it has no board to offer. */
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {ActivityIndicator} from 'react-native';
import {
  getErrorMessage,
  OFFLINE_MESSAGE,
} from '../../stores/sharing/error_messages';
import {useColors} from '../../theme/use_colors';
import {Button} from '../controls/button';
import {EmptyState} from '../layout/empty_state';
import {Screen} from '../layout/screen';

function InviteState(props) {
  return (
    <Screen>
      <EmptyState {...props} />
    </Screen>
  );
}

export function LoadingInvite() {
  const colors = useColors();
  return (
    <InviteState
      icon={Ticket}
      title="One moment"
      message="Opening your invitation…">
      <ActivityIndicator color={colors.accent} />
    </InviteState>
  );
}

export function InvalidInvite({onClose}) {
  return (
    <InviteState
      icon={TicketX}
      title="This invitation is no longer valid"
      message="A link works for 7 days. Ask the board’s owner for a new one.">
      <Button title="Back to my boards" onPress={onClose} />
    </InviteState>
  );
}

export function OfflineInvite() {
  return (
    <InviteState
      icon={WifiOff}
      title={OFFLINE_MESSAGE}
      message="Your invitation opens as soon as you’re back online."
    />
  );
}

export function UnavailableInvite({error, onRetry}) {
  return (
    <InviteState
      icon={CloudAlert}
      title="Couldn’t open the invitation"
      message={getErrorMessage(error)}>
      <Button title="Try again" onPress={onRetry} />
    </InviteState>
  );
}

export function AlreadyMember({boardName, onOpen}) {
  return (
    <InviteState
      icon={CircleCheck}
      title="You’re already on this board"
      message={`“${boardName}” is with your other boards.`}>
      <Button title="Open board" onPress={onOpen} />
    </InviteState>
  );
}
