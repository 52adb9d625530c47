import { expect, test } from '../playwright/fixtures';

const ROAD_TITLE = 'Ceļu remonts lauku novados';
const SCHOOL_TITLE = 'Brīvpusdienas visiem skolēniem';

test('the search "celu" finds "Ceļu remonts"', async ({ app, server }) => {
  await server.createInitiative({ title: ROAD_TITLE });
  await server.createInitiative({ title: SCHOOL_TITLE });
  await app.open();
  await expect(app.getCard(SCHOOL_TITLE)).toBeVisible();

  await app.getControl('Search initiatives', 'searchbox').fill('celu');

  await expect(app.getCard(SCHOOL_TITLE)).toBeHidden();
  await expect(app.getCard(ROAD_TITLE)).toBeVisible();
});

test('"Kekava" in the municipality picker finds and filters by "Ķekavas novads"', async ({
  app,
  server,
}) => {
  const { items: municipalities } = await server.call('GET', '/municipalities');
  const municipality = municipalities.find(({ name }) => name === 'Ķekavas novads');
  await server.createInitiative({ title: ROAD_TITLE, municipality_id: municipality.id });
  await server.createInitiative({ title: SCHOOL_TITLE });
  await app.open();
  await app.press('Addressed to');

  await app.getControl('Search municipalities', 'searchbox').fill('Kekava');
  await app.press('Ķekavas novads', 'radio');

  await expect(app.getCard(SCHOOL_TITLE)).toBeHidden();
  await expect(app.getCard(ROAD_TITLE)).toBeVisible();
});

for (const sortName of ['Trending', 'Newest', 'Most signed', 'Closing soon']) {
  test(`a topic filter gives the same initiatives when sorted by "${sortName}"`, async ({
    app,
    page,
    server,
  }) => {
    await server.createInitiative({ title: 'Veselība: zobārsts', topic: 'health' });
    await server.createInitiative({
      title: 'Veselība: zāļu cenas',
      topic: 'health',
      signature_count: 3,
    });
    await server.createInitiative({ title: ROAD_TITLE, topic: 'transport' });
    await app.open();
    await app.press('Sort by: Trending');
    await page.getByRole('radio', { name: sortName }).click();

    await app.press('Topic');
    await app.press('Health', 'radio');

    await expect(app.getCard(ROAD_TITLE)).toBeHidden();
    await expect(app.getCard('Veselība:')).toHaveCount(2);
  });
}

test('scrolling loads the initiatives after the first page', async ({ app, server }) => {
  await server.createInitiative({ title: ROAD_TITLE });
  for (let index = 0; index < 20; index += 1) {
    await server.createInitiative({ title: SCHOOL_TITLE, signature_count: 1 });
  }
  await app.open();
  await app.press('Sort by: Trending');
  await app.press('Most signed', 'radio');

  await expect(async () => {
    await app.getCard(SCHOOL_TITLE).last().scrollIntoViewIfNeeded();
    await expect(app.getCard(ROAD_TITLE)).toBeVisible({ timeout: 500 });
  }).toPass();
});
