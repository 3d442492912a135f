import {isNotAMember, isUnauthenticated} from '../../api/errors';
import {createUnsharedEntry} from '../../sync/shared/membership_records';
import {Base} from '../models/Base';

const MAX_STOP_ATTEMPTS = 5;

/** Who is on each shared board, and how a membership ends. */
export const Members = Base.named('Members')
  .views(self => ({
    /** Returns the members as of the last sync, which are also known offline. */
    getKnownMembers(boardId) {
      const sync = self.root.sharing.syncsByBoardId.get(boardId);
      return sync?.replica.members.value ?? [];
    },

    /** Returns whether this device lacks an accepted token for membership. */
    isAccessLost({memberId}) {
      const {credentials, sharing} = self.root;
      return (
        credentials.isLoaded &&
        !sharing.activeCredentials.some(record => record.memberId === memberId)
      );
    },
  }))
  .actions(self => {
    const {api} = self.services;
    /** Boards that the user is leaving or no longer sharing, by their own choice. */
    const endingBoardIds = new Set();

    /** Returns whether that changed the board. */
    function unshareLocally(record) {
      const entry = createUnsharedEntry(record, self.root.installationId);
      const changes = self.root.records.mergeChanges({boards: [entry]});
      return changes.boards.length > 0;
    }

    /** Reads every change first, so that the private copy misses nothing. */
    async function deleteServerBoard(sync, attemptCount = 1) {
      await sync.pullTask.runOrThrow();
      try {
        await sync.sendRequest((token, id) =>
          api.stopSharing(token, id, sync.replica.cursor),
        );
      } catch (error) {
        const isStale = error.code === 'stale_revision';
        if (!isStale || attemptCount === MAX_STOP_ATTEMPTS) {
          throw error;
        }
        await deleteServerBoard(sync, attemptCount + 1);
      }
    }

    async function leaveServerBoard(sync, memberId) {
      await sync.pushTask.runOrThrow();
      await sync.sendRequest((token, id) =>
        api.removeMember(token, id, memberId),
      );
    }

    async function unshareBoard(sync) {
      const {record} = sync.board;
      const {memberId, role} = record.membership;
      try {
        await (role === 'owner'
          ? deleteServerBoard(sync)
          : leaveServerBoard(sync, memberId));
      } catch (error) {
        if (!isNotAMember(error) && !isUnauthenticated(error)) {
          throw error;
        }
      }
      unshareLocally(record);
    }

    return {
      async fetchMembers(boardId) {
        return self.root.sharing
          .requireSync(boardId)
          .sendRequest((token, id) => api.listMembers(token, id));
      },

      async removeMember(boardId, memberId) {
        const sync = self.root.sharing.requireSync(boardId);
        await sync.sendRequest((token, id) =>
          api.removeMember(token, id, memberId),
        );
        await sync.pullTask.requestRun();
      },

      /** Stops sharing the board as its owner, or leaves it as a member. */
      async endMembership(boardId) {
        endingBoardIds.add(boardId);
        try {
          // Another device may have replaced the share, or hold its credential.
          await self.root.sharing.syncWithOwnDevices();
          const sync = self.root.sharing.syncsByBoardId.get(boardId);
          if (sync) {
            await unshareBoard(sync);
          }
        } finally {
          endingBoardIds.delete(boardId);
        }
      },

      /** Applies not_a_member to record, the board as it was before the request. */
      handleLostMembership(record) {
        const isChanged = unshareLocally(record);
        const isExpected = endingBoardIds.has(record.id);
        if (isChanged && !isExpected && self.root.device.isForeground) {
          self.services.toast.showMessage(
            record.membership.role === 'owner'
              ? `“${record.name}” is no longer shared`
              : `“${record.name}” is no longer shared with you`,
          );
        }
      },
    };
  });
