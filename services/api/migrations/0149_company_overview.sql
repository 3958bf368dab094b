CREATE TYPE company_overview AS (
    id uuid, name text, logo_id uuid, verified boolean, website text, country text,
    category category, plan company_plan, plan_expires_at timestamptz, banner_id uuid,
    brand_color text, open_job_count integer, following boolean, is_admin boolean, hidden boolean
);

-- A company as viewer_id sees it. Branding is stored after the plan expires, but not returned.
CREATE FUNCTION build_company_overview(viewer_id uuid, company companies, now timestamptz)
RETURNS TABLE (overview_id uuid, overview company_overview) LANGUAGE sql STABLE AS $$
    SELECT company.id, (
        company.id,
        company.name,
        company.logo_id,
        company.verified,
        company.website,
        company.country,
        company.category,
        CASE WHEN is_premium THEN 'premium'::company_plan ELSE 'free' END,
        CASE WHEN is_admin THEN company.plan_expires_at END,
        CASE WHEN is_premium THEN company.banner_id END,
        CASE WHEN is_premium THEN company.brand_color END,
        (SELECT count(*) FROM list_open_jobs(viewer_id, now) WHERE company_id = company.id),
        company.id IN (SELECT company_id FROM company_follows WHERE follower_id = viewer_id),
        is_admin,
        company.hidden
    )::company_overview
    FROM (
        SELECT is_company_premium(company, now) AS is_premium,
            company.id IN (SELECT company_id FROM company_admins WHERE user_id = viewer_id) AS is_admin
    ) AS access
$$;
