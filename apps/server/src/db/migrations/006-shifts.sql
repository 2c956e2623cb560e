-- The columns hold what staff see. An unpublished change to a published shift waits in pending.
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
  note text NOT NULL DEFAULT '',
  series_id uuid,
  status text NOT NULL CHECK (status IN ('planned', 'published', 'cancelled')),
  pending text CHECK (pending IN ('changed', 'removed')),
  pending_values jsonb,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, id),
  CHECK (end_at > start_at AND end_at - start_at <= interval '16 hours'),
  CHECK (break_min >= 0 AND break_min * interval '1 minute' <= end_at - start_at),
  CHECK (pending IS NULL OR status = 'published'),
  CHECK ((pending IS NOT DISTINCT FROM 'changed') = (pending_values IS NOT NULL)),
  -- Nobody is in two places at once, either in what staff see (layer 0) or in the plan (layer 1).
  -- Deferrable, so that it is checked after the whole statement and two shifts can swap.
  CONSTRAINT shift_overlap EXCLUDE USING gist (
    user_id WITH =,
    tstzrange(start_at, end_at) WITH &&,
    int4range((status = 'planned')::integer, (pending IS NULL)::integer, '[]') WITH &&
  ) WHERE (status <> 'cancelled' AND user_id IS NOT NULL) DEFERRABLE,
  CONSTRAINT not_found__user_id FOREIGN KEY (company_id, user_id) REFERENCES users,
  CONSTRAINT not_found__site_id FOREIGN KEY (company_id, site_id) REFERENCES sites,
  CONSTRAINT not_found__mission_id FOREIGN KEY (company_id, mission_id) REFERENCES missions
);
CREATE INDEX ON shifts (company_id, work_date, start_at, id);
CREATE INDEX ON shifts (company_id, user_id, work_date);
CREATE INDEX ON shifts (company_id, site_id, work_date);
CREATE INDEX ON shifts (company_id, series_id, work_date) WHERE series_id IS NOT NULL;
CREATE INDEX ON shifts (company_id, pending) WHERE status = 'planned' OR pending IS NOT NULL;
CREATE INDEX ON shifts (mission_id, start_at) WHERE mission_id IS NOT NULL;
CALL isolate_by_company('shifts');

-- A shift that its person offers to colleagues. It stays theirs until a manager approves the taker.
CREATE TABLE shift_offers (
  company_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  taker_id uuid,
  PRIMARY KEY (company_id, shift_id),
  FOREIGN KEY (company_id, shift_id) REFERENCES shifts ON DELETE CASCADE,
  FOREIGN KEY (company_id, taker_id) REFERENCES users
);
CALL isolate_by_company('shift_offers');

CREATE TABLE shift_templates (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  site_id uuid NOT NULL,
  mission_id uuid,
  start_time text NOT NULL,
  end_time text NOT NULL,
  break_min integer NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES sites,
  FOREIGN KEY (company_id, mission_id) REFERENCES missions ON DELETE CASCADE
);
CALL isolate_by_company('shift_templates');

CREATE TABLE site_budgets (
  company_id uuid NOT NULL,
  site_id uuid NOT NULL,
  weekly_amount numeric NOT NULL CHECK (weekly_amount >= 0),
  PRIMARY KEY (company_id, site_id),
  CONSTRAINT not_found__id FOREIGN KEY (company_id, site_id) REFERENCES sites
);
CALL isolate_by_company('site_budgets');

CREATE TABLE calendar_feeds (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  reminder_min integer,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL isolate_by_company('calendar_feeds');
