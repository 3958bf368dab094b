CREATE FUNCTION build_filter_query(criteria job_filter) RETURNS tsquery LANGUAGE sql STABLE
RETURN array_to_string(list_filter_lexemes(criteria), ' & ')::tsquery;

-- Covers every field of criteria except holds_certifications. The result is null, and so matches
-- nothing, if q has no word.
CREATE FUNCTION build_job_query(criteria job_filter) RETURNS tsquery LANGUAGE plpgsql STABLE AS $$
DECLARE
    filter_query tsquery := build_filter_query(criteria);
    alias_query tsquery;
BEGIN
    IF criteria.q IS NULL THEN
        RETURN filter_query;
    END IF;
    alias_query := quote_literal(nullif(left(normalize_search_text(criteria.q), 100), ''));
    RETURN filter_query && ((build_search_query(criteria.q)).expanded || alias_query);
END
$$;

-- The query for full_text_vector, or null without q. It matches whole words only, because a prefix
-- or a synonym's phrase would have to be rechecked in thousands of descriptions.
CREATE FUNCTION build_full_text_query(criteria job_filter) RETURNS tsquery LANGUAGE sql STABLE
RETURN CASE WHEN (criteria).q IS NOT NULL THEN
    build_filter_query(criteria) && (build_search_query((criteria).q)).whole_words
END;

-- The catalogue ids that a member's unexpired certifications could cover. It is a superset of what
-- they hold, so match_certifications runs only for the jobs that can match.
CREATE FUNCTION build_coverable_vector(member_id uuid, now timestamptz) RETURNS tsvector
LANGUAGE sql STABLE AS $$
    WITH covered AS (
        SELECT unnest(entry.id || entry.satisfies_ids) AS id
        FROM certifications JOIN catalogue_certifications AS entry ON entry.id = catalogue_id
        WHERE user_id = member_id AND (expires_on < to_utc_date(now)) IS NOT TRUE
    ), bundles AS (
        SELECT id, satisfies_ids FROM catalogue_certifications WHERE is_bundle
    )
    SELECT array_to_tsvector(ARRAY(
        TABLE covered
        UNION ALL
        SELECT id FROM bundles
        WHERE satisfies_ids <@ ARRAY(TABLE covered UNION ALL SELECT id FROM bundles)
    ))
$$;

-- A job's sort key in a search. Every page evaluates sponsorship at searched_at, the time of the
-- first page, so that a sponsorship which starts or ends between two pages moves no job.
CREATE TYPE job_cursor AS (
    searched_at timestamptz, sponsored boolean, published_at timestamptz, id uuid
);

-- The matching open jobs that follow previous: sponsored ones first, then the newest.
--
-- A common search fills its page from the next 1,000 jobs by date. A rare one would scan the whole
-- table that way, so the older jobs are found by lexeme. Each branch runs only if the page is short.
CREATE FUNCTION search_jobs(
    viewer_id uuid, criteria job_filter, now timestamptz, previous job_cursor, row_limit bigint
) RETURNS SETOF job_cursor LANGUAGE plpgsql STABLE ROWS 20 AS $$
DECLARE
    job_query tsquery := build_job_query(criteria);
    full_text_query tsquery := build_full_text_query(criteria);
    coverable_vector tsvector :=
        CASE WHEN criteria.holds_certifications THEN build_coverable_vector(viewer_id, now) END;
    unsponsored_before timestamptz :=
        CASE WHEN previous.sponsored THEN 'infinity' ELSE previous.published_at END;
    scan_end timestamptz := coalesce((
        SELECT published_at FROM jobs WHERE status = 'open' AND published_at < unsponsored_before
        ORDER BY published_at DESC OFFSET 1000 LIMIT 1
    ), '-infinity');
BEGIN
    RETURN QUERY
    WITH candidates AS NOT MATERIALIZED (
        SELECT *, coverable_vector IS NOT NULL AND requirement_query IS NOT NULL AS needs_match
        FROM jobs
        -- ts_match_vq is the operator @@ without its index.
        WHERE status = 'open'
          AND (ts_match_vq(search_vector, job_query)
               OR ts_match_vq(full_text_vector, full_text_query))
          AND coverable_vector @@ requirement_query IS NOT FALSE
    )
    SELECT previous.searched_at, sponsored, published_at, id
    FROM ((
        SELECT true AS sponsored, published_at, id, needs_match FROM candidates
        WHERE previous.sponsored AND sponsored_until > previous.searched_at
          AND (published_at, id) < (previous.published_at, previous.id)
        ORDER BY published_at DESC, id DESC
    ) UNION ALL (
        SELECT false, published_at, id, needs_match FROM candidates
        WHERE published_at > scan_end AND (published_at, id) < (unsponsored_before, previous.id)
        ORDER BY published_at DESC, id DESC
    ) UNION ALL (
        SELECT false, published_at, id, needs_match FROM candidates
        WHERE published_at <= scan_end
          AND (search_vector @@ job_query OR full_text_vector @@ full_text_query)
        ORDER BY published_at DESC, id DESC
    ) OFFSET 0) AS candidate
    -- OFFSET 0 keeps these checks above the sorts, where they stop once the page is full.
    WHERE sponsored = (
        SELECT is_job_sponsored(job, company, previous.searched_at)
        FROM list_open_jobs(viewer_id, now) AS job
        JOIN companies AS company ON company.id = job.company_id
        WHERE job.id = candidate.id
          AND (NOT needs_match OR holds_all_requirements(job.id, viewer_id, now))
    )
    LIMIT row_limit;
END
$$;

CREATE TABLE saved_job_searches (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    criteria job_filter NOT NULL,
    -- Both are built from criteria, and stored because each new job is checked against every row.
    job_query tsquery,
    full_text_query tsquery,
    alerts_enabled boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, criteria)
);
