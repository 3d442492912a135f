import {Base} from './models/Base';

export const Cloud = Base.named('Cloud')
  .volatile(() => ({canConnect: false}))
  .actions(() => ({
    startSync() {},
    async syncFiles() {},
    async connectAccount() {},
  }));
