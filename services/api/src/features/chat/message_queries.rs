use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{frames::NewMessage, types::ChatMessage};

/// Returns the newest first.
pub async fn list_messages_before(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    conversation_id: Uuid,
    sequence: i32,
    row_limit: i64,
) -> sqlx::Result<Vec<ChatMessage>> {
    sqlx::query_scalar!(
        r#"SELECT message_view AS "message!: ChatMessage"
           FROM list_visible_messages($1) AS message, build_message_view(message)
           WHERE conversation_id = $2 AND sequence < $3 ORDER BY sequence DESC LIMIT $4"#,
        viewer_id,
        conversation_id,
        sequence,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns the oldest first.
pub async fn list_messages_after(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    conversation_id: Uuid,
    sequence: i32,
    row_limit: i64,
) -> sqlx::Result<Vec<ChatMessage>> {
    sqlx::query_scalar!(
        r#"SELECT message_view AS "message!: ChatMessage"
           FROM list_visible_messages($1) AS message, build_message_view(message)
           WHERE conversation_id = $2 AND sequence > $3 ORDER BY sequence LIMIT $4"#,
        viewer_id,
        conversation_id,
        sequence,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_visible_message(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    message_id: Uuid,
) -> sqlx::Result<Option<ChatMessage>> {
    sqlx::query_scalar!(
        r#"SELECT message_view AS "message!: ChatMessage"
           FROM list_visible_messages($1) AS message, build_message_view(message) WHERE id = $2"#,
        viewer_id,
        message_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_sent_message(
    connection: &mut PgConnection,
    sender_id: Uuid,
    client_message_id: Option<Uuid>,
) -> sqlx::Result<Option<ChatMessage>> {
    sqlx::query_scalar!(
        r#"SELECT message_view AS "message!: ChatMessage" FROM messages, build_message_view(messages)
           WHERE sender_id = $1 AND client_message_id = $2"#,
        sender_id,
        client_message_id,
    )
    .fetch_optional(connection)
    .await
}

/// Stores `message` with the conversation's next sequence and returns its id.
pub async fn insert_message(
    connection: &mut PgConnection,
    sender_id: Uuid,
    message: &NewMessage,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "WITH conversation AS (
             UPDATE conversations SET last_sequence = last_sequence + 1 WHERE id = $2
             RETURNING last_sequence
         )
         INSERT INTO messages
             (id, conversation_id, sequence, sender_id, client_message_id, text, image_id, created_at)
         SELECT $1, $2, last_sequence, $3, $4, $5, $6, $7 FROM conversation RETURNING id",
        Uuid::now_v7(),
        message.conversation_id,
        sender_id,
        message.client_message_id,
        message.text,
        message.image_url.map(|url| url.0),
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn set_message_hidden(
    connection: &mut PgConnection,
    message_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE messages SET hidden = $2 WHERE id = $1",
        message_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}
