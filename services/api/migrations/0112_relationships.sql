-- The row of a pair of members, whichever of them made the request.
CREATE FUNCTION find_connection(first_id uuid, second_id uuid) RETURNS SETOF connections
LANGUAGE sql STABLE AS $$
    SELECT * FROM connections
    WHERE least(requester_id, addressee_id) = least(first_id, second_id)
      AND greatest(requester_id, addressee_id) = greatest(first_id, second_id)
$$;

CREATE FUNCTION is_allowed_by_privacy(sender_id uuid, recipient profiles, is_connected boolean)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT sender_id <> recipient.user_id AND (recipient.message_privacy = 'everyone' OR is_connected)
$$;

-- The messaging rule: one row if sender_id may message recipient_id, none otherwise.
CREATE FUNCTION check_can_message(sender_id uuid, recipient_id uuid) RETURNS SETOF boolean
LANGUAGE sql STABLE AS $$
    SELECT true FROM profiles AS recipient
    WHERE recipient.user_id = recipient_id AND CASE
        WHEN EXISTS (SELECT FROM suspensions WHERE user_id IN (sender_id, recipient_id)) THEN false
        WHEN recipient_id IN (SELECT user_id FROM list_blocked_member_ids(sender_id)) THEN false
        ELSE is_allowed_by_privacy(sender_id, recipient, EXISTS (
            SELECT FROM find_connection(sender_id, recipient_id) WHERE status = 'accepted'
        ))
    END
$$;

-- A subquery's plan would start for every profile; this one starts on a call.
CREATE FUNCTION has_block(first_id uuid, second_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN second_id IN (SELECT user_id FROM list_blocked_member_ids(first_id));
END
$$;

CREATE TYPE connection_state AS ENUM ('none', 'outgoing', 'incoming', 'connected');

CREATE TYPE relationship AS (
    following boolean, connection_state connection_state, connection_id uuid,
    retry_at timestamptz, can_message boolean
);

-- Returns one row: how viewer_id is related to member, a row of list_visible_profiles(viewer_id).
CREATE FUNCTION describe_relationship(viewer_id uuid, member profiles, now timestamptz)
RETURNS TABLE (related_id uuid, relationship relationship) LANGUAGE sql STABLE AS $$
    SELECT member.user_id, (
        (
            SELECT true FROM member_follows
            WHERE follower_id = viewer_id AND followee_id = member.user_id
        ) IS NOT NULL,
        CASE
            WHEN pair.id IS NULL THEN 'none'::connection_state
            WHEN pair.status = 'accepted' THEN 'connected'
            WHEN pair.requester_id = viewer_id THEN 'outgoing'
            ELSE 'incoming'
        END,
        pair.id,
        (
            SELECT retry_at FROM connection_cooldowns
            WHERE requester_id = viewer_id AND addressee_id = member.user_id AND retry_at > now
        ),
        -- Only a moderator can see a suspended member, or a hidden one with whom they have a block.
        is_allowed_by_privacy(viewer_id, member, pair.status IS NOT DISTINCT FROM 'accepted')
            AND (SELECT true FROM suspensions WHERE user_id = member.user_id) IS NULL
            AND NOT (member.hidden AND has_block(viewer_id, member.user_id))
    )::relationship
    FROM (SELECT) AS single_row
    LEFT JOIN find_connection(viewer_id, member.user_id) AS pair
        ON pair.status IN ('pending', 'accepted')
$$;

CREATE TYPE network_member AS (
    user_id uuid, name text, headline text, photo_id uuid, relationship relationship
);

-- One row if viewer_id may see member_id. OFFSET 0 makes it one lookup for each row of the list that
-- joins it, so that a sorted list stops at its limit.
CREATE FUNCTION find_network_member(viewer_id uuid, member_id uuid, now timestamptz)
RETURNS TABLE (network_member network_member, country text) LANGUAGE sql STABLE AS $$
    SELECT (
        user_id, name, headline, photo_id,
        (SELECT relationship FROM describe_relationship(viewer_id, member, now))
    )::network_member, country
    FROM list_visible_profiles(viewer_id) AS member WHERE user_id = member_id OFFSET 0
$$;

-- A block removes the pair's connection, so the visibility rule needs no viewer, and reads no blocks.
CREATE FUNCTION list_mutual_connections(viewer_id uuid, member_id uuid) RETURNS SETOF profiles
LANGUAGE sql STABLE AS $$
    SELECT * FROM list_visible_profiles(NULL)
    WHERE viewer_id <> member_id AND user_id = ANY (ARRAY(
        SELECT user_id FROM list_connected_member_ids(viewer_id)
        INTERSECT
        SELECT user_id FROM list_connected_member_ids(member_id)
    ))
$$;

CREATE TYPE mutual_connections AS (count integer, members member_summary[]);

-- Returns one row: what the profile of member shows viewer_id of that member's network.
CREATE FUNCTION describe_network(viewer_id uuid, member profiles, now timestamptz)
RETURNS TABLE (
    connection_count integer, follower_count integer, following_count integer,
    relationship relationship, mutual_connections mutual_connections
) LANGUAGE sql STABLE AS $$
    SELECT connection_count, follower_count, following_count,
        (SELECT relationship FROM describe_relationship(viewer_id, member, now)),
        (
            SELECT (
                count(*),
                coalesce((array_agg(summarize_member(mutual) ORDER BY name, user_id))[:3], '{}')
            )::mutual_connections
            FROM list_mutual_connections(viewer_id, member.user_id) AS mutual
        )
    FROM network_counts WHERE user_id = member.user_id
$$;

CREATE TYPE connection_direction AS ENUM ('incoming', 'outgoing');

-- Each connection twice, once as each of its members sees it.
CREATE VIEW member_connections AS
SELECT *, requester_id AS owner_id, addressee_id AS member_id,
    'outgoing'::connection_direction AS direction
FROM connections
UNION ALL
SELECT *, addressee_id, requester_id, 'incoming'::connection_direction FROM connections;
