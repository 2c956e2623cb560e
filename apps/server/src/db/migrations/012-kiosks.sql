CREATE TABLE kiosks (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL,
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  code_hash text UNIQUE,
  code_expires_at timestamptz,
  last_seen_at timestamptz,
  revoked_at timestamptz,
  PRIMARY KEY (company_id, id),
  CONSTRAINT not_found__site_id FOREIGN KEY (company_id, site_id) REFERENCES sites
);
CALL isolate_by_company('kiosks');

-- Kept apart from users: sign-in never reads this table.
CREATE TABLE kiosk_pins (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  pin_hash text NOT NULL,
  -- Sites whose kiosks list this person even when nothing is planned for them there.
  site_ids uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL isolate_by_company('kiosk_pins');
