import { parseAmount } from '../amount';

test.each([
  ['12', 1200],
  ['12,50', 1250],
  ['12.5', 1250],
  ['12,', 1200],
  ['12,-', 1200],
  ['19.99', 1999],
  ['€ 12', 1200],
  [' 12,50 € ', 1250],
  ['12 EUR', 1200],
  ['12 eiro', 1200],
  ['2', 200],
  ['1 000', 100_000],
  ['1\u00A0000,00', 100_000],
  ['1,000.00', 100_000],
  ['1.000,00', 100_000],
])('parses %j as %i cents', (text, amountCents) => {
  expect(parseAmount(text)).toEqual({ amountCents });
});

test.each([
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['12 50', 'ambiguous'],
  ['12,5,0', 'ambiguous'],
  ['', 'invalid'],
  [',', 'invalid'],
  ['ten', 'invalid'],
  ['-5', 'invalid'],
  ['1e2', 'invalid'],
  ['$5', 'invalid'],
  ['1,99', 'tooLow'],
  ['0', 'tooLow'],
  ['1000,01', 'tooHigh'],
  ['9'.repeat(30), 'tooHigh'],
])('refuses %j as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});
