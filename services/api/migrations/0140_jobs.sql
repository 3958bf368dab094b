CREATE TYPE job_type AS ENUM ('full-time', 'contract', 'internship');
CREATE TYPE job_status AS ENUM ('draft', 'open', 'closed');
CREATE TYPE work_site AS ENUM ('onshore', 'offshore', 'office');
CREATE TYPE experience_level AS ENUM ('entry', 'mid', 'senior', 'lead');
CREATE TYPE pay_period AS ENUM ('hour', 'day', 'month', 'year');

CREATE TYPE job_rotation AS (days_on integer, days_off integer);
CREATE TYPE job_pay AS (
    min_amount double precision, max_amount double precision, currency text, period pay_period
);

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    -- Read it through get_job_status, which also applies closing_date.
    status job_status NOT NULL,
    category category NOT NULL,
    job_type job_type NOT NULL,
    remote boolean NOT NULL,
    visa_sponsorship boolean NOT NULL DEFAULT false,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- The first publication. Reopening keeps it, and so the job's position in lists.
    published_at timestamptz,
    sponsored_from timestamptz NOT NULL DEFAULT '-infinity',
    sponsored_until timestamptz,
    start_date date,
    closing_date date,
    work_site work_site,
    experience_level experience_level,
    country text NOT NULL,
    title text NOT NULL,
    location text,
    rotation job_rotation,
    pay job_pay,
    description text NOT NULL,
    CONSTRAINT jobs_published_unless_draft CHECK ((status = 'draft') = (published_at IS NULL))
);

CREATE INDEX jobs_by_company ON jobs (company_id, coalesce(published_at, created_at), id);
CREATE INDEX jobs_open_by_time ON jobs (published_at, id) WHERE status = 'open';
CREATE INDEX jobs_open_by_sponsorship ON jobs (sponsored_until, published_at, id)
WHERE status = 'open' AND sponsored_until IS NOT NULL;

-- The rows of one position are one requirement, which any of their certifications meets.
CREATE TABLE job_requirements (
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    -- From 0. Applicant review keeps positions as the bits of an integer.
    position integer NOT NULL CHECK (position BETWEEN 0 AND 30),
    catalogue_id text NOT NULL CONSTRAINT job_requirements_in_catalogue
        REFERENCES catalogue_certifications ON UPDATE CASCADE,
    PRIMARY KEY (job_id, position, catalogue_id)
);

CREATE TABLE saved_jobs (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, job_id)
);

CREATE INDEX saved_jobs_by_job ON saved_jobs (job_id);

CREATE FUNCTION to_utc_date(instant timestamptz) RETURNS date LANGUAGE sql IMMUTABLE AS $$
    SELECT (instant AT TIME ZONE 'UTC')::date
$$;

-- A job is open through its closing date, and closed from the next day without any task running.
CREATE FUNCTION get_job_status(job jobs, now timestamptz) RETURNS job_status
LANGUAGE sql STABLE AS $$
    SELECT CASE WHEN job.status = 'open' AND job.closing_date < to_utc_date(now)
        THEN 'closed' ELSE job.status END
$$;

CREATE FUNCTION is_job_sponsored(job jobs, company companies, at_time timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT job.sponsored_until IS NOT NULL
        AND job.sponsored_from <= at_time AND at_time < job.sponsored_until
        AND is_company_premium(company, at_time)
$$;

-- Includes closed jobs. A draft is visible only to the company's admins.
CREATE FUNCTION list_visible_jobs(viewer_id uuid) RETURNS SETOF jobs LANGUAGE sql STABLE AS $$
    SELECT jobs.*
    FROM jobs JOIN companies ON companies.id = jobs.company_id,
        check_company_visibility(viewer_id, jobs.company_id, jobs.hidden OR companies.hidden)
    WHERE jobs.status <> 'draft'
       OR jobs.company_id IN (SELECT company_id FROM company_admins WHERE user_id = viewer_id)
$$;

CREATE FUNCTION list_open_jobs(viewer_id uuid, now timestamptz) RETURNS SETOF jobs
LANGUAGE sql STABLE AS $$
    -- The first condition lets the planner use the partial indexes.
    SELECT * FROM list_visible_jobs(viewer_id) AS job
    WHERE job.status = 'open' AND get_job_status(job, now) <> 'closed'
$$;

CREATE TYPE job_summary AS (
    id uuid, company_id uuid, title text, country text, location text, status job_status,
    start_date date
);

CREATE FUNCTION summarize_job(job jobs, now timestamptz) RETURNS job_summary
LANGUAGE sql STABLE AS $$
    SELECT (
        job.id, job.company_id, job.title, job.country, job.location, get_job_status(job, now),
        job.start_date
    )::job_summary
$$;
