/**
 * The rejection of a cloudStorage call. The CloudKit module rejects with the
 * same codes, and docs/sync.md lists them.
 */
export class CloudError extends Error {
  constructor(code) {
    super(`The cloud call failed with code ${code}.`);
    this.code = code;
  }
}

export class AccountChangedError extends CloudError {
  constructor(accountId) {
    super('account_changed');
    this.accountId = accountId;
  }
}
