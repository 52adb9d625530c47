import 'intl-pluralrules';

import en from '../src/i18n/en.json';
import lv from '../src/i18n/lv.json';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** Returns `[dottedKey, text]` for every text in a translation file. */
function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const sortUnique = (values) => [...new Set(values)].sort();
const listKeys = (translations) => listEntries(translations).map(([key]) => key);

/** Returns "key: placeholder" pairs. `count` is left out, since a plural form may omit the number. */
function listPlaceholders(translations) {
  const placeholders = listEntries(translations).flatMap(([key, text]) =>
    [...text.matchAll(/{{(?!count\b)(\w+)/g)].map(
      ([, name]) => `${removePluralSuffix(key)}: ${name}`,
    ),
  );
  return sortUnique(placeholders);
}

test('lv.json and en.json have the same keys', () => {
  const [latvianKeys, englishKeys] = [lv, en].map((translations) =>
    sortUnique(listKeys(translations).map(removePluralSuffix)),
  );

  expect(latvianKeys).toEqual(englishKeys);
});

test('a text has the same placeholders in both languages', () => {
  expect(listPlaceholders(lv)).toEqual(listPlaceholders(en));
});

describe.each([
  ['lv', lv],
  ['en', en],
])('%s.json', (language, translations) => {
  test("has all of the language's forms for each text that is plural in either language", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const isPluralKey = (key) => PLURAL_SUFFIX_PATTERN.test(key);
    const expectedKeys = [...listKeys(lv), ...listKeys(en)]
      .filter(isPluralKey)
      .flatMap((key) => pluralCategories.map((form) => `${removePluralSuffix(key)}_${form}`));

    expect(listKeys(translations).filter(isPluralKey).sort()).toEqual(sortUnique(expectedKeys));
  });

  test('has no empty text', () => {
    expect(listEntries(translations).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
