import { DraftSyncListener } from './DraftSyncListener';
import { DraftWizardScreen } from './DraftWizardScreen';
import { MyInitiativeDetailScreen } from './MyInitiativeDetailScreen';

export const screens = [
  { name: 'DraftWizard', component: DraftWizardScreen, isModal: true },
  {
    name: 'MyInitiativeDetail',
    component: MyInitiativeDetailScreen,
    path: 'my-initiatives/:initiativeId',
  },
];

export const listeners = [DraftSyncListener];
