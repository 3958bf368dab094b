-- The counters leave out hidden rows and the rows of suspended members.

CREATE TABLE forum_categories (
    category category PRIMARY KEY,
    thread_count integer NOT NULL DEFAULT 0
);

INSERT INTO forum_categories (category) SELECT unnest(enum_range(NULL::category));

CREATE FUNCTION update_thread_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- A fixed lock order, so that two threads that move in opposite directions do not deadlock.
    PERFORM FROM forum_categories WHERE category IN (OLD.category, NEW.category)
    ORDER BY category FOR NO KEY UPDATE;

    IF TG_OP <> 'INSERT' AND NOT OLD.hidden AND NOT is_suspended(OLD.author_id) THEN
        UPDATE forum_categories SET thread_count = thread_count - 1 WHERE category = OLD.category;
    END IF;
    IF TG_OP <> 'DELETE' AND NOT NEW.hidden AND NOT is_suspended(NEW.author_id) THEN
        UPDATE forum_categories SET thread_count = thread_count + 1 WHERE category = NEW.category;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER forum_threads_update_count
AFTER INSERT OR DELETE OR UPDATE OF hidden, category ON forum_threads
FOR EACH ROW EXECUTE FUNCTION update_thread_count();

CREATE FUNCTION adjust_thread_activity(target_thread_id uuid, reply_count_delta bigint)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    -- The first statement locks the thread, so the second sees every committed reply.
    UPDATE forum_threads SET reply_count = reply_count + reply_count_delta
    WHERE id = target_thread_id;

    UPDATE forum_threads SET last_activity_at = coalesce((
        SELECT reply.created_at
        FROM forum_replies AS reply, check_visibility(NULL, reply.author_id, reply.hidden)
        WHERE thread_id = target_thread_id ORDER BY reply.created_at DESC LIMIT 1
    ), created_at)
    WHERE id = target_thread_id;
END
$$;

CREATE FUNCTION update_reply_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT is_suspended(coalesce(NEW.author_id, OLD.author_id)) THEN
        PERFORM adjust_thread_activity(
            coalesce(NEW.thread_id, OLD.thread_id),
            (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer
        );
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER forum_replies_update_count AFTER INSERT OR DELETE OR UPDATE OF hidden ON forum_replies
FOR EACH ROW EXECUTE FUNCTION update_reply_count();

CREATE FUNCTION update_forum_counts_on_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    member_id uuid := coalesce(NEW.user_id, OLD.user_id);
    delta integer := CASE TG_OP WHEN 'INSERT' THEN -1 ELSE 1 END;
BEGIN
    PERFORM adjust_thread_activity(thread_id, delta * count(*))
    FROM forum_replies WHERE author_id = member_id AND NOT hidden GROUP BY thread_id;

    UPDATE forum_categories SET thread_count = thread_count + delta * (
        SELECT count(*) FROM forum_threads
        WHERE author_id = member_id AND NOT hidden AND category = forum_categories.category
    );
    RETURN NULL;
END
$$;

CREATE TRIGGER suspensions_update_forum_counts AFTER INSERT OR DELETE ON suspensions
FOR EACH ROW EXECUTE FUNCTION update_forum_counts_on_suspension();
