-- The applications to a job that viewer_id, an admin of its company, may see.
CREATE FUNCTION list_job_applications(viewer_id uuid, target_job_id uuid)
RETURNS SETOF applications LANGUAGE sql STABLE AS $$
    SELECT applications.* FROM applications, check_visibility(viewer_id, user_id, false)
    WHERE job_id = target_job_id
$$;

-- The applications to the jobs of the companies that viewer_id administers.
CREATE FUNCTION list_received_applications(viewer_id uuid) RETURNS SETOF applications
LANGUAGE sql STABLE AS $$
    SELECT application.*
    FROM company_admins JOIN jobs USING (company_id),
        list_job_applications(viewer_id, jobs.id) AS application
    WHERE company_admins.user_id = viewer_id
$$;

-- Whether the company's admins may read the CV, cover note, contact details and certificate match.
CREATE FUNCTION is_application_shared(withdrawn_at timestamptz, company_hidden boolean)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT withdrawn_at IS NULL AND NOT company_hidden
$$;
