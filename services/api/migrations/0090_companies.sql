CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    about text NOT NULL,
    website text,
    country text,
    category category,
    logo_id uuid REFERENCES media ON DELETE SET NULL,
    banner_id uuid REFERENCES media ON DELETE SET NULL,
    brand_color text,
    verified boolean NOT NULL DEFAULT false,
    -- The plan is premium while this is in the future.
    plan_expires_at timestamptz,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    search_vector tsvector GENERATED ALWAYS AS (
        build_organization_vector(name, 'A') || build_search_vector(about, 'C')
    ) STORED
);

CREATE INDEX companies_by_search_vector ON companies USING gin (search_vector)
WITH (fastupdate = off);
CREATE INDEX companies_verified_first ON companies ((-verified::integer), name, id);
CREATE INDEX companies_by_logo ON companies (logo_id) WHERE logo_id IS NOT NULL;
CREATE INDEX companies_by_banner ON companies (banner_id) WHERE banner_id IS NOT NULL;

CREATE TABLE company_admins (
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, user_id)
);

CREATE INDEX company_admins_by_user ON company_admins (user_id, company_id);

-- The visibility rule for a company's content, where each admin counts as the author.
CREATE FUNCTION check_company_visibility(viewer_id uuid, owner_company_id uuid, hidden boolean)
RETURNS SETOF boolean LANGUAGE sql STABLE AS $$
    SELECT true WHERE NOT hidden
        OR owner_company_id IN (SELECT company_id FROM company_admins WHERE user_id = viewer_id)
        OR EXISTS (SELECT FROM check_visibility(viewer_id, NULL, true))
$$;

CREATE FUNCTION list_visible_companies(viewer_id uuid) RETURNS SETOF companies
LANGUAGE sql STABLE AS $$
    SELECT companies.* FROM companies, check_company_visibility(viewer_id, id, hidden)
$$;

CREATE FUNCTION is_company_premium(company companies, at_time timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT coalesce(company.plan_expires_at > at_time, false)
$$;

CREATE TYPE company_plan AS ENUM ('free', 'premium');

CREATE TYPE company_summary AS (id uuid, name text, logo_id uuid, verified boolean);

-- Returns null for the unmatched side of an outer join.
CREATE FUNCTION summarize_company(company companies) RETURNS company_summary
LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN company.id IS NOT NULL
        THEN (company.id, company.name, company.logo_id, company.verified)::company_summary END
$$;
