import {addDisposer, flow, isAlive, types} from 'mobx-state-tree';
import {v4 as createId} from 'uuid';
import {Database, NewerFormatError} from '../storage/Database';
import {SerialTask} from '../utils/SerialTask';
import {Ads} from './Ads';
import {Appearance} from './Appearance';
import {Boards} from './Boards';
import {Cloud} from './Cloud';
import {Credentials} from './Credentials';
import {Device} from './Device';
import {Editor} from './Editor';
import {Erased} from './Erased';
import {Eraser} from './Eraser';
import {Links} from './Links';
import {Base} from './models/Base';
import {Notifications} from './Notifications';
import {Plus} from './Plus';
import {Records} from './Records';
import {Settings} from './Settings';
import {Sharing} from './Sharing';
import {Widgets} from './Widgets';

const INSTALLATION_ID_KEY = 'installationId';

const Root = Base.named('Root')
  .props({
    ads: types.optional(Ads, {}),
    appearance: types.optional(Appearance, {}),
    boards: types.optional(Boards, {}),
    cloud: types.optional(Cloud, {}),
    credentials: types.optional(Credentials, {}),
    device: types.optional(Device, {}),
    editor: types.optional(Editor, {}),
    erased: types.optional(Erased, {}),
    eraser: types.optional(Eraser, {}),
    links: types.optional(Links, {}),
    notifications: types.optional(Notifications, {}),
    plus: types.optional(Plus, {}),
    records: types.optional(Records, {}),
    settings: types.optional(Settings, {}),
    sharing: types.optional(Sharing, {}),
    widgets: types.optional(Widgets, {}),
  })
  .volatile(self => ({
    /** @type {'loading' | 'ready' | 'newerFormat' | 'unreadable'} */
    status: 'loading',
    hasWriteFailed: false,
    installationId: null,
    database: new Database(
      self.services.storage,
      ({hasFailed}) => isAlive(self) && self.setWriteFailed(hasFailed),
    ),
  }))
  .views(self => ({
    /** Returns what versions an edit made now on this device. */
    getWriter() {
      return {
        now: self.services.clock.now(),
        installationId: self.installationId,
      };
    },

    getDatetime() {
      return new Date(self.services.clock.now()).toISOString();
    },
  }))
  .actions(self => {
    let loadPromise = null;
    let startPromise = null;
    let syncStartTask = null;

    const readStoredData = flow(function* () {
      try {
        yield self.database.open();
        self.installationId =
          yield self.database.readValue(INSTALLATION_ID_KEY);
        if (!self.installationId) {
          self.installationId = createId();
          self.database.setValue(INSTALLATION_ID_KEY, self.installationId);
        }
        yield Promise.all([
          self.records.loadRecords(),
          self.settings.loadState(),
          self.plus.loadState(),
        ]);
        yield self.boards.loadState();
        yield self.sharing.loadState();
        self.status = 'ready';
      } catch (error) {
        self.status =
          error instanceof NewerFormatError ? 'newerFormat' : 'unreadable';
        loadPromise = null;
      }
    });

    async function startSync() {
      if (!self.sharing.isStarted) {
        await self.records.loadTombstones();
        self.sharing.startSync();
        self.cloud.startSync();
        self.erased.purgeExpiredRecords();
        self.device.addForegroundListener(self.erased.purgeExpiredRecords);
      }
    }

    async function startFeatures() {
      await self.widgets.startUpdates();
      syncStartTask = new SerialTask(self.device, startSync);
      addDisposer(self, () => syncStartTask.stopRuns());
      self.device.addForegroundListener(() => syncStartTask.requestRun());
      await syncStartTask.requestRun();
      self.plus.startBilling();
      await self.ads.startSchedule();
    }

    return {
      afterCreate() {
        self.device.startObserving();
        self.device.addBackgroundListener(self.links.resetLaunchSource);
      },

      setWriteFailed(hasFailed) {
        self.hasWriteFailed = hasFailed;
      },

      /** Loads what the first screen needs. Only a failed load runs again. */
      loadData() {
        loadPromise ??= readStoredData();
        return loadPromise;
      },

      /** Loads the data, then starts the work that no screen waits for. */
      async startApp() {
        await self.loadData();
        if (self.status === 'ready') {
          startPromise ??= startFeatures();
          await startPromise;
        }
      },

      async refreshInBackground() {
        await self.startApp();
        if (self.status === 'ready') {
          await self.widgets.applyActions();
          await syncStartTask.requestRun();
          await Promise.all([
            self.sharing.syncBoards(),
            self.cloud.syncFiles(),
          ]);
          // The cloud may have brought a shared board, or notes to send.
          await self.sharing.syncBoards();
          await self.widgets.flushSnapshot();
          await self.database.flushWrites();
        }
      },
    };
  });

export function createRootStore(services) {
  return Root.create({}, services);
}
