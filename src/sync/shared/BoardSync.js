import {ApiError, isNotAMember} from '../../api/errors';
import {isChangesPage} from '../../api/responses';
import {NetworkTask} from './NetworkTask';
import {Replica} from './Replica';

export const POLL_INTERVAL_MS = 2000;
export const POLL_INTERVAL_WITH_SOCKET_MS = 30000;

/** Exchanges one shared board's operations and changes with the server. */
export class BoardSync {
  constructor(root, board) {
    this.root = root;
    this.api = root.services.api;
    this.board = board;
    this.sharedBoardId = board.membership.sharedBoardId;
    this.replica = new Replica(root, board);
    this.pushTask = new NetworkTask(root.device, () => this.pushOperations());
    this.pullTask = new NetworkTask(root.device, () => this.pullChanges());
  }

  /** A stopped sync writes nothing, and its board may be a dead node. */
  get isStopped() {
    return this.pullTask.isStopped;
  }

  /** Never rejects. The last push sends what merging the changes has queued. */
  async syncBoard() {
    await Promise.all([this.requestPush(), this.pullTask.requestRun()]);
    if (!this.pushTask.lastError) {
      await this.requestPush();
    }
  }

  async requestPush() {
    if (!this.replica.hasQueuedBoard || !this.replica.outbox.isEmpty) {
      await this.pushTask.requestRun();
    }
  }

  handleSocketMessage(message) {
    // ready and lost name no board, and concern every board.
    const {type, sharedBoardId = this.sharedBoardId} = message;
    if (sharedBoardId !== this.sharedBoardId) {
      return;
    }
    if (isChangesPage(message) && this.replica.isNextPage(message)) {
      this.applyPage(message);
    } else if (['ready', 'lost', 'changes', 'membership'].includes(type)) {
      this.pullTask.requestRun();
    }
  }

  stopSync() {
    this.pushTask.stopRuns();
    this.pullTask.stopRuns();
  }

  /** Calls callApi(token, sharedBoardId). not_a_member also ends the membership. */
  async sendRequest(callApi) {
    if (this.isStopped) {
      throw new ApiError('not_a_member', {status: 403});
    }
    const {sharing} = this.root;
    // A share or join made while the request is in flight outranks this record.
    const {record} = this.board;
    try {
      return await sharing.identity.sendAsMember(
        record.membership.memberId,
        token => callApi(token, this.sharedBoardId),
      );
    } catch (error) {
      if (isNotAMember(error) && !this.isStopped) {
        sharing.members.handleLostMembership(record);
      }
      throw error;
    }
  }

  async pushOperations() {
    const {outbox} = this.replica;
    if (!this.replica.hasQueuedBoard) {
      await this.queueWholeBoard();
    }
    while (!this.isStopped && !outbox.isEmpty) {
      const batch = outbox.getBatch();
      const {rejected} = await this.sendRequest((token, id) =>
        this.api.sendOperations(token, id, batch.operations),
      );
      if (!this.isStopped) {
        outbox.acknowledgeBatch(batch, rejected);
      }
    }
  }

  async queueWholeBoard() {
    // Another device may have erased one of these notes before sharing began.
    if (this.board.notes.length > 0) {
      await this.root.cloud.syncFiles();
    }
    if (!this.isStopped) {
      this.replica.queueWholeBoard();
    }
  }

  async pullChanges() {
    let hasMore = true;
    while (hasMore && !this.isStopped) {
      hasMore = await this.pullPage();
    }
    if (!this.isStopped) {
      this.pullTask.scheduleRun(
        this.root.services.sockets.isReady(this.board.membership.memberId)
          ? POLL_INTERVAL_WITH_SOCKET_MS
          : POLL_INTERVAL_MS,
      );
    }
  }

  /** Resolves to whether another page follows. */
  async pullPage() {
    const since = this.replica.cursor;
    const page = await this.sendRequest((token, id) =>
      this.api.getChanges(token, id, since),
    );
    if (this.isStopped) {
      return false;
    }
    if (this.replica.isFromNewEpoch(page)) {
      this.replica.resetProgress();
    }
    // After a reset, page omits the changes between the cursor and since.
    if (since > this.replica.cursor) {
      return true;
    }
    await this.applyPage(page);
    return page.hasMore;
  }

  applyPage(page) {
    const events = this.replica.applyPage(page);
    this.requestPush();
    return this.root.notifications.showEvents(events);
  }
}
