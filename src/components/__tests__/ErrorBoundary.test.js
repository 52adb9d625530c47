import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '..';
import { renderComponent } from './renderComponent';

test('offers a restart that recovers from a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let cachedTitle = null;
  const Title = () => <Text>{cachedTitle.trim()}</Text>;
  await renderComponent(
    <ErrorBoundary onReset={() => (cachedTitle = 'Recovered')}>
      <Title />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
