import {Base} from './models/Base';

export const Widgets = Base.named('Widgets').actions(() => ({
  async start() {},
  async applyActions() {},
  async flushSnapshot() {},
}));
