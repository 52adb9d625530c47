-- The succeeded payments of each calendar month in Riga. A trigger maintains it, whatever code writes a payment.
CREATE TABLE donation_month_totals (
    month_start date PRIMARY KEY,
    payment_count bigint NOT NULL,
    one_time_cents bigint NOT NULL,
    monthly_cents bigint NOT NULL
);

-- Adds payment to its month if count_change is 1, and subtracts it if -1. It ignores a payment that has not succeeded.
CREATE FUNCTION add_to_month_total(payment donation_payments, count_change integer) RETURNS void LANGUAGE sql AS $$
    INSERT INTO donation_month_totals AS totals (month_start, payment_count, one_time_cents, monthly_cents)
    SELECT date_trunc('month', payment.attempted_at AT TIME ZONE 'Europe/Riga')::date,
        count_change,
        CASE kind WHEN 'one_time' THEN count_change * amount_cents ELSE 0 END,
        CASE kind WHEN 'monthly' THEN count_change * amount_cents ELSE 0 END
    FROM donations
    WHERE donations.id = payment.donation_id AND payment.status = 'succeeded'
    ON CONFLICT (month_start) DO UPDATE
    SET payment_count = totals.payment_count + excluded.payment_count,
        one_time_cents = totals.one_time_cents + excluded.one_time_cents,
        monthly_cents = totals.monthly_cents + excluded.monthly_cents
$$;

-- OLD is NULL for an insert, and NEW for a delete.
CREATE FUNCTION update_month_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_to_month_total(OLD, -1);
    PERFORM add_to_month_total(NEW, 1);
    RETURN NULL;
END
$$;

CREATE TRIGGER donation_payments_update_month_totals
    AFTER INSERT OR DELETE OR UPDATE OF status, attempted_at ON donation_payments
    FOR EACH ROW EXECUTE FUNCTION update_month_totals();

INSERT INTO donation_month_totals
SELECT date_trunc('month', attempted_at AT TIME ZONE 'Europe/Riga')::date AS month_start,
    count(*),
    coalesce(sum(amount_cents) FILTER (WHERE kind = 'one_time'), 0),
    coalesce(sum(amount_cents) FILTER (WHERE kind = 'monthly'), 0)
FROM donation_payments JOIN donations ON donations.id = donation_payments.donation_id
WHERE donation_payments.status = 'succeeded'
GROUP BY month_start;
