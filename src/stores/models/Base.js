import {getEnv, getRoot, types} from 'mobx-state-tree';

/** Gives a store its root and the services that the entry point passed in. */
export const Base = types.model().views(self => ({
  get root() {
    return getRoot(self);
  },

  get services() {
    return getEnv(self);
  },
}));
