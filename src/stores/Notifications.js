import {Base} from './models/Base';

export const Notifications = Base.named('Notifications');
