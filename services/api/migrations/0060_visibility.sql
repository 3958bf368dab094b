CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CONSTRAINT blocks_distinct_members CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE suspensions (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX suspensions_by_time ON suspensions (created_at, user_id);

-- The members who block member_id or are blocked by member_id.
CREATE FUNCTION list_blocked_member_ids(member_id uuid) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE AS $$
    SELECT blocked_id FROM blocks WHERE blocker_id = member_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = member_id
$$;

CREATE FUNCTION is_moderator(member_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM users WHERE id = member_id AND role = 'moderator');
END
$$;

-- The visibility rule for every kind of content: one row if viewer_id may see it, none otherwise.
-- author_id is null for content without an author. The function returns a set, to be joined
-- laterally, because PostgreSQL does not inline a scalar function that contains a subquery.
--
-- With EXISTS or IN, every query would build a hash table, of all suspensions or of the blocks.
CREATE FUNCTION check_visibility(viewer_id uuid, author_id uuid, hidden boolean)
RETURNS SETOF boolean LANGUAGE sql STABLE AS $$
    SELECT true WHERE CASE
        WHEN author_id = viewer_id THEN true
        WHEN hidden OR (SELECT true FROM suspensions WHERE user_id = author_id)
            THEN is_moderator(viewer_id)
        WHEN author_id = ANY (ARRAY(SELECT user_id FROM list_blocked_member_ids(viewer_id)))
            THEN false
        ELSE true
    END
$$;

CREATE FUNCTION list_visible_profiles(viewer_id uuid) RETURNS SETOF profiles
LANGUAGE sql STABLE AS $$
    SELECT profiles.* FROM profiles, check_visibility(viewer_id, user_id, hidden)
$$;

CREATE FUNCTION is_suspended(member_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM suspensions WHERE user_id = member_id);
END
$$;

-- Waits for the member's uncommitted inserts, which hold a key-share lock on their users row, so
-- that the triggers that recount a suspended member's rows see all of them.
CREATE FUNCTION lock_suspended_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM users WHERE id = coalesce(NEW.user_id, OLD.user_id) FOR UPDATE;
    RETURN coalesce(NEW, OLD);
END
$$;

CREATE TRIGGER suspensions_lock_user BEFORE INSERT OR DELETE ON suspensions
FOR EACH ROW EXECUTE FUNCTION lock_suspended_user();

-- Counters leave out a suspended member's rows. Ending the suspension before the account's rows
-- cascade lets the counter triggers subtract each of them exactly once.
CREATE FUNCTION delete_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM suspensions WHERE user_id = OLD.id;
    RETURN OLD;
END
$$;

CREATE TRIGGER users_delete_suspension BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION delete_suspension();
