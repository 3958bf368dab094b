use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries::lock_thread_of_reply,
    types::{ForumReply, ForumThread},
};
use crate::http::{ApiError, ApiResult, Page, PageQuery, TimeCursor};

pub async fn list_replies(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    thread: &ForumThread,
    newest_first: bool,
    page: &PageQuery,
) -> ApiResult<Page<ForumReply>> {
    let replies = if newest_first {
        let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
        sqlx::query_scalar!(
            r#"SELECT reply AS "reply!: ForumReply" FROM list_reply_views($1, $2)
               WHERE (created_at, id) < ($3, $4) ORDER BY created_at DESC, id DESC LIMIT $5"#,
            viewer_id,
            thread.id,
            before.time,
            before.id,
            page.get_row_limit(),
        )
        .fetch_all(connection)
        .await?
    } else {
        let after = page.decode_cursor()?.unwrap_or(TimeCursor::OLDEST);
        sqlx::query_scalar!(
            r#"SELECT reply AS "reply!: ForumReply" FROM list_reply_views($1, $2)
               WHERE (created_at, id) > ($3, $4) ORDER BY created_at, id LIMIT $5"#,
            viewer_id,
            thread.id,
            after.time,
            after.id,
            page.get_row_limit(),
        )
        .fetch_all(connection)
        .await?
    };
    Ok(page.build_page(replies, |reply| TimeCursor::new(reply.created_at, reply.id)))
}

/// Returns 404 unless `viewer_id` may see the reply and its thread.
pub async fn get_visible_reply(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    reply_id: Uuid,
) -> ApiResult<ForumReply> {
    sqlx::query_scalar!(
        r#"SELECT (SELECT reply FROM list_reply_views($1, thread_id) WHERE id = $2)
               AS "reply!: ForumReply"
           FROM list_visible_replies($1) WHERE id = $2"#,
        viewer_id,
        reply_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("reply"))
}

pub async fn is_reply_author(
    connection: &mut PgConnection,
    member_id: Uuid,
    reply_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM forum_replies WHERE id = $2 AND author_id = $1)
               AS "exists!""#,
        member_id,
        reply_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns false if a reply with `reply_id` exists.
pub async fn insert_reply(
    connection: &mut PgConnection,
    reply_id: Uuid,
    thread_id: Uuid,
    author_id: Uuid,
    body: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO forum_replies (id, thread_id, author_id, body, created_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING",
        reply_id,
        thread_id,
        author_id,
        body,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_reply(
    connection: &mut PgConnection,
    reply_id: Uuid,
    body: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE forum_replies SET body = $2, edited_at = $3 WHERE id = $1",
        reply_id,
        body,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_reply(connection: &mut PgConnection, reply_id: Uuid) -> sqlx::Result<()> {
    lock_thread_of_reply(connection, reply_id).await?;
    sqlx::query!("DELETE FROM forum_replies WHERE id = $1", reply_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn set_reply_hidden(
    connection: &mut PgConnection,
    reply_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    lock_thread_of_reply(connection, reply_id).await?;
    sqlx::query!(
        "UPDATE forum_replies SET hidden = $2 WHERE id = $1",
        reply_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct ReplyAudience {
    pub author_id: Uuid,
    /// The thread's author and those who replied earlier.
    pub participant_ids: Vec<Uuid>,
}

/// Returns `None` if the reply or its author has been deleted.
pub async fn find_reply_audience(
    connection: &mut PgConnection,
    reply_id: Uuid,
) -> sqlx::Result<Option<ReplyAudience>> {
    sqlx::query_as!(
        ReplyAudience,
        r#"SELECT author_id AS "author_id!", array_remove(ARRAY(
               SELECT author_id FROM forum_threads WHERE id = reply.thread_id
               UNION
               SELECT author_id FROM forum_replies
               WHERE thread_id = reply.thread_id AND created_at < reply.created_at
           ), NULL) AS "participant_ids!"
           FROM forum_replies AS reply WHERE id = $1 AND author_id IS NOT NULL"#,
        reply_id,
    )
    .fetch_optional(connection)
    .await
}
