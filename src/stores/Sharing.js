import {Base} from './models/Base';

export const Sharing = Base.named('Sharing').actions(() => ({
  startSync() {},
  async syncBoards() {},
}));
