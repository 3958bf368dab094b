-- In order from best to worst.
CREATE TYPE requirement_status AS ENUM (
    'valid', 'equivalent', 'expires_before_start', 'expiry_unknown', 'expired', 'missing'
);

CREATE FUNCTION is_requirement_held(status requirement_status) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
    SELECT status IN ('valid', 'equivalent')
$$;

-- The day on which certifications must be valid: the start date, or today if that is later.
CREATE FUNCTION get_match_date(job jobs, now timestamptz) RETURNS date LANGUAGE sql IMMUTABLE AS $$
    SELECT greatest(job.start_date, to_utc_date(now))
$$;

-- The catalogue entries that count towards each requirement of a job. An entry meets the
-- requirement alone if bundle_id is null; otherwise it covers one of that bundle's modules.
CREATE FUNCTION list_covering_entries(target_job_id uuid)
RETURNS TABLE (
    "position" integer, catalogue_id text, is_accepted boolean, normally_expires boolean,
    bundle_id text, module_id text, module_count bigint
) LANGUAGE sql STABLE AS $$
    SELECT requirement.position, entry.id, entry.id = requirement.catalogue_id,
        entry.validity_months IS NOT NULL, needed.bundle_id, needed.id, needed.module_count
    FROM job_requirements AS requirement, LATERAL (
        SELECT requirement.catalogue_id, NULL, NULL
        UNION ALL
        SELECT module.id, bundle.id, count(*) OVER ()
        FROM catalogue_certifications AS bundle
        JOIN catalogue_certifications AS module ON module.id = ANY (bundle.satisfies_ids)
        WHERE bundle.id = requirement.catalogue_id AND bundle.is_bundle AND NOT module.is_bundle
    ) AS needed (id, bundle_id, module_count)
    JOIN catalogue_certifications AS entry
        ON needed.id = entry.id OR needed.id = ANY (entry.satisfies_ids)
    WHERE requirement.job_id = target_job_id
$$;

-- The certificate match. Returns a row for each certification, and each complete set of a bundle's
-- modules, with which one of member_ids answers a requirement of the job. The best row is the
-- requirement's status, and a requirement without a row is missing.
CREATE FUNCTION match_certifications(target_job_id uuid, member_ids uuid[], now timestamptz)
RETURNS TABLE (
    member_id uuid, "position" integer, status requirement_status, expires_on date,
    catalogue_ids text[]
) LANGUAGE sql STABLE AS $$
    -- Both sides are materialized, so that each is read once whatever the number of members.
    WITH covering_entries AS MATERIALIZED (
        SELECT * FROM list_covering_entries(target_job_id)
    ), member_certifications AS MATERIALIZED (
        SELECT user_id, catalogue_id, expires_on
        FROM certifications WHERE user_id = ANY (member_ids)
    ), evaluated AS NOT MATERIALIZED (
        SELECT user_id, expires_on, entry.*, CASE
            WHEN expires_on IS NULL AND normally_expires THEN 'expiry_unknown'::requirement_status
            WHEN expires_on < (SELECT to_utc_date(now)) THEN 'expired'
            WHEN expires_on < (SELECT get_match_date(jobs, now) FROM jobs WHERE id = target_job_id)
                THEN 'expires_before_start'
            WHEN is_accepted THEN 'valid'
            ELSE 'equivalent'
        END AS status
        FROM member_certifications JOIN covering_entries AS entry USING (catalogue_id)
    ), best_modules AS (
        SELECT DISTINCT ON (user_id, position, bundle_id, module_id) *
        FROM evaluated WHERE bundle_id IS NOT NULL
        ORDER BY user_id, position, bundle_id, module_id, status, expires_on DESC
    )
    SELECT user_id, position, status, expires_on, ARRAY[catalogue_id]
    FROM evaluated WHERE bundle_id IS NULL
    UNION ALL
    SELECT user_id, position, max(status), min(expires_on), array_agg(catalogue_id)
    FROM best_modules
    GROUP BY user_id, position, bundle_id HAVING count(*) = max(module_count)
$$;

CREATE TYPE accepted_certification AS (id text, name text);

CREATE TYPE requirement_match AS (
    accepted accepted_certification[], status requirement_status, covered_by text[], expires_on date,
    certification_id uuid
);

CREATE TYPE certification_match AS (
    held_count integer, evaluated_on date, requirements requirement_match[]
);

-- Every requirement of the job with its status for one member. This is PL/pgSQL, which keeps the
-- plan between queries.
CREATE FUNCTION build_certification_match(
    target_job_id uuid, target_member_id uuid, now timestamptz
) RETURNS certification_match LANGUAGE plpgsql STABLE AS $$
DECLARE
    requirements requirement_match[] := ARRAY(
        WITH best_matches AS MATERIALIZED (
            SELECT DISTINCT ON (position) *
            FROM match_certifications(target_job_id, ARRAY[target_member_id], now)
            ORDER BY position, status, expires_on DESC
        )
        SELECT (
            accepted,
            coalesce(status, 'missing'),
            ARRAY(
                SELECT name FROM catalogue_certifications
                WHERE id = ANY (catalogue_ids) ORDER BY name
            ),
            expires_on,
            (
                SELECT own.id FROM certifications AS own
                WHERE user_id = target_member_id AND catalogue_id = ANY (catalogue_ids)
                  AND own.expires_on IS NOT DISTINCT FROM
                      CASE WHEN status <> 'expiry_unknown' THEN best_matches.expires_on END
                LIMIT 1
            )
        )::requirement_match
        FROM (
            SELECT position, array_agg((id, name)::accepted_certification ORDER BY name) AS accepted
            FROM job_requirements JOIN catalogue_certifications ON id = catalogue_id
            WHERE job_id = target_job_id GROUP BY position
        ) AS requirement LEFT JOIN best_matches USING (position)
        ORDER BY position
    );
BEGIN
    RETURN (
        (SELECT count(*) FROM unnest(requirements) WHERE is_requirement_held(status)),
        (SELECT get_match_date(jobs, now) FROM jobs WHERE id = target_job_id),
        requirements
    )::certification_match;
END
$$;

CREATE FUNCTION holds_all_requirements(target_job_id uuid, target_member_id uuid, now timestamptz)
RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT held_count = cardinality(requirements)
    FROM build_certification_match(target_job_id, target_member_id, now)
$$;
