import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import {Row} from '../../components/cells/row';
import {Card} from '../../components/layout/card';
import {Screen} from '../../components/layout/screen';

export function SettingsScreen({navigation}) {
  return (
    <Screen>
      <Card>
        <Row
          icon={LayoutDashboard}
          title="Widgets"
          subtitle="Cross off notes without opening the app"
          hasChevron
          onPress={() => navigation.navigate('WidgetHelp')}
        />
      </Card>
    </Screen>
  );
}
