CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    -- A sender increments this, which locks the row until commit and keeps the sequence gapless.
    last_sequence integer NOT NULL DEFAULT 0
) WITH (fillfactor = 80);

CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The other member; null once they have deleted their account.
    peer_id uuid REFERENCES users ON DELETE SET NULL,
    read_sequence integer NOT NULL DEFAULT 0,
    -- The peer's messages after read_sequence that are not hidden.
    unread_count integer NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    PRIMARY KEY (conversation_id, user_id),
    CONSTRAINT conversation_members_one_per_pair UNIQUE (peer_id, user_id)
);

CREATE INDEX conversation_members_by_user
ON conversation_members (user_id, last_message_at, conversation_id);
CREATE INDEX conversation_members_unread ON conversation_members (user_id) WHERE unread_count > 0;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence integer NOT NULL,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    client_message_id uuid,
    image_id uuid REFERENCES media ON DELETE SET NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    text text NOT NULL,
    UNIQUE (conversation_id, sequence),
    CONSTRAINT messages_one_per_client_id UNIQUE (sender_id, client_message_id)
);

CREATE INDEX messages_by_image ON messages (image_id) WHERE image_id IS NOT NULL;

CREATE FUNCTION record_new_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE conversation_members
    SET last_message_at = NEW.created_at,
        unread_count = unread_count + (user_id <> NEW.sender_id)::integer
    WHERE conversation_id = NEW.conversation_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER messages_record_new AFTER INSERT ON messages
FOR EACH ROW EXECUTE FUNCTION record_new_message();

CREATE FUNCTION update_unread_count_on_hiding() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE conversation_members
    SET unread_count = unread_count + CASE WHEN NEW.hidden THEN -1 ELSE 1 END
    WHERE conversation_id = NEW.conversation_id AND user_id IS DISTINCT FROM NEW.sender_id
      AND read_sequence < NEW.sequence;
    RETURN NULL;
END
$$;

CREATE TRIGGER messages_update_unread_count AFTER UPDATE OF hidden ON messages
FOR EACH ROW WHEN (OLD.hidden <> NEW.hidden) EXECUTE FUNCTION update_unread_count_on_hiding();

CREATE FUNCTION delete_conversation_without_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM conversations
    WHERE id = OLD.conversation_id
      AND NOT EXISTS (SELECT FROM conversation_members WHERE conversation_id = OLD.conversation_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER conversation_members_delete_conversation AFTER DELETE ON conversation_members
FOR EACH ROW EXECUTE FUNCTION delete_conversation_without_members();

CREATE FUNCTION list_visible_conversations(viewer_id uuid) RETURNS SETOF conversation_members
LANGUAGE sql STABLE AS $$
    SELECT conversation_members.* FROM conversation_members, check_visibility(viewer_id, peer_id, false)
    WHERE user_id = viewer_id
$$;

CREATE FUNCTION list_visible_messages(viewer_id uuid) RETURNS SETOF messages
LANGUAGE sql STABLE AS $$
    SELECT messages.*
    FROM messages JOIN list_visible_conversations(viewer_id) USING (conversation_id),
        check_visibility(viewer_id, sender_id, hidden)
$$;
