import { SignConfirmScreen } from './SignConfirmScreen';
import { SignSuccessScreen } from './SignSuccessScreen';

export const screens = [
  { name: 'SignConfirm', component: SignConfirmScreen },
  { name: 'SignSuccess', component: SignSuccessScreen, options: { animation: 'fade' } },
];

export const listeners = [];
