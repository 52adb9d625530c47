-- The monthly donations that are active. It has exactly one row.
CREATE TABLE active_monthly_totals (
    donation_count bigint NOT NULL,
    total_cents bigint NOT NULL
);

CREATE FUNCTION update_active_monthly_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- A renewal updates the donation, but changes no total.
    IF (OLD.kind, OLD.status, OLD.amount_cents) = (NEW.kind, NEW.status, NEW.amount_cents) THEN
        RETURN NULL;
    END IF;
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
