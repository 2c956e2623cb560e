-- A cost belongs to a person. A bill rate belongs to a client, a mission, or a person at a client.
CREATE TABLE rates (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('cost', 'bill')),
  user_id uuid,
  client_id uuid,
  mission_id uuid,
  -- Null covers all the past.
  effective_from date,
  amount numeric NOT NULL CHECK (amount >= 0),
  PRIMARY KEY (company_id, id),
  CONSTRAINT one_rate_a_day
    UNIQUE NULLS NOT DISTINCT (company_id, kind, user_id, client_id, mission_id, effective_from),
  CONSTRAINT not_found__user_id FOREIGN KEY (company_id, user_id) REFERENCES users,
  CONSTRAINT not_found__client_id FOREIGN KEY (company_id, client_id) REFERENCES clients,
  CONSTRAINT not_found__mission_id FOREIGN KEY (company_id, mission_id) REFERENCES missions
);
CALL isolate_by_company('rates');
