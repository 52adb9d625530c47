import { IdentifyScreen } from './IdentifyScreen';
import { ReturnLinkListener } from './ReturnLinkListener';

export const screens = [{ name: 'Identify', component: IdentifyScreen, isModal: true }];

export const listeners = [ReturnLinkListener];
