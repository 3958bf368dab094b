CREATE TYPE report_target_type AS ENUM (
    'post', 'comment', 'thread', 'reply', 'project', 'job', 'company', 'profile', 'message'
);

CREATE TYPE report_status AS ENUM ('open', 'actioned', 'dismissed');

-- All reports on one target, which moderators decide together. A case outlives its target, but
-- its snapshots are the author's content and are deleted with their account.
CREATE TABLE report_cases (
    -- The id of the first report.
    id uuid PRIMARY KEY,
    target_type report_target_type NOT NULL,
    target_id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE CASCADE,
    -- For a job or a company, whose admins count as its authors.
    company_id uuid REFERENCES companies ON DELETE CASCADE,
    link text,
    status report_status NOT NULL DEFAULT 'open',
    status_changed_at timestamptz NOT NULL,
    UNIQUE (target_type, target_id)
);

CREATE INDEX report_cases_by_status ON report_cases (status, status_changed_at, id);
CREATE INDEX report_cases_by_author ON report_cases (author_id);

-- Content that outlives its author's account keeps its case, so that it can still be decided.
CREATE FUNCTION detach_cases_of_retained_content() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE report_cases SET author_id = NULL
    WHERE author_id = OLD.id AND EXISTS (
        SELECT FROM forum_threads WHERE id = target_id
        UNION ALL SELECT FROM forum_replies WHERE id = target_id
        UNION ALL SELECT FROM messages WHERE id = target_id
        UNION ALL SELECT FROM projects WHERE id = target_id AND owner_id <> OLD.id
    );
    RETURN OLD;
END
$$;

CREATE TRIGGER users_detach_report_cases BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION detach_cases_of_retained_content();

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason text NOT NULL,
    snapshot_title text,
    snapshot_text text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX reports_by_case ON reports (case_id, created_at);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

CREATE TABLE report_images (
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    position integer NOT NULL,
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    PRIMARY KEY (report_id, position)
);

CREATE INDEX report_images_by_media ON report_images (media_id);

CREATE TYPE moderation_action_kind AS ENUM ('hide', 'dismiss', 'undo', 'suspend', 'restore');

CREATE TABLE moderation_actions (
    id uuid PRIMARY KEY,
    kind moderation_action_kind NOT NULL,
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    case_id uuid REFERENCES report_cases ON DELETE CASCADE,
    member_id uuid REFERENCES users ON DELETE CASCADE,
    reason text,
    created_at timestamptz NOT NULL
);

CREATE INDEX moderation_actions_by_time ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_by_moderator ON moderation_actions (moderator_id);
CREATE INDEX moderation_actions_by_case ON moderation_actions (case_id);
CREATE INDEX moderation_actions_by_member ON moderation_actions (member_id);

-- Everything that viewer_id can see, and can therefore report. A message has no link, because a
-- moderator may not open its conversation.
CREATE FUNCTION list_report_targets(viewer_id uuid) RETURNS TABLE (
    target_type report_target_type, target_id uuid, author_id uuid, company_id uuid, link text,
    title text, text text, image_ids uuid[]
) LANGUAGE sql STABLE AS $$
    SELECT 'post'::report_target_type, id, author_id, NULL::uuid, '/posts/' || id, NULL::text, text,
        ARRAY(SELECT media_id FROM post_images WHERE post_id = id ORDER BY position)
    FROM list_visible_posts(viewer_id)
    UNION ALL
    SELECT 'comment', id, author_id, NULL, '/posts/' || post_id, NULL, text, '{}'
    FROM list_visible_comments(viewer_id)
    UNION ALL
    SELECT 'thread', id, author_id, NULL, '/forum/threads/' || id, title, body, '{}'
    FROM list_visible_threads(viewer_id)
    UNION ALL
    SELECT 'reply', id, author_id, NULL, '/forum/threads/' || thread_id, NULL, body, '{}'
    FROM list_visible_replies(viewer_id)
    UNION ALL
    SELECT 'project', id, owner_id, NULL, '/projects/' || id, title, description, '{}'
    FROM list_visible_projects(viewer_id)
    UNION ALL
    SELECT 'job', id, NULL, company_id, '/jobs/' || id, title, description, '{}'
    FROM list_visible_jobs(viewer_id)
    UNION ALL
    SELECT 'company', id, NULL, id, '/companies/' || id, name, concat_ws(E'\n', about, website),
        ARRAY[logo_id, banner_id]
    FROM list_visible_companies(viewer_id)
    UNION ALL
    SELECT 'profile', user_id, user_id, NULL, '/members/' || user_id, name,
        concat_ws(E'\n', headline, nullif(career_goals, '')), ARRAY[photo_id]
    FROM list_visible_profiles(viewer_id)
    UNION ALL
    SELECT 'message', id, sender_id, NULL, NULL, NULL, text, ARRAY[image_id]
    FROM list_visible_messages(viewer_id)
$$;

CREATE TYPE case_report AS (
    id uuid, reason text, snapshot_title text, snapshot_text text, snapshot_images image[],
    created_at timestamptz
);

CREATE TYPE report_case_view AS (
    id uuid, target_type report_target_type, target_id uuid, status report_status,
    status_changed_at timestamptz, link text, company_name text, authors member_summary[],
    suspended_author_ids uuid[], report_count integer, reports case_report[]
);

-- A project can change owner after it is reported, and then has two authors.
CREATE FUNCTION list_case_author_ids(report_case report_cases) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE AS $$
    SELECT report_case.author_id
    UNION
    SELECT owner_id FROM projects
    WHERE report_case.target_type = 'project' AND id = report_case.target_id
    UNION
    SELECT user_id FROM company_admins WHERE company_id = report_case.company_id
$$;

CREATE VIEW report_case_views AS
SELECT id, status, status_changed_at, (
    id, target_type, target_id, status, status_changed_at, link,
    (SELECT name FROM companies WHERE companies.id = company_id),
    ARRAY(
        SELECT summarize_member(profiles)
        FROM list_case_author_ids(report_cases) JOIN profiles USING (user_id) ORDER BY name
    ),
    ARRAY(SELECT user_id FROM list_case_author_ids(report_cases) JOIN suspensions USING (user_id)),
    (SELECT count(*)::integer FROM reports WHERE case_id = report_cases.id),
    ARRAY(
        SELECT (
            reports.id, reason, snapshot_title, snapshot_text,
            ARRAY(
                SELECT describe_image(media) FROM report_images JOIN media ON media.id = media_id
                WHERE report_id = reports.id ORDER BY position
            ),
            created_at
        )::case_report
        FROM reports WHERE case_id = report_cases.id ORDER BY created_at DESC LIMIT 10
    )
)::report_case_view AS report_case
FROM report_cases;
