import { expect, test } from '../playwright/fixtures';
import { MODERATOR } from '../playwright/persons';

const LATEST_TITLE = /Komisija atbalsta depozītu baterijām/;

test('news list and detail', async ({ app, capture, t }) => {
  await app.open('/news');
  await expect(app.getControl(LATEST_TITLE)).toBeVisible();
  await capture('news-list');

  await app.press(LATEST_TITLE);
  await expect(app.getText(t('news.relatedInitiative'))).toBeVisible();
  await capture('news-detail');
});

test('news composer', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/news');
  await app.press(t('news.compose'));
  await app.press(t('news.preview'));
  await expect(app.getText(t('news.required')).first()).toBeVisible();
  await capture('news-composer-errors');

  await app.getControl(t('news.title'), 'textbox').fill('Saulkrastos būvēs pirmo laipu līdz jūrai');
  await app
    .getControl(t('news.body'), 'textbox')
    .fill('Dome solījusi darbus pabeigt līdz peldsezonai.');
  await app.press(new RegExp(t('news.relatedInitiative')));
  await expect(app.getControl(/Pludmale/, 'radio')).toBeVisible();
  await capture('news-composer-initiative');

  await app.press(/Pludmale/, 'radio');
  await app.press(t('news.preview'));
  await expect(app.getControl(t('news.publish'))).toBeVisible();
  await capture('news-composer-preview');
});

test('leaving the news composer with unsaved text', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/news');
  await app.press(t('news.compose'));
  await app.getControl(t('news.title'), 'textbox').fill('Saulkrastos būvēs laipu');
  await app.press(t('common.close'));
  await expect(app.getText(t('discardDialog.title'))).toBeVisible();
  await capture('news-composer-discard');
});

test('news deletion', async ({ app, capture, t }) => {
  await app.signIn(MODERATOR);
  await app.open('/news');
  await app.press(LATEST_TITLE);
  await app.press(t('common.delete'));
  await expect(app.getText(t('news.deleteTitle'))).toBeVisible();
  await capture('news-delete');
});

test.describe('with no news', () => {
  test.use({ hasSampleData: false });

  test('empty news list', async ({ app, capture, t }) => {
    await app.open('/news');
    await expect(app.getText(t('news.emptyTitle'))).toBeVisible();
    await capture('news-empty');
  });
});
