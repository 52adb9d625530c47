import { fireEvent, screen } from '@testing-library/react-native';

import { Button, ConfirmDialog, OnlineButton, SwitchRow } from '..';
import { renderComponent } from './renderComponent';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Sign" loading onPress={onPress} />);

  fireEvent.press(screen.getByText('Sign'));

  expect(onPress).not.toHaveBeenCalled();
});

test('offline, an OnlineButton is disabled with the reason', async () => {
  await renderComponent(<OnlineButton label="Sign" note="Valid for 9 minutes" />, {
    isOnline: false,
  });

  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('pressing a switch row inverts its value', async () => {
  const onValueChange = jest.fn();
  await renderComponent(<SwitchRow title="News" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'News', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

describe('ConfirmDialog', () => {
  const dialogProps = { visible: true, title: 'Delete the draft?', confirmLabel: 'Delete' };

  test('confirms with its main button', async () => {
    const onConfirm = jest.fn();
    await renderComponent(<ConfirmDialog {...dialogProps} onConfirm={onConfirm} />);

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test('cannot be cancelled while its action runs', async () => {
    await renderComponent(<ConfirmDialog {...dialogProps} loading />);

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});
