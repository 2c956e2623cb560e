CREATE TABLE shifts (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Null for an open shift.
  user_id uuid,
  site_id uuid NOT NULL,
  mission_id uuid,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  break_min integer NOT NULL,
  planned_min integer NOT NULL,
  work_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('planned', 'published', 'cancelled')),
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  CHECK (end_at > start_at AND end_at - start_at <= interval '16 hours'),
  CHECK (break_min >= 0 AND break_min * interval '1 minute' <= end_at - start_at),
  CONSTRAINT shift_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status <> 'cancelled'),
  CONSTRAINT not_found__user_id FOREIGN KEY (company_id, user_id) REFERENCES users,
  CONSTRAINT not_found__site_id FOREIGN KEY (company_id, site_id) REFERENCES sites,
  CONSTRAINT not_found__mission_id FOREIGN KEY (company_id, mission_id) REFERENCES missions
);
CREATE INDEX ON shifts (company_id, work_date, start_at, id);
CREATE INDEX ON shifts (company_id, user_id, work_date);
CALL isolate_by_company('shifts');
