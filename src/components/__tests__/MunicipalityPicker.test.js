import { fireEvent, screen } from '@testing-library/react-native';

import { MunicipalityPicker } from '..';
import { createQueryClient } from '../../api/queryClient';
import { renderComponent } from './renderComponent';

const RIGA = { id: 1, name: 'Rīgas valstspilsēta', signature_threshold: 2000 };
const KEKAVA = { id: 2, name: 'Ķekavas novads', signature_threshold: 300 };

function renderPicker(props) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['municipalities'], { items: [RIGA, KEKAVA] });
  return renderComponent(<MunicipalityPicker visible onDismiss={jest.fn()} {...props} />, {
    queryClient,
  });
}

function typeSearch(text) {
  fireEvent.changeText(screen.getByLabelText('Search municipalities'), text);
}

test('finds a name typed without diacritics', async () => {
  await renderPicker();

  typeSearch('Kekava');

  expect(screen.getByRole('radio')).toHaveTextContent(/Ķekavas novads/);
});

test('says so when nothing matches', async () => {
  await renderPicker();

  typeSearch('Tallinn');

  expect(screen.getByText('No such municipality')).toBeOnTheScreen();
});

test('shows thresholds on request', async () => {
  await renderPicker({ showThresholds: true });

  expect(screen.getByText('Needs 2,000 signatures')).toBeOnTheScreen();
});

test('selects the pressed municipality', async () => {
  const onSelect = jest.fn();
  await renderPicker({ onSelect });

  fireEvent.press(screen.getByText('Ķekavas novads'));

  expect(onSelect).toHaveBeenCalledWith(KEKAVA);
});
