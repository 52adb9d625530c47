import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { api, closeAuthBrowser, renderApp, waitForProviderUrl } from './renderApp';

/** Waits for an enabled control with this role and accessible name, and presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Starts the app at an initiative's detail, and waits for its text. Takes `renderApp`'s options. */
export async function renderInitiative(initiative, options) {
  await renderApp({ url: `rosini://i/${initiative.id}`, ...options });
  await screen.findByText(initiative.problem);
}

/** On the Identify screen, chooses a method. Returns the URL that the in-app browser opens. */
export async function startIdentification(methodName = 'Swedbank') {
  await press(methodName);
  return waitForProviderUrl();
}

/** On the Identify screen, chooses a method and confirms as `user` on the provider's page. */
export async function identify(user, methodName) {
  await closeAuthBrowser(api.identity.confirm(await startIdentification(methodName), user));
}

/** Pulls down the content of the topmost screen, and waits until the refresh ends. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}
