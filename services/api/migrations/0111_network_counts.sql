CREATE TABLE network_counts (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    connection_count integer NOT NULL DEFAULT 0,
    follower_count integer NOT NULL DEFAULT 0,
    following_count integer NOT NULL DEFAULT 0,
    -- Whether this member adds to the counts of others: false while suspended or hidden.
    is_counted boolean NOT NULL DEFAULT true
) WITH (fillfactor = 80);

CREATE FUNCTION insert_network_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO network_counts (user_id) VALUES (NEW.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER users_insert_network_counts AFTER INSERT ON users
FOR EACH ROW EXECUTE FUNCTION insert_network_counts();

-- Locks in id order, so that two members who follow each other at the same time do not deadlock.
CREATE FUNCTION lock_network_counts(first_id uuid, second_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM network_counts WHERE user_id IN (first_id, second_id) ORDER BY user_id FOR UPDATE;
END
$$;

CREATE FUNCTION is_member_counted(member_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM network_counts WHERE user_id = member_id AND is_counted);
END
$$;

CREATE FUNCTION update_follow_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    follow member_follows := coalesce(NEW, OLD);
    delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
    PERFORM lock_network_counts(follow.follower_id, follow.followee_id);
    UPDATE network_counts SET follower_count = follower_count + delta
    WHERE user_id = follow.followee_id AND is_member_counted(follow.follower_id);
    UPDATE network_counts SET following_count = following_count + delta
    WHERE user_id = follow.follower_id AND is_member_counted(follow.followee_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER member_follows_update_counts AFTER INSERT OR DELETE ON member_follows
FOR EACH ROW EXECUTE FUNCTION update_follow_counts();

CREATE FUNCTION update_connection_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    pair connections := coalesce(NEW, OLD);
    delta integer := (NEW.status IS NOT DISTINCT FROM 'accepted')::integer
        - (OLD.status IS NOT DISTINCT FROM 'accepted')::integer;
BEGIN
    IF delta <> 0 THEN
        PERFORM lock_network_counts(pair.requester_id, pair.addressee_id);
        UPDATE network_counts SET connection_count = connection_count + delta
        WHERE user_id = pair.requester_id AND is_member_counted(pair.addressee_id);
        UPDATE network_counts SET connection_count = connection_count + delta
        WHERE user_id = pair.addressee_id AND is_member_counted(pair.requester_id);
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER connections_update_counts AFTER INSERT OR DELETE OR UPDATE OF status ON connections
FOR EACH ROW EXECUTE FUNCTION update_connection_counts();

-- Adds member_id to, or subtracts member_id from, the counts of everyone in their network.
CREATE FUNCTION set_member_counted(member_id uuid, should_count boolean) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    delta integer := CASE WHEN should_count THEN 1 ELSE -1 END;
BEGIN
    UPDATE network_counts SET is_counted = should_count
    WHERE user_id = member_id AND is_counted <> should_count;
    IF NOT FOUND THEN
        RETURN;
    END IF;

    UPDATE network_counts SET follower_count = follower_count + delta
    WHERE user_id IN (SELECT followee_id FROM member_follows WHERE follower_id = member_id);
    UPDATE network_counts SET following_count = following_count + delta
    WHERE user_id IN (SELECT follower_id FROM member_follows WHERE followee_id = member_id);
    UPDATE network_counts SET connection_count = connection_count + delta
    WHERE user_id IN (SELECT user_id FROM list_connected_member_ids(member_id));
END
$$;

CREATE FUNCTION update_member_counted() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    member_id uuid := coalesce(NEW.user_id, OLD.user_id);
BEGIN
    PERFORM set_member_counted(
        member_id,
        NOT EXISTS (SELECT FROM suspensions WHERE user_id = member_id)
            AND NOT EXISTS (SELECT FROM profiles WHERE user_id = member_id AND hidden)
    );
    RETURN NULL;
END
$$;

CREATE TRIGGER suspensions_update_network_counts AFTER INSERT OR DELETE ON suspensions
FOR EACH ROW EXECUTE FUNCTION update_member_counted();

CREATE TRIGGER profiles_update_network_counts AFTER UPDATE OF hidden ON profiles
FOR EACH ROW EXECUTE FUNCTION update_member_counted();

CREATE FUNCTION subtract_deleted_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM set_member_counted(OLD.id, false);
    RETURN OLD;
END
$$;

-- Triggers fire in name order, so this one follows users_delete_suspension.
CREATE TRIGGER users_update_network_counts BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION subtract_deleted_member();
