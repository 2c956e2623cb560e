CREATE TABLE skills (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (fold(name)) STORED,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, sort_name)
);
CALL isolate_by_company('skills');

CREATE TABLE person_skills (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  skill_id uuid NOT NULL,
  -- The last day on which it is valid.
  expires_on date,
  PRIMARY KEY (company_id, user_id, skill_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, skill_id) REFERENCES skills
);
CREATE INDEX ON person_skills (company_id, skill_id);
CALL isolate_by_company('person_skills');

CREATE TABLE mission_skills (
  company_id uuid NOT NULL,
  mission_id uuid NOT NULL,
  skill_id uuid NOT NULL,
  PRIMARY KEY (company_id, mission_id, skill_id),
  FOREIGN KEY (company_id, mission_id) REFERENCES missions ON DELETE CASCADE,
  FOREIGN KEY (company_id, skill_id) REFERENCES skills
);
CALL isolate_by_company('mission_skills');
