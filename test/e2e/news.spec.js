import { expect, test } from '../playwright/fixtures';
import { MODERATOR } from '../playwright/persons';

test('a moderator publishes news with a photo and a linked initiative', async ({
  app,
  page,
  server,
}) => {
  await server.createInitiative({ title: 'Evening buses to Madliena' });
  await app.signIn(MODERATOR);
  await app.open('/news');
  await app.press('Write news');

  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Choose a cover photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(app.getControl('Remove photo')).toBeVisible();
  await app.getControl('Title', 'textbox').fill('The council answers');
  await app.getControl('Text', 'textbox').fill('Two evening buses start in March.');
  await app.press(/Related initiative/);
  await app.press(/Evening buses to Madliena/, 'radio');
  await app.press('Preview');
  await app.press('Publish');

  await expect(app.getControl(/The council answers/)).toBeVisible();
  await expect(app.getControl('Evening buses to Madliena')).toBeVisible();
  await expect(page.locator('img[src*="/news/images/"]')).toHaveJSProperty('naturalWidth', 1024);
});
