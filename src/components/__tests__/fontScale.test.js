import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { AppText, BottomSheet, Button, Screen } from '..';
import { renderComponent } from './renderComponent';

const getMaxFontScale = (text) => screen.getByText(text).props.maxFontSizeMultiplier;

test.each([
  ['body text', 'Body', undefined],
  ['a header button', 'Save', 1.3],
  ['a footer button', 'Sign', 2],
  ['a sheet that the header opens', 'Sheet text', undefined],
])('the font scale limit of %s ("%s") is %s', async (description, text, expectedLimit) => {
  const actions = (
    <>
      <Button label="Save" />
      <BottomSheet visible title="Share">
        <AppText>Sheet text</AppText>
      </BottomSheet>
    </>
  );

  await renderComponent(
    <Screen actions={actions} footer={<Button label="Sign" />}>
      <AppText>Body</AppText>
    </Screen>,
  );

  expect(getMaxFontScale(text)).toBe(expectedLimit);
});

test.each([
  [2, 1.5],
  [3, 2.25],
])('at the font scale %s a heading stops at %s', async (fontScale, expectedLimit) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  await renderComponent(<AppText variant="title">Heading</AppText>);

  expect(getMaxFontScale('Heading')).toBe(expectedLimit);
});
