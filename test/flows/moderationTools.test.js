import { screen } from '@testing-library/react-native';

import { press } from '../jest/actions';
import { listBodies, renderModeration, typeText } from '../jest/moderation';
import { api } from '../jest/renderApp';

test('a threshold typed with a space is saved and shown', async () => {
  await renderModeration();
  await press('Thresholds');
  await press('Cēsu novads');

  await typeText('Signatures needed', '1 250');
  await press('Save');

  expect(await screen.findByText('1,250 signatures')).toBeOnTheScreen();
});

test('a threshold of zero is not sent', async () => {
  await renderModeration();
  await press('Thresholds');
  await press('Cēsu novads');

  await typeText('Signatures needed', '0');
  await press('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 100,000')).toBeOnTheScreen();
  expect(listBodies('updateMunicipality')).toEqual([]);
});

test('the audit log shows who changed what', async () => {
  api.moderation.createAuditLogEntry({
    action: 'threshold_changed',
    actor_name: 'Ilze Kalniņa',
    previous_value: '2000',
    new_value: '2500',
  });
  await renderModeration();

  await press('Audit log');

  expect(await screen.findByText('2,000 → 2,500')).toBeOnTheScreen();
  expect(screen.getByText(/^Ilze Kalniņa · /)).toBeOnTheScreen();
});

test.each([
  ['Write news', 'New item'],
  ['Donations', 'No card payments yet'],
])('the tool "%s" opens its screen', async (toolName, expectedText) => {
  await renderModeration();

  await press(toolName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
