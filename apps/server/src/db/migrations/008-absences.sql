CREATE TABLE absences (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('paid_leave', 'sick', 'unpaid', 'public_holiday')),
  from_date date NOT NULL,
  to_date date NOT NULL,
  -- The weekdays that count daily_min each. Monday is 1.
  weekdays integer[] NOT NULL,
  daily_min integer NOT NULL CHECK (daily_min BETWEEN 0 AND 1440),
  status text NOT NULL CHECK (status IN ('requested', 'approved', 'declined', 'cancelled')),
  note text NOT NULL DEFAULT '',
  decline_reason text NOT NULL DEFAULT '',
  decided_by uuid,
  PRIMARY KEY (company_id, id),
  CHECK (from_date <= to_date),
  CONSTRAINT absence_overlap
    EXCLUDE USING gist (user_id WITH =, daterange(from_date, to_date, '[]') WITH &&)
    WHERE (status IN ('requested', 'approved')),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, decided_by) REFERENCES users
);
CREATE INDEX ON absences (company_id, to_date);
CREATE INDEX ON absences (company_id, user_id, to_date);
CALL isolate_by_company('absences');

CREATE TABLE availabilities (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  limits jsonb NOT NULL,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL isolate_by_company('availabilities');
