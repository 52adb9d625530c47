import { AuditLogScreen } from './AuditLogScreen';
import { ModerationFormScreen } from './ModerationFormScreen';
import { ModerationInitiativeScreen } from './ModerationInitiativeScreen';
import { ModerationScreen } from './ModerationScreen';
import { ModerationSearchScreen } from './ModerationSearchScreen';
import { requireModerator } from './requireModerator';
import { ThresholdsScreen } from './ThresholdsScreen';

export const screens = [
  { name: 'Moderation', component: requireModerator(ModerationScreen), path: 'moderation' },
  {
    name: 'ModerationInitiative',
    component: requireModerator(ModerationInitiativeScreen),
    path: 'moderation/initiatives/:initiativeId',
  },
  // No link opens a form, and `requireModerator` would discard its text when the token expires.
  { name: 'ModerationForm', component: ModerationFormScreen, isModal: true },
  { name: 'ModerationSearch', component: requireModerator(ModerationSearchScreen) },
  { name: 'Thresholds', component: requireModerator(ThresholdsScreen) },
  { name: 'AuditLog', component: requireModerator(AuditLogScreen) },
];

export const listeners = [];
