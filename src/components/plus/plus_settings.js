import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {observer} from 'mobx-react-lite';
import {Row} from '../cells/row';
import {useStore} from '../store_context';

export const PlusSettings = observer(function PlusSettings() {
  const {plus} = useStore();
  const navigation = useNavigation();
  return (
    <Row
      icon={Sparkles}
      title="Squeaky Plus"
      subtitle={
        plus.isOwned ? 'Unlocked. Thank you!' : 'More looks and colors, no ads'
      }
      hasChevron
      onPress={() => navigation.navigate('Plus')}
    />
  );
});
