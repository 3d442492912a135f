import {Base} from './models/Base';

/** The Plus entitlement. */
export const Plus = Base.named('Plus').volatile(() => ({isOwned: false}));
