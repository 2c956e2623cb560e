-- A company's own version of a rule set. A set with no row has its statutory values.
CREATE TABLE rule_sets (
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  rules jsonb NOT NULL,
  PRIMARY KEY (company_id, name)
);
CALL isolate_by_company('rule_sets');
