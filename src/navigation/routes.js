import { getInitialURL } from 'expo-linking';

import * as campaign from '../screens/campaign/routes';
import * as donations from '../screens/donations/routes';
import * as drafts from '../screens/drafts/routes';
import * as identity from '../screens/identity/routes';
import * as initiatives from '../screens/initiatives/routes';
import * as moderation from '../screens/moderation/routes';
import * as news from '../screens/news/routes';
import * as notifications from '../screens/notifications/routes';
import * as profile from '../screens/profile/routes';
import * as signing from '../screens/signing/routes';

const AREAS = [
  initiatives,
  identity,
  signing,
  campaign,
  drafts,
  moderation,
  donations,
  news,
  notifications,
  profile,
];

/**
 * The stack screens of all areas. `path` is a deep-link pattern, and `isModal` slides the screen up.
 *
 * @type {{name: string, component: Function, path?: string | object, isModal?: boolean, options?: object}[]}
 */
export const STACK_SCREENS = AREAS.flatMap((area) => area.screens);

/** Components that stay mounted beside the navigator, to react to links, pushes and reconnection. */
export const LISTENERS = AREAS.flatMap((area) => area.listeners);

/** Creates the configuration that opens `rosini://` links and links on the server's own host. */
export function createLinking(apiUrl) {
  const linkedScreens = STACK_SCREENS.filter((screen) => screen.path);

  return {
    prefixes: ['rosini://', apiUrl],
    // The default drops a link that takes over 150 ms to read, as it can on a slow cold start.
    getInitialURL,
    config: {
      // A screen opened by a link on a cold start then has the tabs to go back to.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { Initiatives: '', News: 'news', Activity: 'activity', Profile: 'profile' },
        },
        ...Object.fromEntries(linkedScreens.map((screen) => [screen.name, screen.path])),
      },
    },
  };
}
