import { expect, test } from '../playwright/fixtures';
import {
  ADULT,
  AGED_15,
  AGED_17,
  createPersonalCode,
  NEW_FORMAT_CODE_HOLDER,
} from '../playwright/persons';

const TITLE = 'Par drošiem veloceļiem pie katras skolas';

async function countSignatureRows(server, initiative) {
  const sql = 'SELECT count(*)::int AS row_count FROM signatures WHERE initiative_id = $1';
  const [{ row_count: rowCount }] = await server.query(sql, [initiative.id]);
  return rowCount;
}

test('acceptance 2: Sign leads a visitor through Identify to Sign confirm', async ({
  app,
  server,
}) => {
  await server.createInitiative({ title: TITLE });
  await app.open();
  await app.getCard(TITLE).click();

  await app.press('Sign');
  await expect(app.getControl('Identify yourself', 'heading')).toBeVisible();
  await app.identify(ADULT);

  await expect(app.getControl('Confirm and sign')).toBeVisible();
  await expect(app.getText('Identified as Anna Bērziņa')).toBeVisible();
});

test('acceptance 3: a 17-year-old signs, and every list shows the new count', async ({
  app,
  server,
}) => {
  const initiative = await server.createInitiative({ title: TITLE, signature_count: 41 });
  await app.signIn(AGED_17);
  await app.open();
  await app.getCard(TITLE).click();

  await app.press('Sign');
  await app.press('Confirm and sign');

  await expect(app.getText('You are signature no. 42')).toBeVisible();
  expect(await countSignatureRows(server, initiative)).toBe(42);
  await app.press('Done');
  await expect(app.getText('42')).toBeVisible();
  await app.press('Back');
  await expect(app.getCard(TITLE)).toContainText('42');
  await app.openTab('activity');
  await expect(app.getCard(TITLE)).toContainText(/42.*Signed on/);
  await app.press('Following', 'tab');
  await expect(app.getCard(TITLE)).toContainText('42');
});

test('acceptance 4: a signed initiative shows the date and refuses a repeat', async ({
  app,
  server,
}) => {
  const initiative = await server.createInitiative();
  const session = await app.signIn(ADULT);
  const { body: signature } = await server.sendSignature(initiative.id, session);

  await app.open(`/i/${initiative.id}`);

  await expect(app.getControl(/^Signed on \d+ \w+ \d{4}$/)).toBeDisabled();
  expect(await server.sendSignature(initiative.id, session)).toMatchObject({
    status: 409,
    body: { code: 'duplicate', signed_at: signature.signed_at },
  });
});

test('acceptance 5: a 15-year-old is refused with the age message', async ({ app, server }) => {
  const initiative = await server.createInitiative();
  await app.open(`/i/${initiative.id}`);

  await app.press('Sign');
  await app.identify(AGED_15);

  await expect(app.getText('You must be at least 16 to sign')).toBeVisible();
  await expect(app.getControl('Confirm and sign')).toBeHidden();
  expect(await countSignatureRows(server, initiative)).toBe(0);
});

test('a cancellation at the provider returns to the initiative', async ({ app, server }) => {
  const initiative = await server.createInitiative();
  await app.open(`/i/${initiative.id}`);

  await app.press('Sign');
  await app.identify(ADULT, { decision: 'cancel' });

  await expect(app.getText('Identification cancelled')).toBeVisible();
  await expect(app.getControl('Sign')).toBeEnabled();
});

test('a signer with a new-format code affirms age and citizenship', async ({ app, server }) => {
  const initiative = await server.createInitiative();
  await app.signIn(NEW_FORMAT_CODE_HOLDER);
  await app.open(`/i/${initiative.id}`);
  await app.press('Sign');

  await app.press('I am at least 16 years old.', 'checkbox');
  await app.press('I am a citizen of Latvia.', 'checkbox');
  await app.press('Confirm and sign');

  await expect(app.getText('You are signature no. 1')).toBeVisible();
});

test('a bank signer who identifies through eParaksts sees the first date', async ({
  app,
  page,
  server,
}) => {
  await server.setClock('2027-01-05T10:00:00Z');
  const initiative = await server.createInitiative();
  await server.sendSignature(initiative.id, await server.createSession(ADULT));
  await server.setClock('2027-01-08T10:00:00Z');
  await page.clock.setSystemTime('2027-01-08T10:00:00Z');
  await app.open(`/i/${initiative.id}`);

  await app.press('Sign');
  await app.identify(ADULT, { method: 'esign' });

  await expect(app.getText(/^You already signed this on 5 Jan\w* 2027$/)).toBeVisible();
  expect(await countSignatureRows(server, initiative)).toBe(1);
});

test('an identification that expires on Sign confirm resumes there', async ({ app, server }) => {
  const initiative = await server.createInitiative();
  const { user } = await app.signIn(ADULT);
  await app.open(`/i/${initiative.id}`);
  await app.press('Sign');
  await expect(app.getControl('Confirm and sign')).toBeVisible();
  await server.setClock(new Date(Date.parse(user.signing_window_ends_at) + 1000));

  await app.press('Confirm and sign');
  await app.press('Identify again');
  await app.identify(ADULT);
  await app.press('Confirm and sign');

  await expect(app.getText('You are signature no. 1')).toBeVisible();
});

test('Sign reads "Collection closed" from midnight in Riga', async ({ app, page, server }) => {
  const deadline = '2027-07-10T21:00:00Z';
  await server.setClock('2027-07-01T12:00:00Z');
  const initiative = await server.createInitiative({ deadline });
  await page.clock.setFixedTime('2027-07-10T20:59:59Z');
  await app.open(`/i/${initiative.id}`);
  await expect(app.getControl('Sign')).toBeEnabled();

  await page.clock.setFixedTime(deadline);
  await page.reload();

  await expect(app.getControl('Collection closed')).toBeDisabled();
});

test('a person can sign from their 16th birthday in Riga', async ({ app, page, server }) => {
  await server.setClock('2027-01-10T21:55:00Z');
  await page.clock.setSystemTime('2027-01-10T21:55:00Z');
  const initiative = await server.createInitiative();
  await app.signIn({ ...ADULT, personal_code: createPersonalCode('2011-01-11') });
  await app.open(`/i/${initiative.id}`);
  await expect(app.getControl('You must be at least 16 to sign')).toBeDisabled();

  await server.setClock('2027-01-10T22:00:00Z');
  await page.reload();

  await expect(app.getControl('Sign')).toBeEnabled();
});
