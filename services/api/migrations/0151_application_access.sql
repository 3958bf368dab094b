-- The applications to a job that viewer_id, an admin of its company, may review. It leaves out
-- their own and those of suspended members. A block hides an application unless viewer_id received
-- it before the block, because they may be the only admin who did.
CREATE FUNCTION list_job_applications(viewer_id uuid, target_job_id uuid)
RETURNS SETOF applications LANGUAGE sql STABLE AS $$
    SELECT applications.* FROM applications, check_visibility(NULL, user_id, false)
    WHERE job_id = target_job_id AND user_id <> viewer_id
      AND (
          user_id <> ALL (ARRAY(SELECT user_id FROM list_blocked_member_ids(viewer_id)))
          OR created_at >= (
              SELECT company_admins.created_at FROM company_admins JOIN jobs USING (company_id)
              WHERE jobs.id = target_job_id AND company_admins.user_id = viewer_id
          ) AND created_at < (
              SELECT min(created_at) FROM blocks
              WHERE (blocker_id, blocked_id) IN ((viewer_id, user_id), (user_id, viewer_id))
          )
      )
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
