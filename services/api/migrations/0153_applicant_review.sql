-- A withdrawn application keeps its status, but is reviewed apart from the others.
CREATE TYPE applicant_stage AS ENUM (
    'submitted', 'reviewed', 'shortlisted', 'rejected', 'hired', 'withdrawn', 'undecided'
);

CREATE FUNCTION is_in_applicant_stage(
    status application_status, withdrawn boolean, stage applicant_stage
) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT CASE
        WHEN withdrawn THEN stage = 'withdrawn'
        WHEN stage = 'undecided' THEN status IN ('submitted', 'reviewed', 'shortlisted')
        ELSE status::text = stage::text
    END
$$;

-- The applicants who await a decision and have not been told that the job closed.
CREATE FUNCTION list_undecided_applications(target_job_id uuid) RETURNS SETOF applications
LANGUAGE sql STABLE AS $$
    SELECT * FROM applications
    WHERE job_id = target_job_id AND closure_notified_at IS NULL
      AND is_in_applicant_stage(status, withdrawn_at IS NOT NULL, 'undecided')
$$;

-- The applicants to a job who pass the filters, each of which is skipped if null. held_bits has a
-- bit for the position of each held requirement, and is 0 for an application that is not shared.
CREATE FUNCTION list_applicants(
    viewer_id uuid, target_job_id uuid, now timestamptz, stage applicant_stage, country_code text,
    available_by date, required_bits integer
) RETURNS TABLE (application_id uuid, created_at timestamptz, held_bits integer)
LANGUAGE sql STABLE AS $$
    WITH candidates AS MATERIALIZED (
        SELECT id, user_id, created_at, is_application_shared(withdrawn_at, (
            SELECT companies.hidden FROM jobs JOIN companies ON companies.id = jobs.company_id
            WHERE jobs.id = target_job_id
        )) AS shared
        FROM list_job_applications(viewer_id, target_job_id) AS application
        WHERE (stage IS NULL OR is_in_applicant_stage(status, withdrawn_at IS NOT NULL, stage))
          AND (country_code IS NULL AND available_by IS NULL OR (
              SELECT (country_code IS NULL OR country = country_code)
                  AND (available_by IS NULL OR available_from <= available_by)
              FROM profiles WHERE user_id = application.user_id
          ))
    ), holders AS (
        SELECT member_id, bit_or(1 << position) AS held_bits
        FROM (SELECT array_agg(user_id) AS ids FROM candidates WHERE shared) AS members,
            match_certifications(target_job_id, members.ids, now)
        WHERE is_requirement_held(status) GROUP BY member_id
    ), matched_candidates AS MATERIALIZED (
        -- The planner expects few applicants, but cannot run a full join as a nested loop.
        SELECT id, created_at, coalesce(held_bits, 0) AS held_bits
        FROM candidates FULL JOIN holders ON member_id = user_id
    )
    SELECT * FROM matched_candidates WHERE held_bits & required_bits = required_bits
$$;
