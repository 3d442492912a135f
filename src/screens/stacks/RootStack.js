import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';
import {BackButton} from '../../components/header/back_button';
import {NewBoardButton} from '../../components/header/new_board_button';
import {DoubleTapGuard} from '../../components/layout/double_tap_guard';
import {AdHost} from '../../components/plus/ad_host';
import '../../components/sheets/sheets';
import {resetSheetStack} from '../../components/sheets/prompts';
import {TYPOGRAPHY} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';
import {AppearanceScreen} from '../appearance/Appearance';
import {BoardPagerScreen} from '../boards/BoardPager';
import {BoardsScreen} from '../boards/Boards';
import {RecentlyErasedScreen} from '../erased/RecentlyErased';
import {PlusScreen} from '../plus/Plus';
import {SettingsScreen} from '../settings/Settings';
import {WidgetHelpScreen} from '../settings/WidgetHelp';
import {JoinInviteScreen} from '../sharing/JoinInvite';
import {ShareBoardScreen} from '../sharing/ShareBoard';

const Stack = createNativeStackNavigator();

const renderBackButton = () => <BackButton />;
const renderNewBoardButton = () => <NewBoardButton />;

function createNavigationTheme(colors) {
  return {
    ...DefaultTheme,
    dark: colors.isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
    },
  };
}

export function RootStack() {
  const colors = useColors();
  const [routeKey, setRouteKey] = useState(null);
  useEffect(() => resetSheetStack, []);

  const screenOptions = {
    headerLeft: renderBackButton,
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTitleStyle: TYPOGRAPHY.headline,
    statusBarStyle: colors.isDark ? 'light' : 'dark',
  };
  return (
    <NavigationContainer
      theme={createNavigationTheme(colors)}
      onStateChange={({routes, index}) => setRouteKey(routes[index].key)}>
      <SheetProvider>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen
            name="BoardPager"
            component={BoardPagerScreen}
            options={{title: 'Squeaky', headerShown: false}}
          />
          <Stack.Screen
            name="Boards"
            component={BoardsScreen}
            options={{headerRight: renderNewBoardButton}}
          />
          <Stack.Screen
            name="RecentlyErased"
            component={RecentlyErasedScreen}
            options={{title: 'Recently Erased'}}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="WidgetHelp"
            component={WidgetHelpScreen}
            options={{title: 'Widgets'}}
          />
          <Stack.Screen
            name="ShareBoard"
            component={ShareBoardScreen}
            options={{title: 'Share board'}}
          />
          <Stack.Screen
            name="JoinInvite"
            component={JoinInviteScreen}
            options={{title: 'Invitation'}}
          />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen
            name="Plus"
            component={PlusScreen}
            options={{headerTitle: ''}}
          />
        </Stack.Navigator>
        {routeKey && <DoubleTapGuard key={routeKey} />}
        <AdHost />
      </SheetProvider>
    </NavigationContainer>
  );
}
