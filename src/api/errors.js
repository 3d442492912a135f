/** A failed request. It holds neither the request's token nor its body. */
export class ApiError extends Error {
  /**
   * code is the server's error code, or one of the client's own: unreachable,
   * malformed_response, no_credential, local_board_limit and board_removed.
   */
  constructor(code, {status = null, retryAfterMs = 0} = {}) {
    super(`The request failed with code ${code} and status ${status}.`);
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isNotAMember(error) {
  return error.status === 403 && error.code === 'not_a_member';
}

export function isUnknownToken(error) {
  return error.status === 401 && error.code === 'unknown_token';
}

export function isInvalidInvite(error) {
  return error.status === 404 || error.status === 410;
}

/** Returns whether this device has no token that the server accepts. */
export function isUnauthenticated(error) {
  return isUnknownToken(error) || error.code === 'no_credential';
}
