import {flow} from 'mobx-state-tree';
import {Base} from './models/Base';

/** The user's {memberId, token} pairs, kept in the keychain. There is normally one. */
export const Credentials = Base.named('Credentials')
  .volatile(() => ({records: [], isLoaded: false, savedCount: 0}))
  .actions(self => ({
    /** Rejects while the keychain is unreadable; a later call tries again. */
    loadCredentials: flow(function* () {
      if (!self.isLoaded) {
        const secret = yield self.services.keychain.readSecret();
        // A concurrent call may have loaded and added records in the meantime.
        if (!self.isLoaded) {
          self.records = JSON.parse(secret ?? '[]');
          self.savedCount = self.records.length;
          self.isLoaded = true;
        }
      }
    }),

    /** Adds the records whose memberId is new. The next call repeats a failed write. */
    mergeCredentials: flow(function* (records) {
      yield self.loadCredentials();
      for (const record of records) {
        if (!self.records.some(({memberId}) => memberId === record.memberId)) {
          self.records = [...self.records, record];
        }
      }
      const recordCount = self.records.length;
      if (recordCount > self.savedCount) {
        yield self.services.keychain.writeSecret(JSON.stringify(self.records));
        self.savedCount = recordCount;
      }
    }),
  }));
