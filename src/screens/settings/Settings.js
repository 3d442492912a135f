import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import {Row} from '../../components/cells/row';
import {CloudSettings} from '../../components/cloud/cloud_settings';
import {PrivacyText} from '../../components/cloud/privacy_text';
import {Card} from '../../components/layout/card';
import {Screen} from '../../components/layout/screen';
import {PlusSettings} from '../../components/plus/plus_settings';
import {SharingSettings} from '../../components/sharing/sharing_settings';

export function SettingsScreen({navigation}) {
  return (
    <Screen>
      <SharingSettings />
      <CloudSettings />
      <Card>
        <Row
          icon={LayoutDashboard}
          title="Widgets"
          subtitle="Cross off notes without opening the app"
          hasChevron
          onPress={() => navigation.navigate('WidgetHelp')}
        />
        <PlusSettings />
      </Card>
      <Card title="Privacy">
        <PrivacyText />
      </Card>
    </Screen>
  );
}
