import { addToDate, parseThreshold } from '../moderationRules';

test.each([
  ['300', 300],
  [' 2 000 ', 2000],
  ['2\u00a0000', 2000],
  ['2,000', 2000],
  ['100000', 100_000],
  ['100001', null],
  ['0', null],
  ['2,5', null],
  ['-3', null],
  ['', null],
])('parseThreshold(%j) is %j', (text, expected) => {
  expect(parseThreshold(text)).toBe(expected);
});

test('12 months after 29 February is 28 February, as on the server', () => {
  expect(addToDate('2028-02-29', 12, 'month')).toBe('2029-02-28');
});
