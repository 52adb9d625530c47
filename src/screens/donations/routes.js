import { requireModerator } from '../moderation/requireModerator';
import { BankTransferScreen } from './BankTransferScreen';
import { DonateScreen } from './DonateScreen';
import { DonationAttemptListener } from './DonationAttemptListener';
import { DonationHistoryScreen } from './DonationHistoryScreen';
import { DonationLedgerScreen } from './DonationLedgerScreen';

export const screens = [
  { name: 'Donate', component: DonateScreen, path: 'donate', isModal: true },
  { name: 'BankTransfer', component: BankTransferScreen },
  { name: 'DonationHistory', component: DonationHistoryScreen, path: 'profile/donations' },
  {
    name: 'DonationLedger',
    component: requireModerator(DonationLedgerScreen),
    path: 'moderation/donations',
  },
];

export const listeners = [DonationAttemptListener];
