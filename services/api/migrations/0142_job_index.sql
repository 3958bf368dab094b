-- The words of a certification's name and abbreviations. A spelled-out alias is one lexeme, so that
-- "safety" does not find every job that needs BOSIET.
CREATE FUNCTION build_certification_vector(name text, aliases text[]) RETURNS tsvector
LANGUAGE sql IMMUTABLE
RETURN (
    SELECT array_to_tsvector(array_agg(lexeme))
    FROM unnest(name || aliases) AS term, normalize_search_text(term) AS phrase,
        string_to_array(phrase, ' ') AS words,
        unnest(CASE WHEN term = name OR cardinality(words) <= 3 THEN words ELSE ARRAY[phrase] END)
            AS lexeme
);

ALTER TABLE catalogue_certifications ADD COLUMN job_search_vector tsvector
GENERATED ALWAYS AS (build_certification_vector(name, aliases)) STORED;

-- A null field matches every job.
CREATE TYPE job_filter AS (
    q text, category category, country text, remote boolean, job_type job_type,
    work_site work_site, experience_level experience_level, visa_sponsorship boolean,
    holds_certifications boolean
);

-- A lexeme for each value that is set, so that one index serves every combination of filters.
CREATE FUNCTION list_filter_lexemes(criteria job_filter) RETURNS text[] LANGUAGE sql STABLE
RETURN array_remove(ARRAY[
    '#job',
    '#category=' || (criteria).category,
    '#country=' || (criteria).country,
    '#remote=' || (criteria).remote,
    '#type=' || (criteria).job_type,
    '#site=' || (criteria).work_site,
    '#level=' || (criteria).experience_level,
    '#visa=' || (criteria).visa_sponsorship
], NULL);

-- The triggers below maintain these columns. requirement_query holds the requirements as a formula
-- over catalogue ids, such as (iwcf-4 | wellsharp-supervisor) & opito-h2s, or is null without any.
-- full_text_vector adds the description's words to search_vector. It is large enough to be stored
-- out of line, so it is a separate column that only a search with text reads.
ALTER TABLE jobs
    ADD COLUMN search_vector tsvector NOT NULL,
    ADD COLUMN full_text_vector tsvector NOT NULL,
    ADD COLUMN requirement_query tsquery;

CREATE INDEX jobs_open_by_lexeme ON jobs USING gin (search_vector) WITH (fastupdate = off)
WHERE status = 'open';
CREATE INDEX jobs_open_by_full_text ON jobs USING gin (full_text_vector) WITH (fastupdate = off)
WHERE status = 'open';

CREATE FUNCTION index_job() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    company_name text := (SELECT name FROM companies WHERE id = NEW.company_id);
    certification_vector tsvector;
BEGIN
    SELECT string_agg(alternatives, ' & ')::tsquery, coalesce(string_agg(lexemes, ' '), '')::tsvector
    INTO NEW.requirement_query, certification_vector
    FROM (
        SELECT '(' || string_agg(quote_literal(id), ' | ') || ')' AS alternatives,
            string_agg(job_search_vector::text, ' ') AS lexemes
        FROM job_requirements JOIN catalogue_certifications ON id = catalogue_id
        WHERE job_id = NEW.id GROUP BY position
    ) AS requirement;

    NEW.search_vector := build_search_vector(NEW.title, 'A')
        || build_organization_vector(company_name, 'B')
        || build_search_vector(concat_ws(' ', NEW.location, NEW.work_site), 'C')
        || certification_vector
        || array_to_tsvector(list_filter_lexemes((
            NULL, NEW.category, NEW.country, NEW.remote, NEW.job_type, NEW.work_site,
            NEW.experience_level, NEW.visa_sponsorship, NULL
        )));
    NEW.full_text_vector := strip(NEW.search_vector || build_search_vector(NEW.description, 'D'));
    RETURN NEW;
END
$$;

-- Setting search_vector to any value rebuilds it.
CREATE TRIGGER jobs_index BEFORE INSERT OR UPDATE OF
    title, location, category, country, remote, job_type, work_site, experience_level,
    visa_sponsorship,
    description, search_vector
ON jobs FOR EACH ROW EXECUTE FUNCTION index_job();

CREATE FUNCTION reindex_requirement_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE jobs SET search_vector = '' WHERE id IN (SELECT job_id FROM changed_requirements);
    RETURN NULL;
END
$$;

CREATE TRIGGER job_requirements_index_inserted AFTER INSERT ON job_requirements
REFERENCING NEW TABLE AS changed_requirements EXECUTE FUNCTION reindex_requirement_jobs();

CREATE TRIGGER job_requirements_index_deleted AFTER DELETE ON job_requirements
REFERENCING OLD TABLE AS changed_requirements EXECUTE FUNCTION reindex_requirement_jobs();

CREATE FUNCTION reindex_company_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE jobs SET search_vector = '' WHERE company_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER companies_reindex_jobs AFTER UPDATE OF name ON companies
FOR EACH ROW WHEN (NEW.name <> OLD.name) EXECUTE FUNCTION reindex_company_jobs();
