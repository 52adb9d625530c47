-- Writers lock donations before donation_payments. The same order here avoids a deadlock with a running instance.
LOCK TABLE donations IN EXCLUSIVE MODE;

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

SELECT count(add_to_month_total(donation_payments, 1)) FROM donation_payments;

-- The monthly donations that are active. It has exactly one row.
CREATE TABLE active_monthly_totals (
    donation_count bigint NOT NULL,
    total_cents bigint NOT NULL
);

CREATE FUNCTION update_active_monthly_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.kind = 'monthly' AND OLD.status = 'succeeded' THEN
        UPDATE active_monthly_totals SET donation_count = donation_count - 1, total_cents = total_cents - OLD.amount_cents;
    END IF;
    IF NEW.kind = 'monthly' AND NEW.status = 'succeeded' THEN
        UPDATE active_monthly_totals SET donation_count = donation_count + 1, total_cents = total_cents + NEW.amount_cents;
    END IF;
    RETURN NULL;
END
$$;

-- It runs at the commit, so that no transaction waits for another lock while it holds this row.
CREATE CONSTRAINT TRIGGER donations_update_active_monthly_totals
    AFTER INSERT OR UPDATE OR DELETE ON donations INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION update_active_monthly_totals();

INSERT INTO active_monthly_totals
SELECT count(*), coalesce(sum(amount_cents), 0) FROM donations WHERE kind = 'monthly' AND status = 'succeeded';
