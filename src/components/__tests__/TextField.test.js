import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '..';
import { renderComponent } from './renderComponent';

test('counts text beyond the limit and keeps it whole', async () => {
  const text = 'ā'.repeat(5001);

  await renderComponent(<TextField label="Problem" value={text} characterLimit={5000} />);

  expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Problem')).not.toHaveProp('maxLength');
});

test('shows an error in place of the hint', async () => {
  await renderComponent(<TextField label="Title" value="" hint="One sentence" error="Too short" />);

  expect(screen.getByText('Too short')).toBeOnTheScreen();
  expect(screen.queryByText('One sentence')).toBeNull();
});

test('announces an error to the screen reader', async () => {
  await renderComponent(<TextField label="Title" value="" error="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too short');
});
