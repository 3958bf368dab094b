ALTER TABLE experiences ADD COLUMN employer_words tsvector
GENERATED ALWAYS AS (build_search_vector(employer, 'A')) STORED;

ALTER TABLE educations ADD COLUMN school_words tsvector
GENERATED ALWAYS AS (build_search_vector(school, 'A')) STORED;

CREATE INDEX experiences_by_employer_word ON experiences USING gin (employer_words)
WITH (fastupdate = off);

CREATE INDEX educations_by_school_word ON educations USING gin (school_words)
WITH (fastupdate = off);

CREATE INDEX companies_by_name_word ON companies USING gin (build_search_vector(name, 'A'))
WITH (fastupdate = off);

-- The names that members have entered, which the section editor suggests while typing.
CREATE VIEW entered_organization_names (is_school, user_id, name, name_words) AS
SELECT false, user_id, employer, employer_words FROM experiences
UNION ALL
SELECT true, user_id, school, school_words FROM educations;
