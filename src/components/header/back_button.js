import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {IconButton} from '../controls/icon_button';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      size={28}
      onPress={() => navigation.goBack()}
    />
  );
}
