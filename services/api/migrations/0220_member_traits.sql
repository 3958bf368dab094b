CREATE TYPE trait_kind AS ENUM ('employer', 'school', 'category', 'competency');

-- What members can have in common, derived from their profiles by refresh_member_search.
CREATE TABLE member_traits (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind trait_kind NOT NULL,
    -- Equal for every spelling and alias of the trait.
    key text COLLATE "C" NOT NULL,
    -- As the member wrote it.
    name text NOT NULL,
    -- When the member was at this employer or school.
    periods datemultirange,
    -- The member's categories, repeated so that a suggestion is scored from one index.
    category_mask integer NOT NULL,
    PRIMARY KEY (user_id, kind, key)
);

CREATE INDEX member_traits_by_key ON member_traits (kind, key) INCLUDE (category_mask, user_id)
WHERE kind <> 'category';

-- One bit for each category, in the order of the enum.
CREATE FUNCTION build_category_mask(categories category[]) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT coalesce(bit_or(1 << (ordinality::integer - 1)), 0)
        FROM unnest(enum_range(NULL::category)) WITH ORDINALITY AS category
        WHERE category = ANY (categories)
    );
END
$$;

-- The days of a partial date: YYYY, YYYY-MM or YYYY-MM-DD.
CREATE FUNCTION convert_partial_date(partial_date text) RETURNS daterange
LANGUAGE plpgsql STABLE STRICT AS $$
DECLARE
    first_day date := left(partial_date || '-01-01', 10);
    duration interval :=
        CASE length(partial_date) WHEN 4 THEN '1 year' WHEN 7 THEN '1 month' ELSE '1 day' END;
BEGIN
    RETURN daterange(first_day, (first_day + duration)::date);
END
$$;

-- Unbounded above for a current entry, and null for an undated one.
CREATE FUNCTION build_entry_period(start_date text, end_date text) RETURNS daterange
LANGUAGE sql STABLE AS $$
    SELECT CASE WHEN coalesce(start_date, end_date) IS NOT NULL THEN daterange(
        lower(convert_partial_date(coalesce(start_date, end_date))),
        upper(convert_partial_date(end_date))
    ) END
$$;

CREATE FUNCTION derive_member_traits(member_id uuid)
RETURNS TABLE (kind trait_kind, key text, name text, periods datemultirange)
LANGUAGE sql STABLE AS $$
    SELECT kind, key, min(name), range_agg(period)
    FROM (
        SELECT 'employer'::trait_kind, resolve_organization_key(employer), employer,
            build_entry_period(start_date, end_date)
        FROM experiences WHERE user_id = member_id
        UNION ALL
        SELECT 'school', resolve_organization_key(school), school,
            build_entry_period(start_date, end_date)
        FROM educations WHERE user_id = member_id
        UNION ALL
        SELECT 'category', category::text, category::text, NULL
        FROM profiles, unnest(categories) AS category WHERE user_id = member_id
        UNION ALL
        SELECT 'competency', left(normalize_search_text(name), 200), name, NULL
        FROM competencies WHERE user_id = member_id
    ) AS entry (kind, key, name, period)
    GROUP BY kind, key
    HAVING min(key) <> ''
$$;

CREATE TYPE shared_trait AS (kind trait_kind, name text, start_year integer, end_year integer);

-- What two members have in common, in the spelling of viewer_id, with the years of the latest
-- period that they spent at the same organisation. The strongest reason comes first.
CREATE FUNCTION list_shared_traits(viewer_id uuid, member_id uuid)
RETURNS TABLE (kind trait_kind, shared_trait shared_trait) LANGUAGE sql STABLE AS $$
    SELECT own.kind, (
        own.kind, own.name, extract(year FROM lower(overlap)), extract(year FROM upper(overlap) - 1)
    )::shared_trait
    FROM member_traits AS own
    JOIN member_traits AS other USING (kind, key)
    LEFT JOIN LATERAL (
        SELECT unnest(own.periods * other.periods) AS overlap ORDER BY overlap DESC LIMIT 1
    ) AS latest ON true
    WHERE own.user_id = viewer_id AND other.user_id = member_id AND viewer_id <> member_id
    ORDER BY overlap DESC NULLS LAST, own.kind, own.key
$$;
