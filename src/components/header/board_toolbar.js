import {useNavigation} from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';

export const BoardToolbar = observer(function BoardToolbar({board}) {
  const {navigate} = useNavigation();
  const color = board.look.inkColor;
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={LayoutGrid}
        label="Boards"
        color={color}
        onPress={() => navigate('Boards')}
      />
      <View style={styles.spacer} />
      <IconButton
        icon={board.isShared ? Users : UserPlus}
        label="Share"
        color={color}
        onPress={() => navigate('ShareBoard', {boardId: board.id})}
      />
      <IconButton
        icon={Palette}
        label="Appearance"
        color={color}
        onPress={() => navigate('Appearance', {boardId: board.id})}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        color={color}
        onPress={() => navigate('Settings')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', paddingHorizontal: SPACING.sm},
  spacer: {flex: 1},
});
