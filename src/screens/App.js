import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {StoreContext} from '../components/store_context';
import {useColors} from '../theme/use_colors';
import {ErrorBoundary} from './launch/ErrorBoundary';
import {LaunchGate} from './launch/LaunchGate';
import {RootStack} from './stacks/RootStack';

export function App({store}) {
  const colors = useColors();
  return (
    <StoreContext value={store}>
      <GestureHandlerRootView
        style={[styles.root, {backgroundColor: colors.background}]}>
        <SafeAreaProvider>
          <ErrorBoundary>
            <LaunchGate>
              <RootStack />
            </LaunchGate>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
