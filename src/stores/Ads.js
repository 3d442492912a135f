import {Base} from './models/Base';

export const Ads = Base.named('Ads').actions(() => ({
  async startSchedule() {},
}));
