CREATE TABLE pay_periods (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  start_date date NOT NULL,
  end_date date NOT NULL,
  locked_at timestamptz,
  locked_by uuid,
  -- The order of locking, which need not be that of the dates.
  lock_number integer,
  rulebook jsonb,
  totals jsonb,
  exported_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, locked_by) REFERENCES users,
  CONSTRAINT period_exported CHECK (exported_at IS NULL OR locked_at IS NOT NULL),
  CONSTRAINT end_before_start__end CHECK (end_date >= start_date),
  CONSTRAINT period_overlap
    EXCLUDE USING gist (company_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);
CALL isolate_by_company('pay_periods');

CREATE FUNCTION date_lock_key(day date) RETURNS bigint LANGUAGE sql STABLE
  RETURN uuid_hash_extended(current_company(), day - date '1970-01-01');

-- Keeps a date from being locked until the transaction ends, and says whether it already is.
-- The check is a statement of its own, so that it sees a lock that committed during the wait.
CREATE FUNCTION hold_date(day date) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(date_lock_key(day));
  RETURN EXISTS (
    SELECT FROM pay_periods
    WHERE company_id = current_company() AND locked_at IS NOT NULL AND day BETWEEN start_date AND end_date
  );
END $$;
