-- author_id is null once the author has deleted their account.
CREATE TABLE forum_threads (
    id uuid PRIMARY KEY,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    category category NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    reply_count integer NOT NULL DEFAULT 0,
    answer_id uuid,
    hidden boolean NOT NULL DEFAULT false,
    last_activity_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    search_vector tsvector GENERATED ALWAYS AS (
        build_search_vector(title, 'A') || build_search_vector(body, 'C')
    ) STORED
);

CREATE INDEX forum_threads_by_activity ON forum_threads (last_activity_at, id);
CREATE INDEX forum_threads_by_category ON forum_threads (category, last_activity_at, id);
CREATE INDEX forum_threads_by_author ON forum_threads (author_id);
-- Not unique: changing a unique column waits for the key-share lock of every reply being inserted.
CREATE INDEX forum_threads_by_answer ON forum_threads (answer_id) WHERE answer_id IS NOT NULL;
CREATE INDEX forum_threads_search ON forum_threads USING gin (search_vector) WITH (fastupdate = off);

CREATE TABLE forum_replies (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES forum_threads ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    body text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    search_vector tsvector GENERATED ALWAYS AS (build_search_vector(body, 'C')) STORED
);

CREATE INDEX forum_replies_by_thread ON forum_replies (thread_id, created_at, id);
CREATE INDEX forum_replies_by_author ON forum_replies (author_id, thread_id);
CREATE INDEX forum_replies_search ON forum_replies USING gin (search_vector) WITH (fastupdate = off);

ALTER TABLE forum_threads ADD FOREIGN KEY (answer_id) REFERENCES forum_replies ON DELETE SET NULL;

CREATE FUNCTION list_visible_threads(viewer_id uuid) RETURNS SETOF forum_threads
LANGUAGE sql STABLE AS $$
    SELECT forum_threads.* FROM forum_threads, check_visibility(viewer_id, author_id, hidden)
$$;

CREATE FUNCTION list_visible_replies(viewer_id uuid) RETURNS SETOF forum_replies
LANGUAGE sql STABLE AS $$
    SELECT reply.*
    FROM forum_replies AS reply
    JOIN list_visible_threads(viewer_id) AS thread ON thread.id = reply.thread_id,
    check_visibility(viewer_id, reply.author_id, reply.hidden)
$$;

CREATE TYPE reply_view AS (
    id uuid, thread_id uuid, author_id uuid, author member_summary, body text, hidden boolean,
    created_at timestamptz, edited_at timestamptz
);

-- The replies that viewer_id may see, in a thread that the caller has found visible.
CREATE FUNCTION list_reply_views(viewer_id uuid, visible_thread_id uuid)
RETURNS TABLE (id uuid, created_at timestamptz, reply reply_view) LANGUAGE sql STABLE AS $$
    SELECT id, created_at, (
        id, thread_id, author_id,
        (SELECT summarize_member(profiles) FROM profiles WHERE user_id = author_id),
        body, hidden, created_at, edited_at
    )::reply_view
    FROM forum_replies, check_visibility(viewer_id, author_id, hidden)
    WHERE thread_id = visible_thread_id
$$;

CREATE TYPE thread_view AS (
    id uuid, author_id uuid, author member_summary, category category, title text, body text,
    reply_count integer, answer reply_view, hidden boolean, last_activity_at timestamptz,
    created_at timestamptz, edited_at timestamptz
);

-- The stored reply_count is the same for every viewer, so blocked members' replies are subtracted.
CREATE FUNCTION list_thread_views(viewer_id uuid)
RETURNS TABLE (
    id uuid, category category, last_activity_at timestamptz, search_vector tsvector,
    thread thread_view
) LANGUAGE sql STABLE AS $$
    SELECT id, category, last_activity_at, search_vector, (
        id, author_id,
        (SELECT summarize_member(profiles) FROM profiles WHERE user_id = author_id),
        category, title, body,
        reply_count - (
            -- With a plain join, the planner reads every reply of the thread.
            SELECT count(DISTINCT reply_id)
            FROM list_blocked_member_ids(viewer_id) AS blocked, unnest(ARRAY(
                SELECT id FROM forum_replies
                WHERE author_id = blocked.user_id AND thread_id = thread.id
                  AND NOT hidden AND NOT is_suspended(author_id)
            )) AS reply_id
        ),
        (SELECT reply FROM list_reply_views(viewer_id, thread.id) WHERE id = answer_id),
        hidden, last_activity_at, created_at, edited_at
    )::thread_view
    FROM list_visible_threads(viewer_id) AS thread
$$;
