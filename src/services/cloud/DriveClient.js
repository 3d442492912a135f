import axios from 'axios';
import {TRANSFER_TIMEOUT_MS} from '../../sync/cloud/CloudClient';
import {AccountChangedError, CloudError} from '../../sync/cloud/CloudError';

const CODES_BY_STATUS = {
  401: 'not_connected',
  404: 'not_found',
  429: 'rate_limited',
};

/** Drive answers each of these with status 403. */
const CODES_BY_REASON = {
  dailyLimitExceeded: 'rate_limited',
  insufficientPermissions: 'not_connected',
  rateLimitExceeded: 'rate_limited',
  storageQuotaExceeded: 'storage_full',
  userRateLimitExceeded: 'rate_limited',
};

function getErrorCode({status, data}) {
  const reason = data?.error?.errors?.[0]?.reason;
  return CODES_BY_STATUS[status] ?? CODES_BY_REASON[reason] ?? 'unavailable';
}

/** Sends Drive requests as one account, and never with another account's token. */
export class DriveClient {
  token = null;

  constructor(auth, accountId, baseURL) {
    this.auth = auth;
    this.accountId = accountId;
    this.http = axios.create({
      baseURL,
      timeout: TRANSFER_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  /** Takes an axios config. Replaces an expired token once; rejects with a CloudError. */
  async sendRequest(config) {
    let response = await this.sendWithToken(config);
    if (response.status === 401) {
      response = await this.sendWithToken(config);
    }
    if (response.status >= 300) {
      throw new CloudError(getErrorCode(response));
    }
    return response;
  }

  async sendWithToken(config) {
    this.token ??= await this.fetchToken();
    const {token} = this;
    const headers = {...config.headers, Authorization: `Bearer ${token}`};
    const response = await this.http.request({...config, headers}).catch(() => {
      throw new CloudError('offline');
    });
    if (response.status === 401) {
      this.token = null;
      await this.auth.clearToken(token);
    }
    return response;
  }

  async fetchToken() {
    const token = await this.auth.getToken();
    const accountId = await this.auth.getAccountId();
    if (accountId !== this.accountId) {
      throw new AccountChangedError(accountId);
    }
    return token;
  }
}
