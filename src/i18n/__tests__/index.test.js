import i18n from '..';

test.each([
  ['lv', 'Paldies, Jāni!'],
  ['en', 'Thank you, Jānis'],
])('thanks a signer in %s with "%s"', (language, expected) => {
  expect(i18n.t('signing.thankYouByName', { lng: language, name: 'Jānis' })).toBe(expected);
});
