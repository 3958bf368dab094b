CREATE TYPE application_status_change AS (status application_status, created_at timestamptz);

CREATE TYPE application_view AS (
    id uuid, job_id uuid, job job_summary, company company_summary, job_hidden boolean,
    user_id uuid, applicant member_summary, shared boolean, cv_id uuid, cv_file_name text,
    cover_note text, status application_status, history application_status_change[],
    withdrawn_at timestamptz, created_at timestamptz, updated_at timestamptz
);

-- An application as viewer_id, who is its applicant or an admin of its company, sees it.
CREATE FUNCTION build_application_view(viewer_id uuid, application applications, now timestamptz)
RETURNS TABLE (view_id uuid, application_view application_view) LANGUAGE sql STABLE AS $$
    SELECT application.id, (
        SELECT (
            application.id,
            jobs.id,
            summarize_job(jobs, now),
            summarize_company(companies),
            jobs.hidden OR companies.hidden,
            application.user_id,
            (SELECT summarize_member(profiles) FROM profiles WHERE user_id = application.user_id),
            shared,
            CASE WHEN is_readable THEN application.cv_id END,
            CASE WHEN is_readable THEN (SELECT file_name FROM media WHERE id = application.cv_id) END,
            CASE WHEN is_readable THEN application.cover_note ELSE '' END,
            application.status,
            ('submitted', application.created_at)::application_status_change || ARRAY(
                SELECT (status, created_at)::application_status_change
                FROM application_status_changes
                WHERE application_id = application.id ORDER BY sequence
            ),
            application.withdrawn_at,
            application.created_at,
            application.updated_at
        )::application_view
        FROM jobs JOIN companies ON companies.id = jobs.company_id,
            is_application_shared(application.withdrawn_at, companies.hidden) AS shared,
            LATERAL (SELECT shared OR application.user_id = viewer_id AS is_readable) AS access
        WHERE jobs.id = application.job_id
    )
$$;
