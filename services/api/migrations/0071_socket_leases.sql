-- One row for each open socket on any instance. An instance renews its rows, so those of a killed
-- instance expire. Losing the table only causes a push to a member who has an open socket.
CREATE UNLOGGED TABLE socket_leases (
    socket_id uuid PRIMARY KEY,
    access_token_id uuid NOT NULL REFERENCES access_tokens ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE INDEX socket_leases_by_access_token ON socket_leases (access_token_id);

CREATE VIEW online_members AS
SELECT user_id FROM socket_leases JOIN access_tokens ON access_tokens.id = access_token_id
WHERE expires_at > now();
