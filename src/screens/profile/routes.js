import { DataDeletionScreen } from './DataDeletionScreen';
import { ExportCleanupListener } from './ExportCleanupListener';
import { HowItWorksScreen } from './HowItWorksScreen';
import { LanguageSyncListener } from './LanguageSyncListener';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';

export const screens = [
  { name: 'HowItWorks', component: HowItWorksScreen, path: 'how-it-works' },
  { name: 'PrivacyNotice', component: PrivacyNoticeScreen, path: 'privacy' },
  { name: 'DataDeletion', component: DataDeletionScreen },
];

export const listeners = [LanguageSyncListener, ExportCleanupListener];
