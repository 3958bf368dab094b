-- Each date column holds a partial date: YYYY, YYYY-MM or YYYY-MM-DD. An imported entry may lack
-- values: a missing text is empty, and a missing date or level is null. An entry is current when it
-- has a start_date and no end_date.

CREATE TABLE experiences (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title text NOT NULL DEFAULT '',
    employer text NOT NULL,
    company_id uuid CONSTRAINT experiences_company_exists REFERENCES companies ON DELETE SET NULL,
    start_date text,
    end_date text,
    description text NOT NULL DEFAULT ''
);

CREATE INDEX experiences_by_user ON experiences (user_id);
CREATE INDEX experiences_by_company ON experiences (company_id) WHERE company_id IS NOT NULL;

CREATE TABLE educations (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    school text NOT NULL,
    degree text NOT NULL DEFAULT '',
    field text NOT NULL DEFAULT '',
    start_date text,
    end_date text
);

CREATE INDEX educations_by_user ON educations (user_id);

CREATE TABLE trainings (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    provider text NOT NULL DEFAULT '',
    hours integer,
    date text
);

CREATE INDEX trainings_by_user ON trainings (user_id);

CREATE TABLE competencies (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    level integer CHECK (level BETWEEN 1 AND 5)
);

CREATE INDEX competencies_by_user ON competencies (user_id);

CREATE TYPE experience_view AS (
    id uuid, user_id uuid, title text, employer text, company_id uuid, company_logo_id uuid,
    start_date text, end_date text, description text
);

CREATE TYPE education_view AS (
    id uuid, user_id uuid, school text, degree text, field text, start_date text, end_date text
);

CREATE TYPE training_view AS (
    id uuid, user_id uuid, name text, provider text, hours integer, date text
);

CREATE TYPE competency_view AS (id uuid, user_id uuid, name text, level integer);
