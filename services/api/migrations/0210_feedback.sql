CREATE TYPE feedback_kind AS ENUM ('bug', 'question', 'request');

CREATE TABLE feedback (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind feedback_kind NOT NULL,
    text text NOT NULL,
    app_version text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX feedback_by_time ON feedback (created_at, id);
CREATE INDEX feedback_by_user ON feedback (user_id);
