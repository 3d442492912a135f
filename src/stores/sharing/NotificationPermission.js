import {flow} from 'mobx-state-tree';
import {Base} from '../models/Base';

const STATE_KEY = 'notificationPermission';

/** Whether the system lets the app notify, and what the user has been asked. */
export const NotificationPermission = Base.named('NotificationPermission')
  .volatile(() => ({
    isGranted: true,
    wasRequested: false,
    isBannerDismissed: false,
  }))
  .views(self => ({
    /** Whether the system blocks notifications that the user has turned on. */
    get isBlocking() {
      const {notifyAdded, notifyChecked} = self.root.settings.record;
      return (
        !self.isGranted &&
        (notifyAdded || notifyChecked) &&
        self.root.sharing.sharedBoards.length > 0
      );
    },
  }))
  .actions(self => {
    const {notifier} = self.services;

    function saveState() {
      const {wasRequested, isBannerDismissed} = self;
      self.root.database.setValue(STATE_KEY, {wasRequested, isBannerDismissed});
    }

    return {
      loadState: flow(function* () {
        const state = yield self.root.database.readValue(STATE_KEY);
        self.wasRequested = state?.wasRequested ?? false;
        self.isBannerDismissed = state?.isBannerDismissed ?? false;
      }),

      checkPermission: flow(function* () {
        self.isGranted = yield notifier.hasPermission().catch(() => false);
      }),

      /** Shows the system's prompt, once per installation. Never rejects. */
      requestPermission: flow(function* () {
        if (!self.wasRequested) {
          self.isGranted = yield notifier
            .requestPermission()
            .catch(() => false);
          self.wasRequested = true;
          saveState();
        }
      }),

      /** Opens the system's settings if its prompt has already been answered. */
      enableNotifications() {
        return self.wasRequested
          ? notifier.openSettings()
          : self.requestPermission();
      },

      dismissBanner() {
        self.isBannerDismissed = true;
        saveState();
      },
    };
  });
