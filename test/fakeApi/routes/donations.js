import { randomUUID } from 'node:crypto';

import { createNotFoundRefusal, createPage, createRefusal } from '../responses';

const STATUS_BY_AMOUNT_CENTS = { 1300: 'failed', 1400: 'pending' };
const NEXT_CHARGE_DATE = '2027-02-10';

const toHistoryItem = ({ userId, idempotencyKey, ...item }) => item;
const toDonation = ({ payments, ...record }) => toHistoryItem(record);

/** Each record in `all` stands for one charge. 13 EUR is declined, and 14 EUR stays pending. */
export default function registerDonations(api) {
  const all = [];
  const totals = { active_monthly_count: 0, active_monthly_cents: 0, months: [] };

  function settle(donation, status) {
    donation.status = donation.payments[0].status = status;
    donation.message = status === 'failed' ? 'The card was declined.' : null;
    const isActive = donation.kind === 'monthly' && status === 'succeeded';
    donation.next_charge_date = isActive ? NEXT_CHARGE_DATE : null;
  }

  function create(user, fields) {
    const createdAt = '2027-01-10T10:00:00Z';
    const donation = {
      id: randomUUID(),
      userId: user?.id ?? null,
      kind: fields.kind,
      currency: 'EUR',
      end_reason: null,
      ended_at: null,
      created_at: createdAt,
      payments: [{ id: randomUUID(), attempted_at: createdAt }],
    };
    settle(donation, STATUS_BY_AMOUNT_CENTS[fields.amount_cents] ?? 'succeeded');
    all.unshift(Object.assign(donation, fields));
    return donation;
  }

  const listOwned = (user) => all.filter((donation) => donation.userId === user.id);

  function findReadable(id, user) {
    return all.find((donation) => donation.id === id && [null, user?.id].includes(donation.userId));
  }

  api.handle('createDonation', ({ body: { kind, amount_cents }, headers, user }) => {
    if (kind === 'monthly' && !user) {
      return createRefusal(401, 'unauthenticated', 'Identify yourself to continue.');
    }
    const idempotencyKey = headers['idempotency-key'];
    const existing = all.find((donation) => donation.idempotencyKey === idempotencyKey);
    return toDonation(existing ?? create(user, { kind, amount_cents, idempotencyKey }));
  });

  api.handle('getDonation', ({ params, user }) => {
    const donation = findReadable(params.id, user);
    return donation ? toDonation(donation) : createNotFoundRefusal();
  });

  api.handle('cancelDonation', ({ params, user }) => {
    const donation = findReadable(params.id, user);
    if (!donation) return createNotFoundRefusal();
    Object.assign(donation, {
      status: 'cancelled',
      next_charge_date: null,
      end_reason: 'donor_request',
      ended_at: new Date().toISOString(),
    });
  });

  api.handle('listDonations', ({ query, user }) =>
    createPage(listOwned(user).map(toHistoryItem), query),
  );

  api.handle('getDonationSummary', ({ user }) => {
    const userDonations = listOwned(user);
    const monthly = userDonations.find(
      ({ kind, status }) => kind === 'monthly' && status !== 'failed',
    );
    const paidDonations = userDonations.filter(
      ({ payments }) => payments[0].status === 'succeeded',
    );
    return {
      monthly: monthly ? toDonation(monthly) : null,
      donation_count: userDonations.length,
      total_cents: paidDonations.reduce((sum, donation) => sum + donation.amount_cents, 0),
    };
  });

  api.handle('exportPaymentLedger', ({ query }) => `month\r\n${query.month ?? 'all'}\r\n`);

  api.handle('getDonationTotals', () => totals);

  return { all, totals, create, settle };
}
