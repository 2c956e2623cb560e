CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  mode text NOT NULL DEFAULT 'direct' CHECK (mode IN ('direct', 'agency')),
  time_zone text NOT NULL DEFAULT 'UTC',
  week_starts_on smallint NOT NULL DEFAULT 1 CHECK (week_starts_on BETWEEN 1 AND 7),
  currency text NOT NULL DEFAULT 'EUR',
  rules text NOT NULL DEFAULT 'none'
    CHECK (rules IN ('none', 'france', 'germany', 'uk', 'eu', 'us-federal', 'us-california')),
  location_enabled boolean NOT NULL DEFAULT true,
  two_step_required boolean NOT NULL DEFAULT false,
  -- Until an admin has confirmed their address, the company sends little mail.
  email_confirmed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CALL isolate_by_company('companies', 'id');

CREATE TABLE clients (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id)
);
CALL isolate_by_company('clients');

CREATE TABLE segments (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  code text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX segment_code_taken__code ON segments (company_id, lower(code));
CALL isolate_by_company('segments');

CREATE TABLE sites (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  address text NOT NULL,
  lat double precision,
  lng double precision,
  radius_m integer NOT NULL,
  time_zone text NOT NULL,
  client_id uuid,
  segment_id uuid,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id),
  CONSTRAINT half_position__lat CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT not_found__client_id FOREIGN KEY (company_id, client_id) REFERENCES clients,
  CONSTRAINT not_found__segment_id FOREIGN KEY (company_id, segment_id) REFERENCES segments
);
CREATE INDEX ON sites (company_id, client_id);
CALL isolate_by_company('sites');
