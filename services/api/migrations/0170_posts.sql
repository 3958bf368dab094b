CREATE TABLE posts (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    category category NOT NULL,
    like_count integer NOT NULL DEFAULT 0,
    comment_count integer NOT NULL DEFAULT 0,
    hidden boolean NOT NULL DEFAULT false,
    project_id uuid REFERENCES projects ON DELETE SET NULL,
    edited_at timestamptz,
    text text NOT NULL,
    -- A trigger copies both from post_images, which spares a list two lookups for each image.
    image_ids uuid[] NOT NULL DEFAULT '{}',
    images image[] NOT NULL DEFAULT '{}'
) WITH (fillfactor = 90);

CREATE INDEX posts_by_time ON posts (created_at, id);
CREATE INDEX posts_by_author ON posts (author_id, created_at, id);
CREATE INDEX posts_by_category ON posts (category, created_at, id);
CREATE INDEX posts_by_project ON posts (project_id, created_at, id) WHERE project_id IS NOT NULL;

CREATE TABLE post_images (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    position integer NOT NULL,
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    PRIMARY KEY (post_id, position)
);

CREATE INDEX post_images_by_media ON post_images (media_id);

CREATE FUNCTION copy_post_images() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts SET (image_ids, images) = (
        SELECT coalesce(array_agg(media.id ORDER BY position), '{}'),
            coalesce(array_agg(describe_image(media) ORDER BY position), '{}')
        FROM post_images JOIN media ON media.id = media_id WHERE post_id = posts.id
    )
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER post_images_copy_to_post AFTER INSERT OR DELETE ON post_images
FOR EACH ROW EXECUTE FUNCTION copy_post_images();

CREATE TABLE likes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, post_id)
);

CREATE INDEX likes_by_post ON likes (post_id, created_at);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    edited_at timestamptz
);

CREATE INDEX comments_by_post ON comments (post_id, created_at, id);
CREATE INDEX comments_by_author ON comments (author_id);

CREATE FUNCTION list_visible_posts(viewer_id uuid) RETURNS SETOF posts LANGUAGE sql STABLE AS $$
    SELECT posts.* FROM posts, check_visibility(viewer_id, author_id, hidden)
$$;

CREATE FUNCTION list_visible_comments(viewer_id uuid) RETURNS SETOF comments
LANGUAGE sql STABLE AS $$
    SELECT comments.*
    FROM comments
    JOIN list_visible_posts(viewer_id) AS post ON post.id = comments.post_id,
    check_visibility(viewer_id, comments.author_id, comments.hidden)
$$;

CREATE FUNCTION list_feed_author_ids(viewer_id uuid) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE AS $$
    SELECT viewer_id UNION ALL SELECT followee_id FROM member_follows WHERE follower_id = viewer_id
$$;

CREATE TYPE linked_project AS (id uuid, title text);

-- Few posts link a project. A subquery's plan would start for every page; this one starts on a call.
CREATE FUNCTION find_linked_project(viewer_id uuid, project_id uuid) RETURNS linked_project
LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
    RETURN (
        SELECT (id, title)::linked_project FROM list_visible_projects(viewer_id) WHERE id = project_id
    );
END
$$;

-- The stored counters are the same for every viewer, so blocked members' rows are subtracted.
CREATE FUNCTION count_blocked_likes(viewer_id uuid, target_post_id uuid) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT count(*) FROM likes
        WHERE post_id = target_post_id AND NOT is_suspended(user_id)
          AND user_id = ANY (ARRAY(SELECT user_id FROM list_blocked_member_ids(viewer_id)))
    );
END
$$;

CREATE FUNCTION count_blocked_comments(viewer_id uuid, target_post_id uuid) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (
        SELECT count(*) FROM comments
        WHERE post_id = target_post_id AND NOT hidden AND NOT is_suspended(author_id)
          AND author_id = ANY (ARRAY(SELECT user_id FROM list_blocked_member_ids(viewer_id)))
    );
END
$$;

CREATE TYPE post_view AS (
    id uuid, author_id uuid, author member_summary, text text, image_ids uuid[], images image[],
    category category, project_id uuid, project linked_project, like_count integer,
    comment_count integer, liked boolean, hidden boolean, created_at timestamptz,
    edited_at timestamptz
);

-- A post with everything that its card shows to viewer_id.
CREATE FUNCTION build_post_view(viewer_id uuid, post posts)
RETURNS TABLE (post_id uuid, post_view post_view) LANGUAGE sql STABLE AS $$
    SELECT post.id, (
        post.id,
        post.author_id,
        (SELECT summarize_member(profiles) FROM profiles WHERE user_id = post.author_id),
        post.text,
        post.image_ids,
        post.images,
        post.category,
        post.project_id,
        find_linked_project(viewer_id, post.project_id),
        post.like_count - CASE
            WHEN post.like_count > 0 AND EXISTS (SELECT FROM list_blocked_member_ids(viewer_id))
            THEN count_blocked_likes(viewer_id, post.id) ELSE 0
        END,
        post.comment_count - CASE
            WHEN post.comment_count > 0 AND EXISTS (SELECT FROM list_blocked_member_ids(viewer_id))
            THEN count_blocked_comments(viewer_id, post.id) ELSE 0
        END,
        -- With EXISTS, the planner may read all of the viewer's likes.
        post.like_count > 0
            AND (SELECT true FROM likes WHERE user_id = viewer_id AND post_id = post.id) IS NOT NULL,
        post.hidden,
        post.created_at,
        post.edited_at
    )::post_view
$$;
