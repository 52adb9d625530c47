import { screen } from '@testing-library/react-native';

import { InitiativeTimeline } from '..';
import { renderComponent } from './renderComponent';

const PUBLISHED = { kind: 'published', occurred_at: '2027-01-10T10:00:00Z', note: null };

function renderTimeline(status, laterEvents) {
  const initiative = { status, target_type: 'parliament', timeline: [PUBLISHED, ...laterEvents] };
  return renderComponent(<InitiativeTimeline initiative={initiative} />);
}

test('a collecting initiative awaits the threshold, the submission and the outcome', async () => {
  await renderTimeline('collecting', []);

  expect(screen.getAllByText('Awaited')).toHaveLength(3);
});

test('an expiry shows the last signable day', async () => {
  await renderTimeline('expired', [{ kind: 'expired', occurred_at: '2027-07-10T21:00:00Z' }]);

  expect(screen.getByText('10 Jul 2027')).toBeOnTheScreen();
});

test("an outcome shows the moderator's public note", async () => {
  await renderTimeline('declined', [
    { kind: 'declined', occurred_at: '2027-09-01T10:00:00Z', note: 'No budget' },
  ]);

  expect(screen.getByText('No budget')).toBeOnTheScreen();
});
