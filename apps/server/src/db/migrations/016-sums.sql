-- Reports add entries and shifts up from these two indexes alone, without visiting the tables.
CREATE INDEX ON time_entries (company_id, work_date, site_id, mission_id)
  INCLUDE (user_id, shift_id, worked_min, cost, rebill_amount, flags)
  WHERE status IN ('submitted', 'validated');
CREATE INDEX ON shifts (company_id, work_date, site_id, mission_id)
  INCLUDE (id, user_id, end_at, planned_min)
  WHERE status = 'published';

-- A mission implies its site. Unaware of that, the planner expects far too many groups.
CREATE STATISTICS entry_places (ndistinct) ON work_date, site_id, mission_id FROM time_entries;
CREATE STATISTICS shift_places (ndistinct) ON work_date, site_id, mission_id FROM shifts;

-- Submitted and validated entries by month, so that a year is 12 rows a person instead of 250.
-- Only the triggers below write here. A row belongs to one person, whose writes already take turns,
-- so no punch ever waits for one.
CREATE TABLE month_sums (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  month date NOT NULL,
  user_id uuid NOT NULL,
  site_id uuid NOT NULL,
  mission_id uuid,
  entry_count integer NOT NULL,
  worked_min bigint NOT NULL,
  unpriced_entries integer NOT NULL,
  planned_entries integer NOT NULL,
  late_entries integer NOT NULL,
  cost numeric NOT NULL,
  rebill_amount numeric NOT NULL,
  CONSTRAINT month_sums_key UNIQUE NULLS NOT DISTINCT (company_id, month, user_id, site_id, mission_id)
) WITH (fillfactor = 80);
CREATE INDEX ON month_sums (mission_id) WHERE mission_id IS NOT NULL;
CALL isolate_by_company('month_sums');

CREATE FUNCTION update_month_sums() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer;
  entry time_entries;
BEGIN
  FOREACH sign IN ARRAY '{-1, 1}'::integer[] LOOP
    entry := CASE sign WHEN 1 THEN NEW ELSE OLD END;
    IF entry.status IN ('submitted', 'validated') THEN
      INSERT INTO month_sums AS sums VALUES (
        entry.company_id, date_trunc('month', entry.work_date::timestamp),
        entry.user_id, entry.site_id, entry.mission_id, sign, sign * entry.worked_min,
        sign * (entry.cost IS NULL)::integer, sign * (entry.shift_id IS NOT NULL)::integer,
        sign * (entry.shift_id IS NOT NULL AND 'late' = ANY (entry.flags))::integer,
        sign * coalesce(entry.cost, 0), sign * coalesce(entry.rebill_amount, 0))
      ON CONFLICT ON CONSTRAINT month_sums_key DO UPDATE SET
        entry_count = sums.entry_count + excluded.entry_count,
        worked_min = sums.worked_min + excluded.worked_min,
        unpriced_entries = sums.unpriced_entries + excluded.unpriced_entries,
        planned_entries = sums.planned_entries + excluded.planned_entries,
        late_entries = sums.late_entries + excluded.late_entries,
        cost = sums.cost + excluded.cost,
        rebill_amount = sums.rebill_amount + excluded.rebill_amount;
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

-- Clocking in, validating and locking change no sum, and so cost nothing here.
CREATE TRIGGER sum_new_entry AFTER INSERT ON time_entries FOR EACH ROW
  WHEN (NEW.status <> 'open') EXECUTE FUNCTION update_month_sums();
CREATE TRIGGER sum_changed_entry AFTER UPDATE ON time_entries FOR EACH ROW
  WHEN ((OLD.status IN ('submitted', 'validated'), OLD.work_date, OLD.user_id, OLD.site_id, OLD.mission_id,
         OLD.shift_id, OLD.worked_min, OLD.cost, OLD.rebill_amount, 'late' = ANY (OLD.flags)) IS DISTINCT FROM
        (NEW.status IN ('submitted', 'validated'), NEW.work_date, NEW.user_id, NEW.site_id, NEW.mission_id,
         NEW.shift_id, NEW.worked_min, NEW.cost, NEW.rebill_amount, 'late' = ANY (NEW.flags)))
  EXECUTE FUNCTION update_month_sums();
