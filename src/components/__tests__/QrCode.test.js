import { render, screen } from '@testing-library/react-native';
import { create as createQrCode } from 'qrcode';
import { Path } from 'react-native-svg';

import { QrCode } from '../QrCode';

test('draws each dark module at its column and row', () => {
  const value = 'Biedrība Rosini';
  const { modules } = createQrCode(value);

  render(<QrCode value={value} size={200} label="Code" />);

  const squares = [...screen.UNSAFE_getByType(Path).props.d.matchAll(/M(\d+) (\d+)/g)];
  const darkModuleCount = modules.data.filter(Boolean).length;
  expect(squares.map(([, column, row]) => modules.get(Number(row), Number(column)))).toEqual(
    Array(darkModuleCount).fill(1),
  );
});
