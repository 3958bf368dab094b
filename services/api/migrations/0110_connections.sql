CREATE TYPE connection_status AS ENUM ('pending', 'accepted', 'declined', 'withdrawn');

CREATE TABLE connections (
    id uuid PRIMARY KEY,
    requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status connection_status NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT connections_distinct_members CHECK (requester_id <> addressee_id)
);

CREATE UNIQUE INDEX connections_one_per_pair
ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX connections_by_requester ON connections (requester_id, status, updated_at, addressee_id);
CREATE INDEX connections_by_addressee ON connections (addressee_id, status, updated_at, requester_id);

CREATE FUNCTION list_connected_member_ids(member_id uuid) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE AS $$
    SELECT addressee_id FROM connections WHERE requester_id = member_id AND status = 'accepted'
    UNION ALL
    SELECT requester_id FROM connections WHERE addressee_id = member_id AND status = 'accepted'
$$;

-- Separate from connections, so that neither a block nor a request in the other direction, which
-- delete or reuse the pair's row, ends a cooldown.
CREATE TABLE connection_cooldowns (
    requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    retry_at timestamptz NOT NULL,
    PRIMARY KEY (requester_id, addressee_id)
);

CREATE INDEX connection_cooldowns_by_addressee ON connection_cooldowns (addressee_id);
