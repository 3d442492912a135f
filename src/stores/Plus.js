import {Base} from './models/Base';

export const Plus = Base.named('Plus')
  .volatile(() => ({isOwned: false}))
  .actions(() => ({async loadState() {}, startBilling() {}}));
