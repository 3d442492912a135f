import {HANDLERS_BY_ROUTE, HttpError, requireCondition} from './routes';

/** The server, in memory. A device reaches it through a FakeConnection. */
export class FakeServer {
  url = 'https://squeaky.test';
  epoch = 1;
  boardsById = new Map();
  invitesByCode = new Map();
  membersByToken = new Map();
  membersBySocket = new Map();
  /** Every request that has arrived, in order. */
  requests = [];

  /** Like the real server's default gateway, it sends over the sockets. */
  pushGateway = {
    notify: (sharedBoardId, event, recipientIds) =>
      recipientIds.forEach(id =>
        this.sendMessage(id, {type: 'events', sharedBoardId, events: [event]}),
      ),
  };

  /** Takes {method, path, params, token, body} and returns {status, body}. */
  handleRequest(request) {
    this.requests.push(request);
    const [, collection, id, action, memberId] = request.path.split('/');
    const route = [collection, id && '*', action, memberId && '*'].filter(
      Boolean,
    );
    const handler = HANDLERS_BY_ROUTE[`${request.method} /${route.join('/')}`];
    const member = this.membersByToken.get(request.token);
    try {
      requireCondition(handler, 404, 'not_found');
      requireCondition(member || !request.token, 401, 'unknown_token');
      const [status, body] = handler(this, {...request, id, member, memberId});
      return {status, body};
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const {status, code, message} = error;
      return {status, body: {code, detail: message}};
    }
  }

  authenticateSocket(socket, token) {
    const member = this.membersByToken.get(token);
    if (member) {
      this.membersBySocket.set(socket, member);
      socket.receiveMessage({type: 'ready'});
    } else {
      socket.close();
    }
  }

  sendMessage(memberId, message) {
    this.membersBySocket.forEach((member, socket) => {
      if (member.id === memberId) {
        socket.receiveMessage(message);
      }
    });
  }

  publishMembership(board) {
    for (const {id} of board.memberships.keys()) {
      this.sendMessage(id, {type: 'membership', sharedBoardId: board.id});
    }
  }

  publishCommit(board, since) {
    const header = {
      type: 'changes',
      sharedBoardId: board.id,
      epoch: this.epoch,
    };
    for (const member of board.memberships.keys()) {
      const page = board.getChanges(member, since);
      this.sendMessage(member.id, {...header, since, ...page});
      page.events.forEach(event =>
        this.pushGateway.notify(board.id, event, [member.id]),
      );
    }
  }

  revokeInvites(board) {
    this.invitesByCode.forEach((invite, code) => {
      if (invite.board === board) {
        this.invitesByCode.delete(code);
      }
    });
  }
}
