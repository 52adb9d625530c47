import { fireEvent, screen } from '@testing-library/react-native';

import { press } from './actions';
import { renderApp } from './renderApp';

export const TITLE = 'Bibliotēkas atvērtas arī sestdienās';
export const PROBLEM = 'Pagastu bibliotēkas slēdz, pirms cilvēki pārrodas no darba. '
  .repeat(2)
  .trim();
export const SOLUTION = 'Piešķirt finansējumu četrām darba stundām katru sestdienu. '
  .repeat(2)
  .trim();

/** Starts the app at My initiatives. Takes `renderApp`'s options. */
export async function renderMyInitiatives(options) {
  await renderApp({ url: 'rosini://activity?segment=mine', ...options });
}

/** Replaces the text of the field with this label, as a paste does. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From an empty My initiatives, starts an initiative to the Saeima and stops at the title. */
export async function openTitleStep() {
  await press('Start an initiative');
  await press('Next');
}

/** Like `openTitleStep`, but types a title and stops at the problem. */
export async function openProblemStep() {
  await openTitleStep();
  await fillField('Title', TITLE);
  await press('Next');
}

/** From the problem step, completes the text and stops at the preview. */
export async function continueToPreview() {
  await fillField('Problem', PROBLEM);
  await press('Next');
  await fillField('Solution', SOLUTION);
  await press('Next');
}

/** From My initiatives with one complete draft, opens it and replaces its title. */
export async function editTitle(title) {
  await press('Edit');
  await press('Edit: Title');
  await fillField('Title', title);
}
