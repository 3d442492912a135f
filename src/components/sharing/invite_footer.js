import {useMutation} from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import {getErrorMessage} from '../../stores/sharing/error_messages';
import {formatInviteCode} from '../../stores/sharing/invite_code';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {ErrorText} from '../controls/error_text';
import {confirmAction} from '../sheets/prompts';
import {useStore} from '../store_context';
import {ensureDisplayName} from './display_name';

/** Without the user's cloud, a reinstall on Android loses the owner's token. */
async function offerCloudAtFirstShare({cloud, sharing}) {
  const ownsSharedBoard = sharing.sharedBoards.some(
    ({membership}) => membership.role === 'owner',
  );
  if (ownsSharedBoard || !cloud.canConnect) {
    return;
  }
  const isAccepted = await confirmAction({
    title: 'Connect Google Drive?',
    message:
      'It keeps you the owner of this board if you reinstall Squeaky or change phones.',
    confirmLabel: 'Connect',
    cancelLabel: 'Not now',
  });
  if (isAccepted) {
    await cloud.connectAccount();
  }
}

function getInviteText(boardName, {url, code}) {
  return `Join “${boardName}” on Squeaky: ${url}\nOr use the code ${formatInviteCode(code)}.`;
}

export function InviteFooter({record, disabled}) {
  const store = useStore();
  const invitation = useMutation({
    async mutationFn() {
      const invite = await store.sharing.invites.createInvite(record.id);
      await store.notifications.permission.requestPermission();
      return invite;
    },
  });

  async function sendInvite() {
    if (await ensureDisplayName(store.settings)) {
      await offerCloudAtFirstShare(store);
      invitation.mutate(undefined, {
        onSuccess: invite =>
          store.services.shareSheet.shareText(
            getInviteText(record.name, invite),
          ),
      });
    }
  }

  return (
    <>
      {invitation.error && !disabled ? (
        <ErrorText align="center" message={getErrorMessage(invitation.error)} />
      ) : (
        <AppText variant="caption" tone="secondaryText" align="center">
          A link works for 7 days. No sign-up needed.
        </AppText>
      )}
      <Button
        title="Invite with a link"
        icon={Link}
        isBusy={invitation.isPending}
        disabled={disabled}
        onPress={sendInvite}
      />
    </>
  );
}
