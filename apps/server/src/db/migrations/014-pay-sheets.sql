-- What a locked period pays one person, with the names and rates of that moment.
CREATE TABLE pay_sheets (
  company_id uuid NOT NULL,
  period_id uuid NOT NULL,
  user_id uuid NOT NULL,
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  payroll_number text,
  rules text NOT NULL,
  labour_terms jsonb,
  -- The dates of its first and last lines.
  first_date date NOT NULL,
  last_date date NOT NULL,
  figures jsonb NOT NULL,
  hourly_costs text[] NOT NULL,
  adjustments integer NOT NULL,
  validators jsonb NOT NULL,
  lines jsonb NOT NULL,
  PRIMARY KEY (company_id, period_id, user_id),
  FOREIGN KEY (company_id, period_id) REFERENCES pay_periods,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON pay_sheets (period_id, sort_name, user_id);
CREATE INDEX ON pay_sheets (user_id, last_date);
CALL isolate_by_company('pay_sheets');

CREATE TRIGGER frozen BEFORE UPDATE ON pay_sheets EXECUTE FUNCTION refuse_rewriting();

-- Hours that payroll adds or takes off. period_id is the period that pays them.
CREATE TABLE pay_corrections (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  period_id uuid NOT NULL,
  user_id uuid NOT NULL,
  date date NOT NULL,
  category text NOT NULL,
  minutes integer NOT NULL,
  reason text NOT NULL,
  PRIMARY KEY (company_id, id),
  CONSTRAINT period_has_corrections FOREIGN KEY (company_id, period_id) REFERENCES pay_periods,
  CONSTRAINT not_found__user_id FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON pay_corrections (period_id, user_id);
CALL isolate_by_company('pay_corrections');

CREATE TABLE payroll_software (
  company_id uuid NOT NULL REFERENCES companies,
  preset text NOT NULL,
  settings jsonb NOT NULL,
  PRIMARY KEY (company_id, preset)
);
CALL isolate_by_company('payroll_software');
