import {useNavigation} from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import {
  getInviteCodeError,
  parseInviteCode,
} from '../../stores/sharing/invite_code';
import {Row} from '../cells/row';
import {promptText} from '../sheets/prompts';

export function JoinWithCodeRow() {
  const navigation = useNavigation();

  async function promptCode() {
    const text = await promptText({
      title: 'Join with a code',
      message: 'Ask the board’s owner for an invitation.',
      label: 'Invite code or link',
      submitLabel: 'Continue',
      getError: getInviteCodeError,
      inputProps: {autoCapitalize: 'characters', autoCorrect: false},
    });
    if (text) {
      navigation.navigate('JoinInvite', {code: parseInviteCode(text)});
    }
  }

  return (
    <Row
      icon={Ticket}
      title="Join with a code"
      hasChevron
      onPress={promptCode}
    />
  );
}
