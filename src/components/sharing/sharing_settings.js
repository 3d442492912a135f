import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import {observer} from 'mobx-react-lite';
import {Row} from '../cells/row';
import {SwitchRow} from '../cells/switch_row';
import {Card} from '../layout/card';
import {useStore} from '../store_context';
import {promptDisplayName} from './display_name';
import {NotificationBanner} from './notification_banner';

export const SharingSettings = observer(function SharingSettings() {
  const {settings} = useStore();
  const {displayName, notifyAdded, notifyChecked} = settings.record;
  return (
    <>
      <Card footnote="People on your shared boards see it.">
        <Row
          icon={UserRound}
          title="Display name"
          value={displayName || 'Not set'}
          hasChevron
          onPress={() => promptDisplayName(settings, 'Save')}
        />
      </Card>
      <NotificationBanner />
      <Card
        title="Notifications from shared boards"
        footnote="While Squeaky is closed, they can take from 15 minutes to a few hours. If you force quit it, they wait until you open it.">
        <SwitchRow
          icon={ListPlus}
          title="Note added"
          isOn={notifyAdded}
          onChange={isOn => settings.editSettings({notifyAdded: isOn})}
        />
        <SwitchRow
          icon={ListChecks}
          title="Note checked"
          isOn={notifyChecked}
          onChange={isOn => settings.editSettings({notifyChecked: isOn})}
        />
      </Card>
    </>
  );
});
