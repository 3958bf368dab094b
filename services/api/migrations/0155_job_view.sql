CREATE TYPE own_job_application AS (id uuid, status application_status, withdrawn_at timestamptz);

CREATE TYPE job_management AS (
    applicant_count integer, new_applicant_count integer, undecided_applicant_count integer,
    plan_expires_at timestamptz
);

CREATE TYPE job_view AS (
    id uuid, company_id uuid, company company_summary, title text, category category, country text,
    remote boolean, job_type job_type, description text, status job_status, work_site work_site,
    location text, rotation job_rotation, pay job_pay, start_date date, closing_date date,
    experience_level experience_level, visa_sponsorship boolean,
    certification_match certification_match, sponsored_until timestamptz, saved boolean,
    application own_job_application, management job_management, hidden boolean,
    created_at timestamptz, published_at timestamptz
);

-- A job with everything that its card and its detail screen show to viewer_id.
CREATE FUNCTION build_job_view(viewer_id uuid, target_job_id uuid, now timestamptz)
RETURNS TABLE (job_view_id uuid, job_view job_view) LANGUAGE sql STABLE AS $$
    SELECT job.id, (
        job.id, job.company_id, summarize_company(company), job.title, job.category, job.country,
        job.remote, job.job_type, job.description, get_job_status(job, now), job.work_site,
        job.location, job.rotation, job.pay, job.start_date, job.closing_date,
        job.experience_level, job.visa_sponsorship,
        build_certification_match(job.id, viewer_id, now),
        CASE WHEN get_job_status(job, now) = 'open' AND is_job_sponsored(job, company, now)
            THEN job.sponsored_until END,
        EXISTS (SELECT FROM saved_jobs WHERE user_id = viewer_id AND job_id = job.id),
        (
            SELECT (id, status, withdrawn_at)::own_job_application
            FROM applications WHERE job_id = job.id AND user_id = viewer_id
        ),
        CASE WHEN company.id IN (SELECT company_id FROM company_admins WHERE user_id = viewer_id)
        THEN (
            SELECT (
                count(*),
                count(*) FILTER (WHERE status = 'submitted'),
                (SELECT count(*) FROM list_undecided_applications(job.id)),
                CASE WHEN is_company_premium(company, now) THEN company.plan_expires_at END
            )::job_management
            FROM list_job_applications(viewer_id, job.id) WHERE withdrawn_at IS NULL
        ) END,
        job.hidden OR company.hidden, job.created_at, job.published_at
    )::job_view
    FROM jobs AS job JOIN companies AS company ON company.id = job.company_id
    WHERE job.id = target_job_id
$$;
