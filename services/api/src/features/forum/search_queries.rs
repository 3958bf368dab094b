use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    list_queries::get_sort_key,
    types::{ForumThread, ThreadFilter},
};
use crate::{
    domain::Category,
    http::{ApiResult, Page, PageQuery, TimeCursor},
};

struct ThreadMatch {
    thread: ForumThread,
    /// -1 for a thread that matches only in a reply.
    rank: i32,
}

/// Orders by match, then by last activity. A thread that matches only in a reply comes last.
pub async fn search_threads(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &ThreadFilter,
    page: &PageQuery,
) -> ApiResult<Page<ForumThread>> {
    let before = page
        .decode_cursor()?
        .unwrap_or((i32::MAX, TimeCursor::NEWEST));
    let row_limit = page.get_row_limit();
    let mut matches = list_thread_matches(connection, viewer_id, filter, before, row_limit).await?;

    // Replies far outnumber threads, so they are searched only when the page is not yet full.
    let missing_count = row_limit - matches.len() as i64;
    if missing_count > 0 {
        matches.extend(
            list_reply_matches(connection, viewer_id, filter, before, missing_count).await?,
        );
    }
    Ok(page
        .build_page(matches, |row| (row.rank, get_sort_key(&row.thread)))
        .map(|row| row.thread))
}

async fn list_thread_matches(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &ThreadFilter,
    (before_rank, before): (i32, TimeCursor),
    row_limit: i64,
) -> sqlx::Result<Vec<ThreadMatch>> {
    sqlx::query_as!(
        ThreadMatch,
        r#"SELECT thread AS "thread!: _", rank_search_match(search_vector, search) AS "rank!"
           FROM list_thread_views($1), build_search_query($2) AS search
           WHERE search_vector @@ search.expanded AND coalesce(category = $3, true)
             AND (rank_search_match(search_vector, search), last_activity_at, id) < ($4, $5, $6)
           ORDER BY "rank!" DESC, last_activity_at DESC, id DESC LIMIT $7"#,
        viewer_id,
        filter.q,
        filter.category as Option<Category>,
        before_rank,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

async fn list_reply_matches(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &ThreadFilter,
    (before_rank, before): (i32, TimeCursor),
    row_limit: i64,
) -> sqlx::Result<Vec<ThreadMatch>> {
    sqlx::query_as!(
        ThreadMatch,
        r#"SELECT thread AS "thread!: _", -1 AS "rank!"
           FROM list_thread_views($1), build_search_query($2) AS search
           WHERE id = ANY (ARRAY(
                 SELECT thread_id FROM forum_replies AS reply, check_visibility($1, author_id, hidden)
                 WHERE reply.search_vector @@ search.expanded
             ))
             AND NOT search_vector @@ search.expanded AND coalesce(category = $3, true)
             AND (-1, last_activity_at, id) < ($4, $5, $6)
           ORDER BY last_activity_at DESC, id DESC LIMIT $7"#,
        viewer_id,
        filter.q,
        filter.category as Option<Category>,
        before_rank,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}
