use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::Comment;
use crate::http::{ApiError, ApiResult, TimeCursor};

pub async fn list_comments(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    post_id: Uuid,
    after: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Comment>> {
    sqlx::query_as!(
        Comment,
        r#"SELECT id AS "id!", post_id AS "post_id!", author_id AS "author_id!",
                  (SELECT summarize_member(profiles) FROM profiles WHERE user_id = author_id)
                      AS "author!: _",
                  text AS "text!", hidden AS "hidden!", created_at AS "created_at!", edited_at
           FROM list_visible_comments($1)
           WHERE post_id = $2 AND (created_at, id) > ($3, $4)
           ORDER BY created_at, id LIMIT $5"#,
        viewer_id,
        post_id,
        after.time,
        after.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns 404 unless `viewer_id` may see the comment and its post.
pub async fn get_visible_comment(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    comment_id: Uuid,
) -> ApiResult<Comment> {
    sqlx::query_as!(
        Comment,
        r#"SELECT id AS "id!", post_id AS "post_id!", author_id AS "author_id!",
                  (SELECT summarize_member(profiles) FROM profiles WHERE user_id = author_id)
                      AS "author!: _",
                  text AS "text!", hidden AS "hidden!", created_at AS "created_at!", edited_at
           FROM list_visible_comments($1) WHERE id = $2"#,
        viewer_id,
        comment_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("comment"))
}

pub async fn is_comment_author(
    connection: &mut PgConnection,
    member_id: Uuid,
    comment_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM comments WHERE id = $2 AND author_id = $1) AS "exists!""#,
        member_id,
        comment_id,
    )
    .fetch_one(connection)
    .await
}

/// Stores nothing if a comment with `comment_id` exists.
pub async fn insert_comment(
    connection: &mut PgConnection,
    comment_id: Uuid,
    post_id: Uuid,
    author_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO comments (id, post_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO NOTHING",
        comment_id,
        post_id,
        author_id,
        text,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_comment(
    connection: &mut PgConnection,
    comment_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE comments SET text = $2, edited_at = $3 WHERE id = $1",
        comment_id,
        text,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the post first, for the same reason as `delete_like`.
pub async fn delete_comment(connection: &mut PgConnection, comment_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM comments
         WHERE id = $1 AND EXISTS (SELECT FROM posts WHERE id = post_id FOR KEY SHARE)",
        comment_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the post first, for the same reason as `delete_like`.
pub async fn set_comment_hidden(
    connection: &mut PgConnection,
    comment_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE comments SET hidden = $2
         WHERE id = $1 AND EXISTS (SELECT FROM posts WHERE id = post_id FOR KEY SHARE)",
        comment_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}
