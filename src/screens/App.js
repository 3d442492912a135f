import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {StoreContext} from '../components/store_context';
import {useColors} from '../theme/use_colors';
import {ErrorBoundary} from './launch/ErrorBoundary';
import {LaunchGate} from './launch/LaunchGate';
import {RootStack} from './stacks/RootStack';

// Screens take the online state from the device store, and never reuse an
// answer from an earlier visit.
const QUERY_CONFIG = {
  defaultOptions: {
    queries: {gcTime: 0, networkMode: 'always', retry: 1},
    mutations: {networkMode: 'always'},
  },
};

export function App({store}) {
  const colors = useColors();
  const [queryClient] = useState(() => new QueryClient(QUERY_CONFIG));
  return (
    <StoreContext value={store}>
      <GestureHandlerRootView
        style={[styles.root, {backgroundColor: colors.background}]}>
        <SafeAreaProvider>
          <ErrorBoundary>
            <LaunchGate>
              <QueryClientProvider client={queryClient}>
                <RootStack />
              </QueryClientProvider>
            </LaunchGate>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreContext>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
