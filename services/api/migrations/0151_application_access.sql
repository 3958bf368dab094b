-- The applications to the jobs of the companies that viewer_id administers.
CREATE FUNCTION list_received_applications(viewer_id uuid) RETURNS SETOF applications
LANGUAGE sql STABLE AS $$
    SELECT applications.*
    FROM applications
    JOIN jobs ON jobs.id = applications.job_id
    JOIN company_admins AS admin ON admin.company_id = jobs.company_id AND admin.user_id = viewer_id,
    check_visibility(viewer_id, applications.user_id, false)
$$;

-- Whether the company's admins may read the CV, cover note, contact details and certificate match.
CREATE FUNCTION is_application_shared(withdrawn_at timestamptz, company_hidden boolean)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT withdrawn_at IS NULL AND NOT company_hidden
$$;
