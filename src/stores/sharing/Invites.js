import {ApiError, isInvalidInvite} from '../../api/errors';
import {getEndPosition} from '../../records/positions';
import {
  createJoinedBoard,
  createSharedBoard,
  getNextSharedBoardId,
} from '../../sync/shared/membership_records';
import {getSharedFields} from '../../sync/shared/server_records';
import {Base} from '../models/Base';
import {getInviteCodeError, parseInviteCode} from './invite_code';

function ignoreInvalidInvite(error) {
  return isInvalidInvite(error) ? null : Promise.reject(error);
}

/** How a membership begins: sharing a board, inviting to it and joining it. */
export const Invites = Base.named('Invites').actions(self => {
  const {api} = self.services;

  function requestMembership(callApi) {
    return self.root.sharing.identity.sendAsUser(async (token, memberId) => {
      const {sharedBoardId, role} = await callApi(token);
      return {sharedBoardId, memberId, role};
    });
  }

  /** Shows a toast, because the Share screen closes with its board. */
  function requireLiveBoard(boardId) {
    const board = self.root.boards.getLiveBoard(boardId);
    if (!board) {
      self.services.toast.showMessage(
        'That board is gone, so it wasn’t shared',
      );
      throw new ApiError('board_removed');
    }
    return board;
  }

  /** Sync can share or remove the board during each await. */
  async function shareBoard(boardId) {
    const {boards, records, sharing} = self.root;
    await sharing.syncWithOwnDevices();
    const {isShared, record} = requireLiveBoard(boardId);
    if (isShared) {
      return;
    }
    const sharedBoardId = getNextSharedBoardId(record);
    const membership = await requestMembership(token =>
      api.shareBoard(token, sharedBoardId, getSharedFields(record)),
    );
    if (!boards.getLiveBoard(boardId)) {
      // Revision 0 deletes the server board only while it is empty.
      await sharing.identity.sendAsMember(membership.memberId, token =>
        api.stopSharing(token, sharedBoardId, 0),
      );
    }
    const board = requireLiveBoard(boardId);
    if (!board.isShared) {
      const writer = self.root.getWriter();
      records.mergeChanges({
        boards: [createSharedBoard(board.record, membership, writer)],
      });
    }
  }

  function addJoinedBoard(name, membership) {
    const {boards, records, sharing} = self.root;
    const {sharedBoardId} = membership;
    const id = sharing.findLiveBoard(sharedBoardId)?.id ?? sharedBoardId;
    const board = createJoinedBoard(
      {name, membership, position: getEndPosition(boards.liveBoards)},
      records.getEntry({id}),
      self.root.getWriter(),
    );
    records.mergeChanges({boards: [board]});
    return id;
  }

  return {
    /** Shares the board if it is private, uploads its notes and returns an invite. */
    async createInvite(boardId) {
      const {boards, sharing} = self.root;
      if (!boards.getLiveBoard(boardId)?.isShared) {
        await shareBoard(boardId);
      }
      const sync = sharing.requireSync(boardId);
      await Promise.all([
        sync.pushTask.runOrThrow(),
        sharing.settingsSync.task.requestRun(),
      ]);
      return sync.sendRequest((token, id) => api.createInvite(token, id));
    },

    /**
     * Resolves to {code, boardName, inviterName, boardId}, or to null if the
     * invite is not valid. boardId is set if the user is already on the board.
     */
    async fetchInvite(codeText) {
      if (getInviteCodeError(codeText)) {
        return null;
      }
      const {sharing} = self.root;
      const code = parseInviteCode(codeText);
      const preview = await sharing.identity
        .findResult(
          token => api.getInvite(token, code),
          ({membership}) => membership,
        )
        .then(memberPreview => memberPreview ?? api.getInvite(null, code))
        .catch(ignoreInvalidInvite);
      return (
        preview && {
          code,
          boardName: preview.boardName,
          inviterName: preview.inviterName,
          boardId: sharing.findLiveBoard(preview.membership?.sharedBoardId)?.id,
        }
      );
    },

    /** Resolves to the joined board's id, or to null if the invite is not valid. */
    async joinBoard({code, boardName}) {
      await self.root.sharing.syncWithOwnDevices();
      if (!self.root.boards.canCreateBoard) {
        throw new ApiError('local_board_limit');
      }
      const membership = await requestMembership(token =>
        api.joinBoard(token, code),
      ).catch(ignoreInvalidInvite);
      if (!membership) {
        return null;
      }
      const boardId = addJoinedBoard(boardName, membership);
      await self.root.sharing.requireSync(boardId).syncBoard();
      return boardId;
    },
  };
});
