use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::types::{CacheValidators, NewsItem};

pub async fn list_items(
    connection: &mut PgConnection,
    source: Option<&str>,
    row_limit: i64,
) -> sqlx::Result<Vec<NewsItem>> {
    sqlx::query_as!(
        NewsItem,
        "SELECT id, title, url, source, published_at FROM news_items
         WHERE coalesce(source = $1, true) ORDER BY published_at DESC, id DESC LIMIT $2",
        source,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_sources(connection: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT DISTINCT source FROM news_items ORDER BY source")
        .fetch_all(connection)
        .await
}

pub async fn is_news_unavailable(connection: &mut PgConnection) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT NOT EXISTS (SELECT FROM news_items)
              AND EXISTS (SELECT FROM news_feeds WHERE last_attempt_failed) AS "unavailable!""#,
    )
    .fetch_one(connection)
    .await
}

/// Records an attempt. Returns `None` if another task has made one since `requested_at`.
pub async fn claim_feed(
    connection: &mut PgConnection,
    feed_url: &str,
    requested_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<CacheValidators>> {
    sqlx::query_as!(
        CacheValidators,
        "INSERT INTO news_feeds (url, last_attempt_at) VALUES ($1, $3)
         ON CONFLICT (url) DO UPDATE SET last_attempt_at = $3 WHERE news_feeds.last_attempt_at < $2
         RETURNING etag, last_modified",
        feed_url,
        requested_at,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// A known item takes the new title and keeps its date.
pub async fn upsert_items(
    connection: &mut PgConnection,
    items: &[NewsItem],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"INSERT INTO news_items (id, url, title, source, published_at, last_seen_at)
           SELECT DISTINCT ON (id) *, $2::timestamptz FROM jsonb_to_recordset($1)
               AS item (id uuid, url text, title text, source text, "publishedAt" timestamptz)
           ON CONFLICT (id) DO UPDATE SET title = excluded.title, last_seen_at = $2"#,
        Json(items) as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn record_full_response(
    connection: &mut PgConnection,
    feed_url: &str,
    validators: &CacheValidators,
    item_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE news_feeds SET etag = $2, last_modified = $3, item_ids = $4 WHERE url = $1",
        feed_url,
        validators.etag,
        validators.last_modified,
        item_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_items_seen(
    connection: &mut PgConnection,
    feed_url: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE news_items SET last_seen_at = $2
         WHERE id IN (SELECT unnest(item_ids) FROM news_feeds WHERE url = $1)",
        feed_url,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A failure clears the cache validators, because the items may expire before the feed recovers.
pub async fn record_attempt_result(
    connection: &mut PgConnection,
    feed_url: &str,
    failed: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE news_feeds
         SET last_attempt_failed = $2, etag = CASE WHEN NOT $2 THEN etag END,
             last_modified = CASE WHEN NOT $2 THEN last_modified END
         WHERE url = $1",
        feed_url,
        failed
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps the current items of a working feed, which another task may be about to mark as seen.
pub async fn delete_stale_rows(
    connection: &mut PgConnection,
    configured_urls: &[&str],
    last_seen_before: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM news_feeds WHERE url <> ALL($1)",
        configured_urls as &[&str]
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM news_items
         WHERE last_seen_at < $1
           AND id NOT IN (SELECT unnest(item_ids) FROM news_feeds WHERE NOT last_attempt_failed)",
        last_seen_before
    )
    .execute(connection)
    .await?;
    Ok(())
}
