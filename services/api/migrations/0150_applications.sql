CREATE TYPE application_status AS ENUM ('submitted', 'reviewed', 'shortlisted', 'rejected', 'hired');

CREATE TABLE applications (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    cv_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    status application_status NOT NULL DEFAULT 'submitted',
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    withdrawn_at timestamptz,
    -- When the applicant was told that the job closed without a decision.
    closure_notified_at timestamptz,
    cover_note text NOT NULL,
    -- The included columns let applicant review filter and count without reading the table.
    CONSTRAINT applications_one_per_job UNIQUE (job_id, user_id)
        INCLUDE (id, created_at, withdrawn_at, closure_notified_at, status)
);

CREATE INDEX applications_by_user ON applications (user_id, created_at, id);
CREATE INDEX applications_by_cv ON applications (cv_id);

-- The changes after the initial status 'submitted'.
CREATE TABLE application_status_changes (
    application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    status application_status NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (application_id, sequence)
);

CREATE TABLE application_notes (
    id uuid PRIMARY KEY,
    application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX application_notes_by_application ON application_notes (application_id, created_at, id);
CREATE INDEX application_notes_by_author ON application_notes (author_id);
