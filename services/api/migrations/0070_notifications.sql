CREATE TYPE push_platform AS ENUM ('ios', 'android', 'web');

-- A push token belongs to one access token, so sign-out stops the pushes to that device.
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    platform push_platform NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    access_token_id uuid NOT NULL REFERENCES access_tokens ON DELETE CASCADE
);

CREATE INDEX push_tokens_by_user ON push_tokens (user_id);
CREATE INDEX push_tokens_by_access_token ON push_tokens (access_token_id);

CREATE TYPE notification_topic AS ENUM (
    'messages', 'connections', 'follows', 'likes', 'comments', 'forum', 'projects',
    'applications', 'job_alerts', 'followed_companies', 'certifications', 'company_admin',
    'moderation'
);

CREATE TABLE notification_preferences (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    topic notification_topic NOT NULL,
    -- Null until the member changes it.
    push boolean,
    mail boolean,
    PRIMARY KEY (user_id, topic)
);

-- The stored preference, or the topic's default.
CREATE FUNCTION get_notification_preference(member_id uuid, requested_topic notification_topic)
RETURNS TABLE (push boolean, mail boolean) LANGUAGE sql STABLE AS $$
    SELECT
        coalesce(push, true),
        coalesce(
            mail,
            requested_topic IN ('applications', 'job_alerts', 'certifications', 'company_admin')
        )
    FROM (SELECT) AS defaults
    LEFT JOIN notification_preferences ON user_id = member_id AND topic = requested_topic
$$;

CREATE TYPE delivery_channel AS ENUM ('push', 'mail');

-- A suspended member has no channel: suspension deletes their push tokens with their access tokens.
CREATE FUNCTION list_enabled_channels(member_id uuid, topic notification_topic)
RETURNS TABLE (channel delivery_channel) LANGUAGE sql STABLE AS $$
    SELECT 'push'::delivery_channel FROM get_notification_preference(member_id, topic)
    WHERE push AND EXISTS (SELECT FROM push_tokens WHERE user_id = member_id)
    UNION ALL
    SELECT 'mail' FROM get_notification_preference(member_id, topic)
    WHERE mail AND NOT is_suspended(member_id)
$$;

-- A row holds no name or title: the view visible_notifications reads them from their own tables.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    actor_id uuid REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    read boolean NOT NULL DEFAULT false,
    -- Whether a repeat of the event has reset created_at and read.
    renewed boolean NOT NULL DEFAULT false,
    event jsonb NOT NULL,
    subject jsonb NOT NULL,
    deduplication_key text
);

CREATE INDEX notifications_by_recipient ON notifications (recipient_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (recipient_id) WHERE NOT read;
CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE UNIQUE INDEX notifications_deduplication
ON notifications (recipient_id, deduplication_key, actor_id) NULLS NOT DISTINCT
WHERE deduplication_key IS NOT NULL;
