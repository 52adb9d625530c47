import { fireEvent, screen } from '@testing-library/react-native';

import { api, renderApp } from './renderApp';

export const createModerator = () => api.users.create({ role: 'moderator' });

/** Starts the app as a moderator at an initiative's moderation screen. Takes `renderApp`'s options. */
export async function renderModeratedInitiative(initiative, options) {
  const url = `rosini://moderation/initiatives/${initiative.id}`;
  await renderApp({ url, user: createModerator(), ...options });
  await screen.findByText(initiative.problem);
}

/** Starts the app as a moderator at the queue. */
export async function renderModeration() {
  await renderApp({ url: 'rosini://moderation', user: createModerator() });
}

/** Returns the bodies of the requests that the operation received. */
export const listBodies = (operationId) => api.getRequests(operationId).map(({ body }) => body);

/** Waits for the field with this label, and replaces its text. */
export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
