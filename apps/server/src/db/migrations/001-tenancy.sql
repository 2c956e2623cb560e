CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE FUNCTION current_company() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('app.company', true), '')::uuid;

-- A connection gets app.system when it opens, or never, and plans are cached per connection. That
-- makes IMMUTABLE safe, and lets the planner drop this policy and use the other as an index condition.
CREATE FUNCTION is_system_connection() RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN coalesce(current_setting('app.system', true), '') = 'on';

-- Every table of company data calls this, and its key starts with company_id.
CREATE PROCEDURE isolate_by_company(target regclass, owner_column name DEFAULT 'company_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY,
    ALTER %I SET DEFAULT current_company()', target, owner_column);
  EXECUTE format('CREATE POLICY company ON %s USING (%I = current_company())', target, owner_column);
  EXECUTE format('CREATE POLICY system ON %s USING (is_system_connection())', target);
END $$;

-- Names sort and match without regard to case or accents, whatever the database's locale.
CREATE FUNCTION fold(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(unaccent('unaccent', words));
