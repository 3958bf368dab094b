CREATE TYPE message_view AS (
    id uuid, conversation_id uuid, sequence integer, sender_id uuid, client_message_id uuid,
    text text, image_id uuid, image image, hidden boolean, created_at timestamptz
);

CREATE FUNCTION build_message_view(message messages)
RETURNS TABLE (message_id uuid, message_view message_view) LANGUAGE sql STABLE AS $$
    SELECT message.id, (
        message.id,
        message.conversation_id,
        message.sequence,
        message.sender_id,
        message.client_message_id,
        message.text,
        message.image_id,
        (SELECT describe_image(media) FROM media WHERE id = message.image_id),
        message.hidden,
        message.created_at
    )::message_view
$$;

CREATE TYPE conversation_view AS (
    id uuid, member_ids uuid[], peer member_summary, last_message message_view,
    last_message_at timestamptz, unread_count integer, can_send boolean, peer_can_send boolean
);

-- A conversation with everything that its row and its thread show to one of its members.
CREATE FUNCTION build_conversation_view(member conversation_members)
RETURNS TABLE (id uuid, conversation_view conversation_view) LANGUAGE sql STABLE AS $$
    SELECT member.conversation_id, (
        member.conversation_id,
        array_remove(ARRAY[member.user_id, member.peer_id], NULL),
        (SELECT summarize_member(profiles) FROM profiles WHERE user_id = member.peer_id),
        (
            SELECT message_view
            FROM messages, check_visibility(member.user_id, sender_id, hidden),
                build_message_view(messages)
            WHERE conversation_id = member.conversation_id
            ORDER BY sequence DESC LIMIT 1
        ),
        member.last_message_at,
        member.unread_count,
        (SELECT true FROM check_can_message(member.user_id, member.peer_id)) IS NOT NULL,
        (SELECT true FROM check_can_message(member.peer_id, member.user_id)) IS NOT NULL
    )::conversation_view
$$;
