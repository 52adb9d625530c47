import { expect, test } from '../playwright/fixtures';

const BANNER_TEXT = 'Offline – showing saved data';
const INITIATIVE = {
  title: 'Par drošiem veloceļiem pie katras skolas',
  problem: 'Veloceļi beidzas krustojumos, un bērni uz skolu brauc pa brauktuvi. '.repeat(2).trim(),
};

test.beforeEach(async ({ app, server }) => {
  await server.createInitiative(INITIATIVE);
  await app.open();
  await app.getCard(INITIATIVE.title).click();
  await app.waitUntilStored(INITIATIVE.problem);
  await app.press('Back');
});

test('acceptance 11: in airplane mode a cached initiative opens with Sign disabled', async ({
  app,
  context,
}) => {
  await context.setOffline(true);

  await app.getCard(INITIATIVE.title).click();

  await expect(app.getText(INITIATIVE.problem)).toBeVisible();
  await expect(app.getText(BANNER_TEXT)).toBeVisible();
  await expect(app.getControl('Sign')).toBeDisabled();
  await expect(app.getText('Needs connection')).toBeVisible();
});

test('a cold start with the server down shows the cached list', async ({ app, server }) => {
  await server.stop();

  await app.open();

  await expect(app.getText(BANNER_TEXT)).toBeVisible();
  await expect(app.getCard(INITIATIVE.title)).toBeVisible();
});

test('the banner disappears by itself when the server returns', async ({ app, server }) => {
  await server.stop();
  await app.open();
  await expect(app.getText(BANNER_TEXT)).toBeVisible();

  await server.start();

  await expect(app.getText(BANNER_TEXT)).toBeHidden();
});
