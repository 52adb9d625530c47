import { buildEpcPayload, formatIban } from '../bankTransfer';

const DETAILS = {
  recipient: 'Biedrība Rosini',
  iban: 'LV80BANK0000435195001',
  reference: 'Ziedojums',
};

test('an EPC payload holds each element on its line', () => {
  expect(buildEpcPayload({ ...DETAILS, bic: 'BANKLV22' }, 1250)).toBe(
    'BCD\n002\n1\nSCT\nBANKLV22\nBiedrība Rosini\nLV80BANK0000435195001\nEUR12.50\nCHAR\n\nZiedojums',
  );
});

test('an EPC payload keeps the lines of a missing BIC and amount empty', () => {
  expect(buildEpcPayload(DETAILS)).toBe(
    'BCD\n002\n1\nSCT\n\nBiedrība Rosini\nLV80BANK0000435195001\n\nCHAR\n\nZiedojums',
  );
});

test('an IBAN is shown in groups of four', () => {
  expect(formatIban(DETAILS.iban)).toBe('LV80 BANK 0000 4351 9500 1');
});
