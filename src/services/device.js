import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import Toast from 'react-native-simple-toast';

// The default reachability probe would call a third party's host.
NetInfo.configure({reachabilityShouldRun: () => false});

export const appState = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};

export const network = {
  // isConnected is null while the state is unknown.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

export const haptics = {playTap: () => trigger('impactLight')};

export const toast = {showMessage: message => Toast.show(message, Toast.LONG)};
