CREATE TYPE report_target_type AS ENUM (
    'post', 'comment', 'thread', 'reply', 'project', 'job', 'company', 'profile', 'message'
);

CREATE TYPE report_status AS ENUM ('open', 'actioned', 'dismissed');

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    target_type report_target_type NOT NULL,
    target_id uuid NOT NULL,
    -- The snapshot is the author's content, so it is deleted with their account.
    target_author_id uuid REFERENCES users ON DELETE CASCADE,
    snapshot_text text NOT NULL,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason text NOT NULL,
    status report_status NOT NULL DEFAULT 'open',
    created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX reports_one_open_per_reporter ON reports (reporter_id, target_type, target_id)
WHERE status = 'open';
CREATE INDEX reports_by_target_author ON reports (target_author_id);

-- Everything that viewer_id can see, and can therefore report.
CREATE FUNCTION list_report_targets(viewer_id uuid)
RETURNS TABLE (target_type report_target_type, target_id uuid, author_id uuid, text text)
LANGUAGE sql STABLE AS $$
    SELECT 'post'::report_target_type, id, author_id, text FROM list_visible_posts(viewer_id)
    UNION ALL
    SELECT 'comment', id, author_id, text FROM list_visible_comments(viewer_id)
    UNION ALL
    SELECT 'project', id, owner_id, concat_ws(E'\n', title, description)
    FROM list_visible_projects(viewer_id)
    UNION ALL
    SELECT 'company', id, NULL, concat_ws(E'\n', name, about) FROM list_visible_companies(viewer_id)
    UNION ALL
    SELECT 'profile', user_id, user_id, concat_ws(E'\n', name, headline)
    FROM list_visible_profiles(viewer_id)
$$;
