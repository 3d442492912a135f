import {Platform} from 'react-native';
import {Screen} from '../../components/layout/screen';
import {ConfigurableWidget} from '../../components/widgets/configurable_widget';
import {SetupGuideCard} from '../../components/widgets/setup_guide_card';
import {getSetupGuides} from '../../components/widgets/setup_guides';

export function WidgetHelpScreen() {
  return (
    <Screen>
      <ConfigurableWidget />
      {getSetupGuides(Platform.OS).map(guide => (
        <SetupGuideCard key={guide.title} guide={guide} />
      ))}
    </Screen>
  );
}
