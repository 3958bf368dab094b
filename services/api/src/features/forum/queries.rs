use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{ForumThread, ThreadContent};
use crate::{
    domain::Category,
    http::{ApiError, ApiResult},
};

/// Returns 404 unless `viewer_id` may see the thread.
pub async fn get_visible_thread(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    thread_id: Uuid,
) -> ApiResult<ForumThread> {
    sqlx::query_scalar!(
        r#"SELECT thread AS "thread!: ForumThread" FROM list_thread_views($1) WHERE id = $2"#,
        viewer_id,
        thread_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("thread"))
}

/// A change to a reply updates its thread through a trigger. Locking the thread first keeps the lock
/// order of `delete_thread` and `set_answer`, which would otherwise deadlock with that change.
pub async fn lock_thread_of_reply(
    connection: &mut PgConnection,
    reply_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM forum_threads WHERE id = (SELECT thread_id FROM forum_replies WHERE id = $1)
         FOR NO KEY UPDATE",
        reply_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_thread(
    connection: &mut PgConnection,
    thread_id: Uuid,
    author_id: Uuid,
    content: &ThreadContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO forum_threads (id, author_id, category, title, body, created_at, last_activity_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6) ON CONFLICT (id) DO NOTHING",
        thread_id,
        author_id,
        content.category as Category,
        content.title,
        content.body,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_thread(
    connection: &mut PgConnection,
    thread_id: Uuid,
    content: &ThreadContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE forum_threads SET category = $2, title = $3, body = $4, edited_at = $5 WHERE id = $1",
        thread_id,
        content.category as Category,
        content.title,
        content.body,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_answer(
    connection: &mut PgConnection,
    thread_id: Uuid,
    reply_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE forum_threads SET answer_id = $2 WHERE id = $1",
        thread_id,
        reply_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_thread(connection: &mut PgConnection, thread_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM forum_threads WHERE id = $1", thread_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn set_thread_hidden(
    connection: &mut PgConnection,
    thread_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE forum_threads SET hidden = $2 WHERE id = $1",
        thread_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}
