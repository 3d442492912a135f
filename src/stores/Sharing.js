import {autorun, observable, reaction, when} from 'mobx';
import {addDisposer, flow, types} from 'mobx-state-tree';
import {ApiError} from '../api/errors';
import {BoardSync} from '../sync/shared/BoardSync';
import {Identity} from '../sync/shared/Identity';
import {SettingsSync} from '../sync/shared/SettingsSync';
import {Base} from './models/Base';
import {Invites} from './sharing/Invites';
import {Members} from './sharing/Members';

/** Keeps one BoardSync for each board with a membership, wherever that came from. */
export const Sharing = Base.named('Sharing')
  .props({
    invites: types.optional(Invites, {}),
    members: types.optional(Members, {}),
  })
  .volatile(() => ({
    identity: null,
    settingsSync: null,
    syncsByBoardId: observable.map({}, {deep: false}),
    isLoaded: false,
    isStarted: false,
  }))
  .views(self => ({
    get sharedBoards() {
      return Array.from(self.root.records.boardsById.values()).filter(
        board => board.isShared,
      );
    },

    /** The accepted credentials that a membership refers to. */
    get activeCredentials() {
      return self.identity.acceptedCredentials.filter(({memberId}) =>
        self.sharedBoards.some(board => board.membership.memberId === memberId),
      );
    },

    get boardSyncs() {
      return Array.from(self.syncsByBoardId.values());
    },

    findLiveBoard(sharedBoardId) {
      return self.root.boards.liveBoards.find(
        board =>
          board.isShared && board.membership.sharedBoardId === sharedBoardId,
      );
    },

    /** Throws not_a_member if the board's membership has ended. */
    requireSync(boardId) {
      if (!self.syncsByBoardId.has(boardId)) {
        throw new ApiError('not_a_member', {status: 403});
      }
      return self.syncsByBoardId.get(boardId);
    },

    isNoteRejected({boardId, id}) {
      const outbox = self.syncsByBoardId.get(boardId)?.replica.outbox;
      return outbox?.rejectedNotes.hasId(id) ?? false;
    },
  }))
  .actions(self => {
    function addSync(board) {
      const sync = new BoardSync(self.root, board);
      self.syncsByBoardId.set(board.id, sync);
      return sync;
    }

    function removeEndedSyncs() {
      for (const [boardId, sync] of Array.from(self.syncsByBoardId)) {
        const membership =
          self.root.records.boardsById.get(boardId)?.membership;
        if (membership?.sharedBoardId !== sync.sharedBoardId) {
          sync.stopSync();
          sync.replica.deleteState();
          self.syncsByBoardId.delete(boardId);
        }
      }
    }

    function addMissingSyncs() {
      const newSyncs = self.sharedBoards
        .filter(board => !self.syncsByBoardId.has(board.id))
        .map(addSync);
      newSyncs.forEach(sync => sync.replica.createState());
      if (self.isStarted) {
        newSyncs.forEach(sync => sync.syncBoard());
      }
    }

    function updateSockets() {
      const {pushGateway, sockets} = self.services;
      const credentials = self.activeCredentials;
      credentials.forEach(({memberId, token}) =>
        pushGateway.register(memberId, token),
      );
      sockets.setRetryEnabled(self.root.device.isForeground);
      sockets.setCredentials(self.root.device.isOnline ? credentials : []);
    }

    function pushBoards() {
      self.boardSyncs.forEach(sync => sync.requestPush());
    }

    return {
      /** Must finish before the first edit, which is queued even before startSync. */
      loadState: flow(function* () {
        if (self.isLoaded) {
          return;
        }
        self.identity = new Identity(self.root);
        self.settingsSync = new SettingsSync(self.root);
        yield Promise.all([
          self.identity.loadState(),
          self.settingsSync.loadState(),
          self.root.notifications.loadState(),
          ...self.sharedBoards.map(board => addSync(board).replica.loadState()),
        ]);
        self.root.records.addChangeListener(self.handleChanges);
        self.isLoaded = true;
      }),

      /** Requires loaded tombstones. Without a shared board, it contacts nothing. */
      startSync() {
        const {device, notifications, settings} = self.root;
        const {sockets} = self.services;
        self.isStarted = true;
        notifications.startDelivery();
        [
          sockets.subscribe(message =>
            self.boardSyncs.forEach(sync => sync.handleSocketMessage(message)),
          ),
          autorun(updateSockets),
          () => sockets.setCredentials([]),
          reaction(
            () => self.activeCredentials.map(({memberId}) => memberId).join(),
            () => self.syncBoards(),
          ),
          reaction(
            () => settings.record,
            () => self.settingsSync.task.requestRun(),
          ),
        ].forEach(disposer => addDisposer(self, disposer));
        device.addForegroundListener(() => {
          // A suspended app is not told that its sockets have died.
          sockets.reconnectSockets();
          self.syncBoards();
        });
        device.addBackgroundListener(pushBoards);
        device.addReconnectListener(self.syncBoards);
        self.syncBoards();
      },

      /** Syncs every shared board once. Never rejects, and waits on no timer. */
      async syncBoards() {
        await Promise.all([
          self.settingsSync.task.requestRun(),
          ...self.boardSyncs.map(sync => sync.syncBoard()),
        ]);
      },

      /** Learns of the credentials and memberships of the user's other devices. */
      async syncWithOwnDevices() {
        await when(() => self.isStarted);
        await self.root.cloud.syncFiles();
      },

      handleChanges({boards, notes}, source) {
        if (boards.length > 0) {
          removeEndedSyncs();
          addMissingSyncs();
        }
        self.boardSyncs.forEach(sync =>
          sync.replica.queueChanges(notes, source),
        );
        if (self.isStarted && source !== 'server') {
          pushBoards();
        }
      },

      beforeDestroy() {
        self.settingsSync?.task.stopRuns();
        self.boardSyncs.forEach(sync => sync.stopSync());
      },
    };
  });
