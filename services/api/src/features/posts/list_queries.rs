use sqlx::PgConnection;
use uuid::Uuid;

use super::types::Post;
use crate::http::TimeCursor;

/// How many of the newest posts the feed examines before it merges its sources instead.
const FEED_SCAN_ROW_COUNT: i64 = 1000;

/// Returns the posts by `viewer_id`, by the members they follow and in their categories.
///
/// Most feeds fill a page from the newest few hundred posts. A sparse feed, such as one with a
/// single rare category, would scan the whole table that way, so it reads each source's index.
pub async fn list_feed_posts(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Post>> {
    let posts = scan_newest_posts(connection, viewer_id, before, row_limit).await?;
    if posts.len() as i64 == row_limit {
        return Ok(posts);
    }
    merge_feed_sources(connection, viewer_id, before, row_limit).await
}

async fn scan_newest_posts(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Post>> {
    sqlx::query_scalar!(
        r#"SELECT (SELECT post_view FROM build_post_view($1, post)) AS "post!: Post"
           FROM (
               SELECT * FROM posts WHERE (created_at, id) < ($2, $3)
               ORDER BY created_at DESC, id DESC LIMIT $5
           ) AS post, check_visibility($1, author_id, hidden)
           WHERE category = ANY ((SELECT categories FROM profiles WHERE user_id = $1)::category[])
              OR author_id IN (SELECT user_id FROM list_feed_author_ids($1))
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        viewer_id,
        before.time,
        before.id,
        row_limit,
        FEED_SCAN_ROW_COUNT,
    )
    .fetch_all(connection)
    .await
}

async fn merge_feed_sources(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Post>> {
    sqlx::query_scalar!(
        r#"WITH category_posts AS (
               SELECT source_post.*
               FROM unnest((SELECT categories FROM profiles WHERE user_id = $1)) AS feed_category,
               LATERAL (
                   -- With an equality on category, the planner would scan posts_by_time.
                   SELECT created_at, id FROM list_visible_posts($1)
                   WHERE category >= feed_category
                     AND (category, created_at, id) < (feed_category, $2, $3)
                   ORDER BY category DESC, created_at DESC, id DESC LIMIT $4
               ) AS source_post
               ORDER BY created_at DESC, id DESC LIMIT $4
           ), author_posts AS (
               SELECT source_post.*
               FROM list_feed_author_ids($1) AS feed_author, LATERAL (
                   SELECT created_at, id FROM list_visible_posts($1)
                   WHERE author_id = feed_author.user_id AND (created_at, id) < ($2, $3)
                     -- When the categories fill the page, an older post cannot be on it.
                     AND created_at >= (
                         SELECT CASE WHEN count(*) = $4 THEN min(created_at) ELSE '-infinity' END
                         FROM category_posts
                     )
                   ORDER BY created_at DESC, id DESC LIMIT $4
               ) AS source_post
           ), page AS (
               TABLE category_posts UNION TABLE author_posts
               ORDER BY created_at DESC, id DESC LIMIT $4
           )
           SELECT (
               SELECT post_view FROM posts, build_post_view($1, posts) WHERE posts.id = page.id
           ) AS "post!: Post"
           FROM page ORDER BY created_at DESC, id DESC"#,
        viewer_id,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_author_posts(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    author_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Post>> {
    sqlx::query_scalar!(
        r#"SELECT post_view AS "post!: Post"
           FROM list_visible_posts($1) AS post, build_post_view($1, post)
           WHERE author_id = $2 AND (created_at, id) < ($3, $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
        viewer_id,
        author_id,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_project_posts(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    project_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Post>> {
    sqlx::query_scalar!(
        r#"SELECT post_view AS "post!: Post"
           FROM list_visible_posts($1) AS post, build_post_view($1, post)
           WHERE project_id = (SELECT id FROM list_visible_projects($1) WHERE id = $2)
             AND (created_at, id) < ($3, $4)
           ORDER BY created_at DESC, id DESC LIMIT $5"#,
        viewer_id,
        project_id,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}
