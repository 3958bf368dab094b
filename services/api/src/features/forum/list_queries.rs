//! The category conditions are ranges, because with an equality the planner scans
//! `forum_threads_by_activity`, which is slow for a category with few recent threads.

use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{ForumCategory, ForumThread};
use crate::{
    domain::Category,
    http::{ApiResult, Page, PageQuery, TimeCursor},
};

pub async fn list_categories(
    connection: &mut PgConnection,
    viewer_id: Uuid,
) -> sqlx::Result<Vec<ForumCategory>> {
    sqlx::query_as!(
        ForumCategory,
        r#"WITH blocked_threads AS MATERIALIZED (
               SELECT category FROM list_visible_threads(NULL)
               WHERE author_id = ANY (ARRAY(SELECT user_id FROM list_blocked_member_ids($1)))
           )
           SELECT forum.category AS "category!: _",
                  thread_count - (
                      SELECT count(*)::integer FROM blocked_threads WHERE category = forum.category
                  ) AS "thread_count!",
                  title AS "latest_thread_title?", last_activity_at AS "last_activity_at?"
           FROM forum_categories AS forum LEFT JOIN LATERAL (
               SELECT title, last_activity_at FROM list_visible_threads($1)
               WHERE category BETWEEN forum.category AND forum.category
               ORDER BY category DESC, last_activity_at DESC LIMIT 1
           ) AS latest_thread ON true
           ORDER BY forum.category"#,
        viewer_id,
    )
    .fetch_all(connection)
    .await
}

/// Orders by last activity, newest first.
pub async fn list_threads(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    category: Option<Category>,
    page: &PageQuery,
) -> ApiResult<Page<ForumThread>> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let threads = match category {
        None => {
            sqlx::query_scalar!(
                r#"SELECT thread AS "thread!: ForumThread" FROM list_thread_views($1)
                   WHERE (last_activity_at, id) < ($2, $3)
                   ORDER BY last_activity_at DESC, id DESC LIMIT $4"#,
                viewer_id,
                before.time,
                before.id,
                page.get_row_limit(),
            )
            .fetch_all(connection)
            .await?
        }
        Some(category) => {
            sqlx::query_scalar!(
                r#"SELECT thread AS "thread!: ForumThread" FROM list_thread_views($1)
                   WHERE category >= $2 AND (category, last_activity_at, id) < ($2, $3, $4)
                   ORDER BY category DESC, last_activity_at DESC, id DESC LIMIT $5"#,
                viewer_id,
                category as Category,
                before.time,
                before.id,
                page.get_row_limit(),
            )
            .fetch_all(connection)
            .await?
        }
    };
    Ok(page.build_page(threads, get_sort_key))
}

pub fn get_sort_key(thread: &ForumThread) -> TimeCursor {
    TimeCursor::new(thread.last_activity_at, thread.id)
}
