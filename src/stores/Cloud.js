import {reaction} from 'mobx';
import {addDisposer, flow, isAlive} from 'mobx-state-tree';
import {CloudEngine} from '../sync/cloud/CloudEngine';
import {isCloudNote} from '../sync/cloud/local_contents';
import {
  getRetryDelay,
  POLL_INTERVAL_MS,
  UPLOAD_DELAY_MS,
} from '../sync/cloud/schedule';
import {SerialTask} from '../utils/SerialTask';
import {Base} from './models/Base';

/** Reconnecting resolves none of these, so they take precedence over "offline". */
const ACCOUNT_ERROR_CODES = ['signed_out', 'not_connected', 'account_changed'];
const TRANSIENT_ERROR_CODES = ['offline', 'rate_limited', 'unavailable'];

/** Decides when to sync with the user's own cloud, and holds the result. */
export const Cloud = Base.named('Cloud')
  .volatile(() => ({
    errorCode: null,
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

    /** Whether the last sync failed for a reason that a retry can resolve. */
    get isUnreachable() {
      return TRANSIENT_ERROR_CODES.includes(self.errorCode);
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
    const syncTask = new SerialTask(self.root.device, runSync, getRetryDelay);
    let engine = null;

    async function runSync() {
      try {
        await engine.pullFiles();
        const {changeCount} = self;
        await engine.pushFile();
        if (isAlive(self)) {
          self.recordSuccess(changeCount);
        }
      } catch (error) {
        if (isAlive(self)) {
          self.recordFailure(error);
        }
        throw error;
      }
      syncTask.scheduleRun(
        self.hasPendingChanges ? UPLOAD_DELAY_MS : POLL_INTERVAL_MS,
      );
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
        return engine !== null && syncTask.requestRun();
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
        if (self.errorCode !== 'rate_limited') {
          syncTask.debounceRun(UPLOAD_DELAY_MS);
        }
      },

      recordSuccess(changeCount) {
        self.errorCode = engine.state.getFileErrorCode();
        self.newAccountId = null;
        self.syncedChangeCount = changeCount;
        if (self.errorCode !== 'newer_format') {
          engine.state.saveFields({lastSyncAt: self.root.getDatetime()});
        }
        self.lastSyncAt = engine.state.lastSyncAt;
      },

      recordFailure(error) {
        self.errorCode = error.code ?? 'unavailable';
        self.newAccountId = error.accountId ?? null;
        self.lastSyncAt = engine.state.lastSyncAt;
      },

      beforeDestroy() {
        syncTask.stopRuns();
        engine?.client.close();
      },
    };
  });
