import { expect, test } from '../playwright/fixtures';

const HTML_TITLE = '"><script>alert(1)</script> <b>Koki</b> & "krūmi"';

async function openSharePage({ page, server }, fields) {
  const initiative = await server.createInitiative(fields);
  await page.goto(`${server.url}/i/${initiative.id}`);
  return initiative;
}

const getOpenGraphTag = (page, name) => page.locator(`meta[property="og:${name}"]`);

test('a title holding HTML stays text on the page and in its tags', async ({ page, server }) => {
  await openSharePage({ page, server }, { title: HTML_TITLE });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(HTML_TITLE);
  await expect(page).toHaveTitle(`${HTML_TITLE} · Rosini`);
  await expect(getOpenGraphTag(page, 'title')).toHaveAttribute('content', HTML_TITLE);
  await expect(page.locator('script, b')).toHaveCount(0);
});

test('the page links to the initiative in the app', async ({ page, server }) => {
  const initiative = await openSharePage({ page, server });

  const link = page.getByRole('link', { name: 'Open in the app' });

  await expect(link).toHaveAttribute('href', `rosini://i/${initiative.id}`);
});

test('the language link switches to Latvian', async ({ page, server }) => {
  await openSharePage({ page, server });

  await page.getByRole('link', { name: 'Latviešu' }).click();

  await expect(page.getByRole('link', { name: 'Atvērt lietotnē' })).toBeVisible();
});

test('the Open Graph image loads at its declared size', async ({ page, server }) => {
  await openSharePage({ page, server });

  await page.goto(await getOpenGraphTag(page, 'image').getAttribute('content'));

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await expect(page.locator('img')).toHaveJSProperty('naturalHeight', 630);
});

test('a phone shows no QR code', async ({ page, server }) => {
  await openSharePage({ page, server });

  await expect(page.getByAltText(/QR code/)).toBeHidden();
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false });

  test('the page shows a QR code', async ({ page, server }) => {
    await openSharePage({ page, server });

    const code = page.getByAltText(/QR code/);

    await expect(code).toBeVisible();
    await expect(code).not.toHaveJSProperty('naturalWidth', 0);
  });
});
