import {Base} from './models/Base';

export const Appearance = Base.named('Appearance');
