-- Returns one row if the notification's subject exists and its recipient may see it.
-- In PL/pgSQL a call starts only its own branch's plan; a SQL UNION would start all of them.
CREATE FUNCTION describe_notification_subject(notification notifications)
RETURNS TABLE (
    link_id uuid, subject_title text, subject_body text, subject_company_id uuid,
    latest_actor_id uuid, other_actor_count integer
) LANGUAGE plpgsql STABLE ROWS 1 AS $$
DECLARE
    viewer_id uuid := notification.recipient_id;
    subject_id uuid := notification.subject ->> 'id';
BEGIN
    CASE notification.subject ->> 'type'
    WHEN 'connection' THEN
        SELECT notification.actor_id INTO link_id
        FROM find_connection(viewer_id, notification.actor_id)
        WHERE status = 'accepted' OR (
            status = 'pending' AND addressee_id = viewer_id
            AND notification.event ->> 'kind' = 'connection_requested'
        );
    WHEN 'follow' THEN
        SELECT follower_id INTO link_id FROM member_follows
        WHERE follower_id = notification.actor_id AND followee_id = viewer_id;
    WHEN 'own_profile' THEN
        SELECT viewer_id INTO link_id;
    WHEN 'certification' THEN
        SELECT id, name INTO link_id, subject_title FROM certifications WHERE id = subject_id;
    WHEN 'post' THEN
        SELECT id, text INTO link_id, subject_body
        FROM list_visible_posts(viewer_id) WHERE id = subject_id;
    WHEN 'post_likes' THEN
        SELECT post.id, post.text, likes.user_id, post.like_count - 1
            - (SELECT count(*) FROM likes WHERE user_id = viewer_id AND post_id = subject_id)
        INTO link_id, subject_body, latest_actor_id, other_actor_count
        FROM list_visible_posts(viewer_id) AS post
        JOIN likes ON likes.post_id = post.id AND likes.user_id <> viewer_id,
        check_visibility(viewer_id, likes.user_id, false)
        WHERE post.id = subject_id
        ORDER BY likes.created_at DESC LIMIT 1;
    WHEN 'comment' THEN
        SELECT post_id, text INTO link_id, subject_body
        FROM list_visible_comments(viewer_id) WHERE id = subject_id;
    WHEN 'thread' THEN
        SELECT id, title INTO link_id, subject_title
        FROM list_visible_threads(viewer_id) WHERE id = subject_id;
    WHEN 'reply' THEN
        SELECT thread.id, thread.title, reply.body INTO link_id, subject_title, subject_body
        FROM list_visible_replies(viewer_id) AS reply
        JOIN list_visible_threads(viewer_id) AS thread ON thread.id = reply.thread_id
        WHERE reply.id = subject_id
          AND (notification.event ->> 'kind' <> 'reply_marked_as_answer' OR answer_id = reply.id);
    WHEN 'project' THEN
        SELECT id, title INTO link_id, subject_title
        FROM list_visible_projects(viewer_id)
        WHERE id = subject_id AND (notification.event ->> 'kind' <> 'project_joined' OR EXISTS (
            SELECT FROM project_members WHERE user_id = notification.actor_id AND project_id = id
        ));
    WHEN 'company' THEN
        SELECT id, name, id INTO link_id, subject_title, subject_company_id
        FROM list_visible_companies(viewer_id) WHERE id = subject_id;
    WHEN 'job' THEN
        SELECT id, title, company_id INTO link_id, subject_title, subject_company_id
        FROM list_visible_jobs(viewer_id) WHERE id = subject_id;
    WHEN 'application' THEN
        SELECT application.id, jobs.title, jobs.company_id
        INTO link_id, subject_title, subject_company_id
        FROM list_received_applications(viewer_id) AS application
        JOIN jobs ON jobs.id = application.job_id
        WHERE application.id = subject_id;
    WHEN 'own_application' THEN
        SELECT applications.id, job.title, job.company_id
        INTO link_id, subject_title, subject_company_id
        FROM applications JOIN list_visible_jobs(viewer_id) AS job ON job.id = applications.job_id
        WHERE applications.job_id = subject_id AND applications.user_id = viewer_id;
    WHEN 'message' THEN
        SELECT conversation_id, text INTO link_id, subject_body
        FROM list_visible_messages(viewer_id) WHERE id = subject_id;
    WHEN 'report' THEN
        SELECT id, reason INTO link_id, subject_body FROM reports WHERE id = subject_id;
    END CASE;

    IF FOUND THEN
        RETURN NEXT;
    END IF;
END
$$;

CREATE TYPE notification_company AS (id uuid, name text, logo_id uuid);

CREATE TYPE notification_view AS (
    id uuid, recipient_id uuid, kind text, event jsonb, actor member_summary,
    other_actor_count integer, company notification_company, subject_title text, subject_body text,
    link_id uuid, read boolean, created_at timestamptz
);

-- The notifications whose actor and subject the recipient may see. For an application,
-- list_job_applications checks the actor.
CREATE VIEW visible_notifications AS
SELECT id, recipient_id, read, created_at, (
    id,
    recipient_id,
    event ->> 'kind',
    event,
    (
        SELECT summarize_member(profiles) FROM profiles
        WHERE user_id = coalesce(actor_id, latest_actor_id)
    ),
    coalesce(other_actor_count, 0),
    (
        SELECT (company.id, name, logo_id)::notification_company
        FROM companies AS company WHERE company.id = subject_company_id
    ),
    coalesce(subject_title, ''),
    coalesce(subject_body, ''),
    link_id,
    read,
    created_at
)::notification_view AS notification_view
FROM notifications,
    check_visibility(
        recipient_id, CASE WHEN subject ->> 'type' <> 'application' THEN actor_id END, false
    ),
    describe_notification_subject(notifications);
