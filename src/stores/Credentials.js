import {flow} from 'mobx-state-tree';
import {Base} from './models/Base';

/** The user's {memberId, token} pairs, kept in the keychain. There is normally one. */
export const Credentials = Base.named('Credentials')
  .volatile(() => ({records: [], isLoaded: false}))
  .actions(self => ({
    /** Rejects while the keychain is unreadable; a later call tries again. */
    loadCredentials: flow(function* () {
      if (!self.isLoaded) {
        const secret = yield self.services.keychain.readSecret();
        self.records = self.isLoaded
          ? self.records
          : JSON.parse(secret ?? '[]');
        self.isLoaded = true;
      }
    }),

    /** Adds the records whose memberId is new. */
    mergeCredentials: flow(function* (records) {
      yield self.loadCredentials();
      const knownIds = self.records.map(record => record.memberId);
      const newRecords = records.filter(
        record => !knownIds.includes(record.memberId),
      );
      if (newRecords.length > 0) {
        self.records = [...self.records, ...newRecords];
        yield self.services.keychain.writeSecret(JSON.stringify(self.records));
      }
    }),
  }));
