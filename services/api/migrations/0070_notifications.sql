CREATE TYPE push_platform AS ENUM ('ios', 'android', 'web');

-- A push token belongs to one access token, so sign-out stops the pushes to that device.
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    platform push_platform NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    access_token_id uuid NOT NULL REFERENCES access_tokens ON DELETE CASCADE
);

CREATE INDEX push_tokens_by_user ON push_tokens (user_id);
CREATE INDEX push_tokens_by_access_token ON push_tokens (access_token_id);
