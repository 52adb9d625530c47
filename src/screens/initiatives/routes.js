import { InitiativeDetailScreen } from './InitiativeDetailScreen';

export const screens = [
  {
    name: 'InitiativeDetail',
    component: InitiativeDetailScreen,
    path: { path: 'i/:initiativeId', alias: ['initiatives/:initiativeId'] },
  },
];

export const listeners = [];
