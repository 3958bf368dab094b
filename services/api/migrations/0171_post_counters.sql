-- like_count and comment_count leave out hidden comments and the rows of suspended members.

CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' AND NOT is_suspended(NEW.user_id) THEN
        UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
    ELSIF TG_OP = 'DELETE' AND NOT is_suspended(OLD.user_id) THEN
        UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER likes_update_count AFTER INSERT OR DELETE ON likes
FOR EACH ROW EXECUTE FUNCTION update_like_count();

CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' AND NOT OLD.hidden AND NOT is_suspended(OLD.author_id) THEN
        UPDATE posts SET comment_count = comment_count - 1 WHERE id = OLD.post_id;
    END IF;
    IF TG_OP <> 'DELETE' AND NOT NEW.hidden AND NOT is_suspended(NEW.author_id) THEN
        UPDATE posts SET comment_count = comment_count + 1 WHERE id = NEW.post_id;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER comments_update_count AFTER INSERT OR DELETE OR UPDATE OF hidden ON comments
FOR EACH ROW EXECUTE FUNCTION update_comment_count();

CREATE FUNCTION update_post_counts_on_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    member_id uuid := coalesce(NEW.user_id, OLD.user_id);
    delta integer := CASE TG_OP WHEN 'INSERT' THEN -1 ELSE 1 END;
BEGIN
    UPDATE posts SET like_count = like_count + delta
    WHERE id IN (SELECT post_id FROM likes WHERE user_id = member_id);

    UPDATE posts SET comment_count = comment_count + delta * member_comments.row_count
    FROM (
        SELECT post_id, count(*) AS row_count FROM comments
        WHERE author_id = member_id AND NOT hidden GROUP BY post_id
    ) AS member_comments
    WHERE id = member_comments.post_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER suspensions_update_post_counts AFTER INSERT OR DELETE ON suspensions
FOR EACH ROW EXECUTE FUNCTION update_post_counts_on_suspension();
