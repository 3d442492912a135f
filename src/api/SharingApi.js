import axios from 'axios';
import {ApiError} from './errors';
import {
  isChangesPage,
  isCredential,
  isInvite,
  isInvitePreview,
  isMemberList,
  isMembership,
  isOperationsResult,
  isSettings,
} from './responses';
import {REQUEST_TIMEOUT_MS} from './timing';

/** @typedef {import('./schema').components['schemas']} Schemas */

const isNoContent = (body, status) => status === 204;

/** The server's HTTP routes. Every failure rejects with an ApiError. */
export class SharingApi {
  /** adapter replaces the transport of axios, and is normally undefined. */
  constructor(serverUrl, adapter) {
    this.client = axios.create({
      adapter,
      baseURL: serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  /** @returns {Promise<Schemas['Credentials']>} */
  registerMember(displayName) {
    return this.sendRequest('POST', '/members', isCredential, {
      data: {displayName},
    });
  }

  /** @param {Schemas['PatchedSettingsUpdate']} settings */
  updateSettings(token, settings) {
    return this.sendRequest('PATCH', '/members/me', isSettings, {
      token,
      data: settings,
    });
  }

  /** @param {Schemas['BoardRecord']} board */
  shareBoard(token, id, board) {
    return this.sendRequest('POST', '/shared-boards', isMembership, {
      token,
      data: {id, board},
    });
  }

  stopSharing(token, id, revision) {
    return this.sendRequest('DELETE', `/shared-boards/${id}`, isNoContent, {
      token,
      params: {revision},
    });
  }

  /** @returns {Promise<Schemas['BoardMember'][]>} */
  listMembers(token, id) {
    const path = `/shared-boards/${id}/members`;
    return this.sendRequest('GET', path, isMemberList, {token});
  }

  removeMember(token, id, memberId) {
    const path = `/shared-boards/${id}/members/${memberId}`;
    return this.sendRequest('DELETE', path, isNoContent, {token});
  }

  /** @returns {Promise<Schemas['Invite']>} */
  createInvite(token, id) {
    const path = `/shared-boards/${id}/invites`;
    return this.sendRequest('POST', path, isInvite, {token});
  }

  /** @returns {Promise<Schemas['InvitePreview']>} */
  getInvite(token, code) {
    const path = `/invites/${code}`;
    return this.sendRequest('GET', path, isInvitePreview, {token});
  }

  /** @returns {Promise<Schemas['Membership']>} */
  joinBoard(token, code) {
    const path = `/invites/${code}/join`;
    return this.sendRequest('POST', path, isMembership, {token});
  }

  /**
   * @param {Schemas['Operation'][]} ops
   * @returns {Promise<Schemas['OperationsResult']>}
   */
  sendOperations(token, id, ops) {
    const path = `/shared-boards/${id}/ops`;
    return this.sendRequest('POST', path, isOperationsResult, {
      token,
      data: {ops},
    });
  }

  /** @returns {Promise<Schemas['Changes']>} */
  getChanges(token, id, since) {
    const path = `/shared-boards/${id}/changes`;
    return this.sendRequest('GET', path, isChangesPage, {
      token,
      params: {since},
    });
  }

  async sendRequest(method, url, isValidBody, {token, data, params}) {
    const headers = token ? {Authorization: `Bearer ${token}`} : {};
    const response = await this.client
      .request({method, url, headers, data, params})
      .catch(() => Promise.reject(new ApiError('unreachable')));
    const {status, data: body} = response;
    if (status < 300 && isValidBody(body, status)) {
      return body;
    }
    throw new ApiError(body?.code ?? 'malformed_response', {
      status,
      retryAfterMs: 1000 * (Number(response.headers['retry-after']) || 0),
    });
  }
}
