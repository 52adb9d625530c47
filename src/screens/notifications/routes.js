import { InboxScreen } from './InboxScreen';
import { PushListener } from './PushListener';
import { PushRegistration } from './PushRegistration';

export const screens = [{ name: 'Inbox', component: InboxScreen, path: 'inbox' }];

export const listeners = [PushRegistration, PushListener];
