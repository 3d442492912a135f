import {addDisposer, types} from 'mobx-state-tree';
import {Base} from './models/Base';
import {
  addEventToGroups,
  createNotification,
  isEventEnabled,
} from './sharing/event_groups';
import {NotificationPermission} from './sharing/NotificationPermission';

const HISTORY_KEY = 'notificationHistory';

/** After a restart, only events that were pushed ahead of the cursor can repeat. */
const STORED_EVENT_ID_COUNT = 200;

/** Turns other members' activity into local notifications, once per event. */
export const Notifications = Base.named('Notifications')
  .props({permission: types.optional(NotificationPermission, {})})
  .actions(self => {
    const {notifier, pushGateway} = self.services;
    let seenEventIds = new Set();
    let groups = [];

    function shouldNotify(event) {
      const {credentials, settings, sharing} = self.root;
      return (
        !seenEventIds.has(event.id) &&
        isEventEnabled(event, settings.record) &&
        sharing.findLiveBoard(event.sharedBoardId) &&
        !credentials.records.some(({memberId}) => memberId === event.actorId)
      );
    }

    /** Records events and returns one notification for each group they change. */
    function recordEvents(events) {
      const shownIds = groups.map(group => group.id);
      const updatesByGroupId = new Map();
      for (const event of events) {
        seenEventIds.add(event.id);
        groups = addEventToGroups(groups, event);
        const group = groups.at(-1);
        updatesByGroupId.set(group.id, {group, event});
      }
      self.root.database.setValue(HISTORY_KEY, {
        eventIds: Array.from(seenEventIds).slice(-STORED_EVENT_ID_COUNT),
        groups,
      });
      return Array.from(updatesByGroupId.values(), ({group, event}) => {
        const board = self.root.sharing.findLiveBoard(event.sharedBoardId);
        const isSilent = shownIds.includes(group.id);
        return {...createNotification(group, event, board), isSilent};
      });
    }

    return {
      async loadState() {
        const [history] = await Promise.all([
          self.root.database.readValue(HISTORY_KEY),
          self.permission.loadState(),
        ]);
        seenEventIds = new Set(history?.eventIds);
        groups = history?.groups ?? [];
      },

      startDelivery() {
        const {device, links} = self.root;
        addDisposer(self, notifier.subscribe(links.openUrl));
        addDisposer(
          self,
          pushGateway.onReceive(event => self.showEvents([event])),
        );
        device.addForegroundListener(self.permission.checkPermission);
        self.permission.checkPermission();
      },

      /** Never rejects: a notification that the system refuses is dropped. */
      async showEvents(events) {
        const newEvents = events.filter(shouldNotify);
        if (newEvents.length > 0) {
          await Promise.allSettled(
            recordEvents(newEvents).map(notification =>
              notifier.showNotification(notification),
            ),
          );
        }
      },
    };
  });
