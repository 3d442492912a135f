import {ApiError, isUnknownToken} from '../../api/errors';
import {StoredSet} from './StoredSet';

/** Chooses the token of each request, and remembers those that the server refused. */
export class Identity {
  activeRegistration = null;

  constructor({credentials, database, services, settings}) {
    this.api = services.api;
    this.credentials = credentials;
    this.settings = settings;
    this.refusedMembers = new StoredSet(database, 'refusedMemberIds');
  }

  get acceptedCredentials() {
    return this.credentials.records.filter(
      ({memberId}) => !this.refusedMembers.hasId(memberId),
    );
  }

  loadState() {
    return this.refusedMembers.loadValue();
  }

  /**
   * Calls callApi(token, memberId). A refused token is still tried, so its
   * boards resume if the server's data is restored.
   */
  async sendAsMember(memberId, callApi) {
    await this.credentials.loadCredentials();
    const credential = this.credentials.records.find(
      record => record.memberId === memberId,
    );
    if (!credential) {
      throw new ApiError('no_credential');
    }
    try {
      const result = await callApi(credential.token, memberId);
      this.refusedMembers.deleteIds([memberId]);
      return result;
    } catch (error) {
      if (isUnknownToken(error)) {
        this.refusedMembers.addIds([memberId]);
      }
      throw error;
    }
  }

  /**
   * Calls callApi with each accepted credential in turn, and resolves to the
   * first result that isMatch accepts, or to null.
   */
  async findResult(callApi, isMatch = () => true) {
    await this.credentials.loadCredentials();
    for (const {memberId} of this.acceptedCredentials) {
      try {
        const result = await this.sendAsMember(memberId, callApi);
        if (isMatch(result)) {
          return result;
        }
      } catch (error) {
        if (!isUnknownToken(error)) {
          throw error;
        }
      }
    }
    return null;
  }

  /** Calls callApi with the first accepted credential, registering if there is none. */
  async sendAsUser(callApi) {
    // Repeats a failed keychain write: a membership needs a stored token.
    await this.credentials.mergeCredentials([]);
    return (
      (await this.findResult(callApi)) ??
      this.sendAsMember(await this.registerOnce(), callApi)
    );
  }

  /** Concurrent calls share one registration. */
  registerOnce() {
    this.activeRegistration ??= this.registerMember().finally(() => {
      this.activeRegistration = null;
    });
    return this.activeRegistration;
  }

  async registerMember() {
    const {memberId, token} = await this.api.registerMember(
      this.settings.record.displayName || undefined,
    );
    await this.credentials.mergeCredentials([{memberId, token}]);
    return memberId;
  }
}
