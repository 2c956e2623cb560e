CREATE TABLE users (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'payroll', 'employee', 'client')),
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  email text CHECK (email = lower(email)),
  sign_in_name text,
  password_hash text,
  phone text,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'fr')),
  client_id uuid,
  -- Narrows a manager or a client user; null is every site.
  site_ids uuid[],
  payroll_number text,
  contract_min integer,
  rules text
    CHECK (rules IN ('none', 'france', 'germany', 'uk', 'eu', 'us-federal', 'us-california')),
  labour_terms jsonb,
  deactivated_at timestamptz,
  active boolean NOT NULL GENERATED ALWAYS AS (deactivated_at IS NULL) STORED,
  anonymised_at timestamptz,
  PRIMARY KEY (company_id, id),
  CHECK ((role = 'client') = (client_id IS NOT NULL)),
  CONSTRAINT person_anonymised CHECK (anonymised_at IS NULL OR (
    deactivated_at IS NOT NULL AND num_nonnulls(email, sign_in_name, password_hash, phone, payroll_number) = 0)),
  -- Deferrable, so that one statement can swap two people's values.
  CONSTRAINT email_taken__email UNIQUE (email, company_id) DEFERRABLE,
  CONSTRAINT payroll_number_taken__payroll_number UNIQUE (company_id, payroll_number) DEFERRABLE,
  UNIQUE (sign_in_name, company_id) DEFERRABLE,
  CONSTRAINT not_found__client_id FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CREATE INDEX ON users (company_id, sort_name, id);
CALL isolate_by_company('users');

-- A token is good only while its session's row exists.
CREATE TABLE sessions (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  renewed_at timestamptz NOT NULL,
  user_agent text NOT NULL DEFAULT '',
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON sessions (company_id, user_id);
CALL isolate_by_company('sessions');

-- A person has one live code of each purpose, so a new one voids the last.
CREATE TABLE one_time_codes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('invite', 'reset', 'confirm')),
  code_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, user_id, purpose),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL isolate_by_company('one_time_codes');

CREATE TABLE second_factors (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  totp_secret text NOT NULL,
  -- False until a first code has shown that the authenticator app holds the secret.
  enabled boolean NOT NULL DEFAULT false,
  -- The time step of the last code accepted, so that none works twice.
  last_step bigint NOT NULL DEFAULT 0,
  recovery_code_hashes text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL isolate_by_company('second_factors');

-- Counters that every server process shares. A key is a hash, and names nobody.
CREATE TABLE throttles (
  key text PRIMARY KEY,
  spent integer NOT NULL,
  expires_at timestamptz NOT NULL
);
