use sqlx::PgConnection;
use uuid::Uuid;

use super::types::Conversation;
use crate::http::{ApiError, ApiResult, TimeCursor};

pub struct UnreadMessageCounts {
    pub conversation_count: i32,
    pub total_count: i32,
}

pub async fn list_conversations(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Conversation>> {
    sqlx::query_scalar!(
        r#"SELECT conversation_view AS "conversation!: Conversation"
           FROM list_visible_conversations($1) AS member, build_conversation_view(member)
           WHERE (last_message_at, conversation_id) < ($2, $3)
           ORDER BY last_message_at DESC, conversation_id DESC LIMIT $4"#,
        viewer_id,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns 404 unless `viewer_id` is a member of the conversation and may see the other member.
pub async fn get_visible_conversation(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    conversation_id: Uuid,
) -> ApiResult<Conversation> {
    sqlx::query_scalar!(
        r#"SELECT conversation_view AS "conversation!: Conversation"
           FROM list_visible_conversations($1) AS member, build_conversation_view(member)
           WHERE conversation_id = $2"#,
        viewer_id,
        conversation_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))
}

pub async fn get_conversation_with(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    peer_id: Uuid,
) -> ApiResult<Conversation> {
    sqlx::query_scalar!(
        r#"SELECT conversation_view AS "conversation!: Conversation"
           FROM list_visible_conversations($1) AS member, build_conversation_view(member)
           WHERE peer_id = $2"#,
        viewer_id,
        peer_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))
}

pub async fn has_conversation_with(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    peer_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM list_visible_conversations($1) WHERE peer_id = $2) AS "found!""#,
        viewer_id,
        peer_id,
    )
    .fetch_one(connection)
    .await
}

/// Does nothing if the pair has a conversation.
pub async fn insert_conversation(
    connection: &mut PgConnection,
    user_id: Uuid,
    peer_id: Uuid,
) -> sqlx::Result<()> {
    // The rows are inserted in the order of the ids, so that crossed requests cannot deadlock.
    sqlx::query!(
        "WITH members AS (
             INSERT INTO conversation_members (conversation_id, user_id, peer_id)
             VALUES ($1, $2, $3), ($1, $3, $2)
             ON CONFLICT (peer_id, user_id) DO NOTHING RETURNING conversation_id
         )
         INSERT INTO conversations (id) SELECT DISTINCT conversation_id FROM members",
        Uuid::new_v4(),
        user_id.min(peer_id),
        user_id.max(peer_id),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the conversation until commit and returns the id of its other member, unless that account
/// is deleted. Returns 404 if `user_id` is not a member.
pub async fn lock_conversation(
    connection: &mut PgConnection,
    user_id: Uuid,
    conversation_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT peer_id FROM conversations JOIN conversation_members ON conversation_id = id
         WHERE user_id = $1 AND id = $2 FOR NO KEY UPDATE OF conversations",
        user_id,
        conversation_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))
}

/// Moves the read position forward to `sequence`, or to the newest message if that is earlier.
pub async fn advance_read_position(
    connection: &mut PgConnection,
    user_id: Uuid,
    conversation_id: Uuid,
    sequence: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversation_members
         SET read_sequence = least($3, (SELECT last_sequence FROM conversations WHERE id = $2)),
             unread_count = (
                 SELECT count(*) FROM messages
                 WHERE conversation_id = $2 AND sequence > $3
                   AND sender_id IS DISTINCT FROM $1 AND NOT hidden
             )
         WHERE user_id = $1 AND conversation_id = $2 AND read_sequence < $3",
        user_id,
        conversation_id,
        sequence,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn count_unread_messages(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    conversation_id: Option<Uuid>,
) -> sqlx::Result<UnreadMessageCounts> {
    sqlx::query_as!(
        UnreadMessageCounts,
        r#"SELECT coalesce(max(unread_count) FILTER (WHERE conversation_id = $2), 0)
                      AS "conversation_count!",
                  coalesce(sum(unread_count), 0)::integer AS "total_count!"
           FROM list_visible_conversations($1) WHERE unread_count > 0"#,
        viewer_id,
        conversation_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn can_message(
    connection: &mut PgConnection,
    sender_id: Uuid,
    recipient_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM check_can_message($1, $2)) AS "allowed!""#,
        sender_id,
        recipient_id,
    )
    .fetch_one(connection)
    .await
}
