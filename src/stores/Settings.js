import {flow} from 'mobx-state-tree';
import {DEFAULT_SETTINGS} from '../records/defaults';
import {editRecord} from '../records/edits';
import {mergeEntries} from '../records/merge';
import {isValidSettings} from '../records/validation';
import {Base} from './models/Base';

const SETTINGS_KEY = 'settings';

/** The settings that follow the user to their other devices. */
export const Settings = Base.named('Settings')
  .volatile(() => ({record: DEFAULT_SETTINGS}))
  .actions(self => ({
    loadState: flow(function* () {
      const record = yield self.root.database.readValue(SETTINGS_KEY);
      if (isValidSettings(record)) {
        self.record = record;
      }
    }),

    editSettings(fields) {
      self.mergeRecord(editRecord(self.record, fields, self.root.getWriter()));
    },

    mergeRecord(record) {
      const merged = mergeEntries(self.record, record);
      if (merged !== self.record) {
        self.record = merged;
        self.root.database.setValue(SETTINGS_KEY, merged);
      }
    },
  }));
