import {reaction} from 'mobx';
import {addDisposer, flow, isAlive} from 'mobx-state-tree';
import {CloudEngine} from '../sync/cloud/CloudEngine';
import {isCloudNote} from '../sync/cloud/local_contents';
import {getSyncDelay, UPLOAD_DELAY_MS} from '../sync/cloud/schedule';
import {SerialTask} from '../utils/SerialTask';
import {Base} from './models/Base';

/** Reconnecting resolves none of these, so they take precedence over "offline". */
const ACCOUNT_ERROR_CODES = ['signed_out', 'not_connected', 'account_changed'];

/** Decides when to sync with the user's own cloud, and holds the result. */
export const Cloud = Base.named('Cloud')
  .volatile(() => ({
    errorCode: null,
    failureCount: 0,
    lastSyncAt: null,
    /** The account to ask about, while errorCode is account_changed. */
    newAccountId: null,
    /** Why connectAccount or disconnectAccount last failed. */
    connectionErrorCode: null,
    changeCount: 0,
    syncedChangeCount: null,
  }))
  .views(self => ({
    get hasPendingChanges() {
      return self.changeCount !== self.syncedChangeCount;
    },

    /** "synced", "syncing" or an error code. */
    get status() {
      if (ACCOUNT_ERROR_CODES.includes(self.errorCode)) {
        return self.errorCode;
      }
      if (!self.root.device.isOnline) {
        return 'offline';
      }
      return self.errorCode ?? (self.hasPendingChanges ? 'syncing' : 'synced');
    },

    get canConnect() {
      return self.errorCode === 'not_connected';
    },

    get canDisconnect() {
      return (
        self.services.cloudStorage.provider === 'drive' && !self.canConnect
      );
    },
  }))
  .actions(self => {
    const syncTask = new SerialTask(runSync);
    let engine = null;

    async function runSync() {
      if (!engine) {
        throw new Error('syncFiles was called before startSync.');
      }
      let error = null;
      let changeCount;
      try {
        await engine.pullFiles();
        changeCount = self.changeCount;
        await engine.pushFile();
      } catch (syncError) {
        error = syncError;
      }
      if (isAlive(self)) {
        self.finishSync(error, changeCount);
      }
    }

    function handleRecordChanges({boards, notes}, source) {
      const changesFile =
        boards.length > 0 ||
        notes.some(note => isCloudNote(note, self.root.records));
      if (changesFile && source !== 'cloud') {
        self.scheduleUpload();
      }
    }

    const changeConnection = flow(function* (callStorage) {
      self.connectionErrorCode = null;
      try {
        yield callStorage(self.services.cloudStorage);
      } catch (error) {
        self.connectionErrorCode = error.code ?? 'unavailable';
      }
      return yield self.syncFiles();
    });

    return {
      /** Requires loaded tombstones. */
      startSync() {
        const {credentials, device, records, settings} = self.root;
        engine = new CloudEngine(self.root);
        records.addChangeListener(handleRecordChanges);
        [() => settings.record, () => credentials.records.length].forEach(
          getValue =>
            addDisposer(
              self,
              reaction(getValue, () => self.scheduleUpload()),
            ),
        );
        device.addForegroundListener(self.syncFiles);
        device.addReconnectListener(self.syncFiles);
        device.addBackgroundListener(
          () => self.hasPendingChanges && self.syncFiles(),
        );
        self.syncFiles();
      },

      /** Resolves to whether the sync completed. Never rejects. */
      async syncFiles() {
        return (await syncTask.requestRun()) && self.failureCount === 0;
      },

      /** "Sync now": also downloads the files that could not be read before. */
      recheckFiles() {
        if (engine) {
          engine.needsRecheck = true;
        }
        return self.syncFiles();
      },

      /** Asks for Drive consent, then resolves like syncFiles. */
      connectAccount() {
        return changeConnection(storage => storage.connectAccount());
      },

      disconnectAccount() {
        return changeConnection(storage => storage.disconnectAccount());
      },

      /** Resumes sync, merging this device's boards with those of accountId. */
      acceptAccount(accountId) {
        engine.acceptedAccountId = accountId;
        return self.syncFiles();
      },

      scheduleUpload() {
        self.changeCount += 1;
        if (!self.root.device.isForeground) {
          // Timers pause in the background.
          syncTask.requestRun();
        } else if (self.errorCode !== 'rate_limited') {
          syncTask.scheduleRun(UPLOAD_DELAY_MS);
        }
      },

      finishSync(error, changeCount) {
        if (error) {
          self.errorCode = error.code ?? 'unavailable';
          self.failureCount += 1;
        } else {
          self.errorCode = engine.state.getFileErrorCode();
          self.failureCount = 0;
          self.syncedChangeCount = changeCount;
          if (self.errorCode !== 'newer_format') {
            engine.state.saveFields({lastSyncAt: self.root.getDatetime()});
          }
        }
        self.lastSyncAt = engine.state.lastSyncAt;
        self.newAccountId = error?.accountId ?? null;
        if (self.root.device.isForeground) {
          syncTask.scheduleRun(getSyncDelay(self));
        }
      },

      beforeDestroy() {
        syncTask.stopRuns();
        engine?.client.close();
      },
    };
  });
