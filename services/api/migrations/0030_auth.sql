CREATE TYPE user_role AS ENUM ('member', 'moderator');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL CONSTRAINT users_email_unique UNIQUE,
    password_hash text,
    role user_role NOT NULL DEFAULT 'member',
    email_confirmed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

CREATE INDEX users_moderators ON users (id) WHERE role = 'moderator';

CREATE TABLE access_tokens (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX access_tokens_by_user ON access_tokens (user_id);

CREATE TYPE challenge_purpose AS ENUM (
    'sign_in', 'confirm_email', 'reset_password', 'change_email', 'delete_account'
);

-- A request to prove control of an email address. The mail task generates the secrets, so the
-- hashes and expires_at are null until it has run.
CREATE TABLE email_challenges (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    purpose challenge_purpose NOT NULL,
    -- The signed-in user who made the request; only that user can answer it.
    requester_id uuid REFERENCES users ON DELETE CASCADE,
    token_hash bytea UNIQUE,
    code_hash bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz,
    UNIQUE (email, purpose)
);

CREATE FUNCTION delete_email_challenges() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM email_challenges WHERE email = OLD.email AND email IS DISTINCT FROM NEW.email;
    RETURN NULL;
END
$$;

CREATE TRIGGER users_delete_email_challenges AFTER DELETE OR UPDATE OF email ON users
FOR EACH ROW EXECUTE FUNCTION delete_email_challenges();
