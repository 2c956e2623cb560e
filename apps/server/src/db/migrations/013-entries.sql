CREATE TABLE time_entries (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('work', 'travel')),
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  mission_id uuid,
  shift_id uuid,
  -- The shift's times, copied so that replanning never changes what was worked.
  plan jsonb,

  work_date date NOT NULL,
  clock_in timestamptz NOT NULL,
  clock_out timestamptz,
  breaks jsonb NOT NULL,
  confirmed_break_min jsonb,
  note jsonb,
  -- The team leader or kiosk that punched for the person. The history has it punch by punch.
  punched_by uuid,
  -- Keys of the punches received, which tell a replay from a time never seen.
  seen text[] NOT NULL,
  corrected text NOT NULL CHECK (corrected IN ('nothing', 'clock_in', 'everything')),
  corrected_break_min integer,

  in_position jsonb,
  out_position jsonb,
  in_distance_m integer,
  out_distance_m integer,

  break_min integer NOT NULL,
  break_source text NOT NULL
    CHECK (break_source IN ('corrected', 'confirmed', 'punched', 'assumed', 'none')),
  worked_min integer NOT NULL CHECK (worked_min >= 0),
  hourly_cost numeric,
  cost numeric,
  bill_rate numeric,
  rebill_amount numeric,

  flags text[] NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'submitted', 'validated', 'rejected')),
  decided_by uuid,
  decided_at timestamptz,
  reject_reason text,
  proposal jsonb,
  carried boolean NOT NULL,
  -- The period that paid a carried entry. Any other validated entry is paid by locking its date.
  paid_period_id uuid,
  version integer NOT NULL,

  PRIMARY KEY (company_id, id),
  CHECK ((status = 'open') = (clock_out IS NULL)),
  CHECK (paid_period_id IS NULL OR status = 'validated'),
  CONSTRAINT not_found__user_id FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, site_id) REFERENCES sites,
  FOREIGN KEY (company_id, mission_id) REFERENCES missions,
  FOREIGN KEY (company_id, shift_id) REFERENCES shifts ON DELETE SET NULL (shift_id),
  FOREIGN KEY (company_id, decided_by) REFERENCES users,
  FOREIGN KEY (company_id, paid_period_id) REFERENCES pay_periods
);
CREATE UNIQUE INDEX entry_already_open ON time_entries (company_id, user_id) WHERE clock_out IS NULL;
CREATE INDEX ON time_entries (company_id, work_date, clock_in, id);
CREATE INDEX ON time_entries (user_id, work_date);
CREATE INDEX ON time_entries (user_id, clock_out);
CREATE INDEX ON time_entries (shift_id) WHERE shift_id IS NOT NULL;
CREATE INDEX ON time_entries (company_id, status, work_date) WHERE status <> 'validated';
CREATE INDEX ON time_entries (company_id, work_date) WHERE 'conflict' = ANY (flags);
CREATE INDEX ON time_entries (company_id, user_id) WHERE carried;
CALL isolate_by_company('time_entries');

-- On a locked date, only a carried and unpaid entry can change its hours, status or cost.
CREATE FUNCTION guard_locked_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (NEW.kind, NEW.user_id, NEW.site_id, NEW.mission_id, NEW.work_date, NEW.clock_in, NEW.clock_out,
      NEW.breaks, NEW.break_min, NEW.worked_min, NEW.cost, NEW.status) IS NOT DISTINCT FROM
     (OLD.kind, OLD.user_id, OLD.site_id, OLD.mission_id, OLD.work_date, OLD.clock_in, OLD.clock_out,
      OLD.breaks, OLD.break_min, OLD.worked_min, OLD.cost, OLD.status) THEN
    RETURN NEW;
  END IF;
  IF OLD.paid_period_id IS NOT NULL
    OR (TG_OP = 'UPDATE' AND OLD.status = 'validated' AND NOT OLD.carried AND hold_date(OLD.work_date))
    OR (NOT NEW.carried AND (
    hold_date(NEW.work_date)
    OR (TG_OP = 'UPDATE' AND NOT OLD.carried AND OLD.work_date <> NEW.work_date AND hold_date(OLD.work_date))
  )) THEN
    RAISE check_violation USING CONSTRAINT = 'period_locked';
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER guard_locked_entry BEFORE INSERT OR UPDATE ON time_entries
  FOR EACH ROW EXECUTE FUNCTION guard_locked_entry();

-- Only a system connection, closing a company or anonymising a person, gets past this.
CREATE FUNCTION refuse_rewriting() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT is_system_connection() THEN
    RAISE EXCEPTION '% on % is not allowed', TG_OP, TG_TABLE_NAME;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON time_entries
  EXECUTE FUNCTION refuse_rewriting();
