import {reaction} from 'mobx';
import {addDisposer} from 'mobx-state-tree';
import {Base} from './models/Base';

/** Whether the app is in the foreground and the device is online. */
export const Device = Base.named('Device')
  .volatile(self => ({
    isForeground: self.services.appState.isForeground(),
    isOnline: true,
  }))
  .actions(self => {
    function addTransitionListener(predicate, listener) {
      addDisposer(
        self,
        reaction(predicate, isTrue => isTrue && listener()),
      );
    }

    return {
      startObserving() {
        addDisposer(self, self.services.appState.subscribe(self.setForeground));
        addDisposer(self, self.services.network.subscribe(self.setOnline));
      },

      setForeground(isForeground) {
        self.isForeground = isForeground;
      },

      setOnline(isOnline) {
        self.isOnline = isOnline;
      },

      addForegroundListener(listener) {
        addTransitionListener(() => self.isForeground, listener);
      },

      addBackgroundListener(listener) {
        addTransitionListener(() => !self.isForeground, listener);
      },

      addReconnectListener(listener) {
        addTransitionListener(() => self.isOnline, listener);
      },
    };
  });
