CREATE TABLE missions (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL,
  title text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(title)) STORED,
  segment_id uuid,
  planned_min integer,
  instructions text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id),
  CONSTRAINT not_found__site_id FOREIGN KEY (company_id, site_id) REFERENCES sites,
  CONSTRAINT not_found__segment_id FOREIGN KEY (company_id, segment_id) REFERENCES segments
);
CALL isolate_by_company('missions');
