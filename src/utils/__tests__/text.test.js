import {
  countCharacters,
  getFirstName,
  getInitials,
  matchesSearch,
  toLatvianVocative,
} from '../text';

describe('countCharacters', () => {
  test.each([
    ['a letter with a combining macron as one', 'a\u0304', 1],
    ['a surrogate pair as one', '\u{1F6B2}', 1],
    ['CRLF as one', 'a\r\nb', 3],
    ['no surrounding whitespace', '  ab \n', 2],
  ])('counts %s', (name, text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

describe('matchesSearch', () => {
  test.each(['Kekava', 'ĶEKAV', ' novads  kek ', ''])('matches "%s"', (search) => {
    expect(matchesSearch('Ķekavas novads', search)).toBe(true);
  });

  test('requires every word', () => {
    expect(matchesSearch('Ķekavas novads', 'ogres novads')).toBe(false);
  });
});

test('getFirstName returns the first of several names', () => {
  expect(getFirstName('Anna Marija Bērziņa')).toBe('Anna');
});

test.each([
  ['Anna Marija Ķēniņa', 'AĶ'],
  ['Ēriks', 'Ē'],
])('getInitials of %s is %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

test.each([
  ['Jānis', 'Jāni'],
  ['Mārtiņš', 'Mārtiņ'],
  ['Roberts', 'Robert'],
  ['Anna', 'Anna'],
])('toLatvianVocative turns %s into %s', (firstName, expected) => {
  expect(toLatvianVocative(firstName)).toBe(expected);
});
