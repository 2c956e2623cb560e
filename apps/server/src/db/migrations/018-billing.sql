CREATE TABLE billing_terms (
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  order_reference text NOT NULL,
  surcharges jsonb NOT NULL,
  PRIMARY KEY (company_id, client_id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CALL isolate_by_company('billing_terms');

CREATE TABLE validation_reminders (
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  sent_at timestamptz,
  -- The last Monday whose weekly mail has been seen to, whether or not anything waited.
  monday date,
  PRIMARY KEY (company_id, client_id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CALL isolate_by_company('validation_reminders');

-- A statement, its lines and its charges hold their own copy of every name and rate.
CREATE TABLE statements (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  number integer NOT NULL,
  client_id uuid NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL,
  order_reference text NOT NULL,
  company_name text NOT NULL,
  client_name text NOT NULL,
  currency text NOT NULL,
  surcharges jsonb NOT NULL,
  site_ids uuid[] NOT NULL,
  billed_min integer NOT NULL,
  total numeric NOT NULL,
  issued_at timestamptz NOT NULL,
  issued_on date NOT NULL,
  voided_at timestamptz,
  void_reason text,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CHECK ((voided_at IS NULL) = (void_reason IS NULL)),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CREATE INDEX ON statements (company_id, client_id, number);
CALL isolate_by_company('statements');

CREATE TABLE statement_lines (
  company_id uuid NOT NULL,
  statement_id uuid NOT NULL,
  position integer NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  mission_id uuid,
  person_name text NOT NULL,
  site_name text NOT NULL,
  mission_title text,
  kind text NOT NULL CHECK (kind IN ('hours', 'overtime', 'night', 'sunday', 'holiday')),
  percent integer NOT NULL,
  adjustment boolean NOT NULL,
  minutes integer NOT NULL,
  rate numeric NOT NULL,
  amount numeric NOT NULL,
  PRIMARY KEY (company_id, statement_id, position),
  FOREIGN KEY (company_id, statement_id) REFERENCES statements
);
CALL isolate_by_company('statement_lines');

-- An entry's part of a line. Over the statements in force they add up to what it has been billed.
CREATE TABLE statement_charges (
  company_id uuid NOT NULL,
  statement_id uuid NOT NULL,
  position integer NOT NULL,
  entry_id uuid NOT NULL,
  work_date date NOT NULL,
  bill_rate numeric NOT NULL,
  minutes integer NOT NULL,
  amount numeric NOT NULL,
  -- The entry as it stood at issue, in its site's time. Null when it was no longer validated.
  times text,
  break_min integer,
  validator_id uuid,
  validator_name text,
  PRIMARY KEY (company_id, statement_id, position, entry_id, work_date),
  FOREIGN KEY (company_id, statement_id, position) REFERENCES statement_lines
);
CREATE INDEX ON statement_charges (entry_id);
CALL isolate_by_company('statement_charges');

-- Each entry's charges, summed. A version other than the entry's means that more may be due.
CREATE TABLE billed_entries (
  company_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  client_id uuid NOT NULL,
  version integer NOT NULL,
  work_date date NOT NULL,
  minutes integer NOT NULL,
  amount numeric NOT NULL,
  PRIMARY KEY (company_id, client_id, entry_id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CALL isolate_by_company('billed_entries');

-- Finds a site's billable dates between two statements. Being partial, it costs a punch nothing.
CREATE INDEX ON time_entries (company_id, site_id, work_date)
  WHERE status = 'validated' AND kind = 'work';

CREATE TRIGGER only_voided BEFORE DELETE OR TRUNCATE OR UPDATE OF
  number, client_id, from_date, to_date, order_reference, company_name, client_name, currency,
  surcharges, site_ids, billed_min, total, issued_at, issued_on
  ON statements EXECUTE FUNCTION refuse_rewriting();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON statement_lines
  EXECUTE FUNCTION refuse_rewriting();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON statement_charges
  EXECUTE FUNCTION refuse_rewriting();
