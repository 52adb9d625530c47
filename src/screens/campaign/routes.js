import { ReceiptScreen } from './ReceiptScreen';

export const screens = [
  { name: 'Receipt', component: ReceiptScreen, path: 'receipts/:initiativeId' },
];

export const listeners = [];
