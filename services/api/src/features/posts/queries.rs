use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Post, PostContent};
use crate::{
    domain::{Category, MediaUrl},
    http::{ApiError, ApiResult},
};

/// Returns 404 unless `viewer_id` may see the post.
pub async fn get_visible_post(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    post_id: Uuid,
) -> ApiResult<Post> {
    sqlx::query_scalar!(
        r#"SELECT post_view AS "post!: Post"
           FROM list_visible_posts($1) AS post, build_post_view($1, post) WHERE post.id = $2"#,
        viewer_id,
        post_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("post"))
}

/// Returns false if a post with `post_id` exists.
pub async fn insert_post(
    connection: &mut PgConnection,
    post_id: Uuid,
    author_id: Uuid,
    content: &PostContent,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO posts (id, author_id, text, category, project_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING",
        post_id,
        author_id,
        content.text,
        content.category as Category,
        content.project_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn lock_post(connection: &mut PgConnection, post_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE", post_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn update_post(
    connection: &mut PgConnection,
    post_id: Uuid,
    content: &PostContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE posts SET text = $2, category = $3, project_id = $4, edited_at = $5 WHERE id = $1",
        post_id,
        content.text,
        content.category as Category,
        content.project_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM post_images WHERE post_id = $1", post_id)
        .execute(&mut *connection)
        .await?;
    insert_images(connection, post_id, &content.image_urls).await
}

pub async fn insert_images(
    connection: &mut PgConnection,
    post_id: Uuid,
    image_urls: &[MediaUrl],
) -> sqlx::Result<()> {
    for (position, image_url) in (0..).zip(image_urls) {
        sqlx::query!(
            "INSERT INTO post_images (post_id, position, media_id) VALUES ($1, $2, $3)",
            post_id,
            position,
            image_url.0
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

pub async fn delete_post(connection: &mut PgConnection, post_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM posts WHERE id = $1", post_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn set_post_hidden(
    connection: &mut PgConnection,
    post_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE posts SET hidden = $2 WHERE id = $1",
        post_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn is_project_visible(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    project_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM list_visible_projects($1) WHERE id = $2) AS "visible!""#,
        viewer_id,
        project_id
    )
    .fetch_one(connection)
    .await
}

/// Returns false if the member already likes the post.
pub async fn insert_like(
    connection: &mut PgConnection,
    post_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO likes (post_id, user_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        post_id,
        user_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// The counter trigger updates the post, so the post is locked before the like. That is the lock
/// order of [`delete_post`], with which the statement would otherwise deadlock.
pub async fn delete_like(
    connection: &mut PgConnection,
    post_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM likes WHERE post_id = $1 AND user_id = $2
           AND EXISTS (SELECT FROM posts WHERE id = post_id FOR KEY SHARE)",
        post_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
