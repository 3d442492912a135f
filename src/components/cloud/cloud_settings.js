import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import {observer} from 'mobx-react-lite';
import {ActionRow} from '../cells/action_row';
import {Card} from '../layout/card';
import {useStore} from '../store_context';
import {PROVIDERS} from './status_text';
import {SyncStatus} from './sync_status';

function getMainAction(cloud, provider) {
  if (cloud.canConnect) {
    return {
      icon: CloudUpload,
      title: `Connect ${provider.name}`,
      onPress: cloud.connectAccount,
    };
  }
  if (cloud.status === 'account_changed') {
    // The answer applies to this account, even if it changes while the sheet is open.
    const accountId = cloud.newAccountId;
    return {
      icon: CloudUpload,
      title: 'Sync with this account',
      confirmation: {
        title: `Sync with this ${provider.account}?`,
        message:
          'The boards on this device, shared ones too, will be added to it, and its boards will appear here. Anyone who uses that account will see them.',
        confirmLabel: 'Combine boards',
        cancelLabel: 'Not now',
      },
      onPress: () => cloud.acceptAccount(accountId),
    };
  }
  return {icon: RefreshCw, title: 'Sync now', onPress: cloud.recheckFiles};
}

export const CloudSettings = observer(function CloudSettings() {
  const {cloud, services} = useStore();
  const provider = PROVIDERS[services.cloudStorage.provider];
  return (
    <Card
      title={`${provider.name} sync`}
      footnote={`Boards sync between your ${provider.devices} on the same ${provider.account}.`}>
      <SyncStatus provider={provider} />
      <ActionRow {...getMainAction(cloud, provider)} />
      {cloud.canDisconnect && (
        <ActionRow
          icon={Unplug}
          title={`Disconnect ${provider.name}`}
          tone="destructive"
          confirmation={{
            title: `Disconnect ${provider.name}?`,
            message: `Your boards stay on this device and in ${provider.name}, but changes will stop syncing.`,
            confirmLabel: 'Disconnect',
            isDestructive: true,
          }}
          onPress={cloud.disconnectAccount}
        />
      )}
    </Card>
  );
});
