use anyhow::Result;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::try_join_all;
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use reqwest::Client;
use serde::{Deserialize, Serialize};
use url::Url;

use super::{fetch, parse::parse_feed, queries, types::CacheValidators};
use crate::{
    state::AppState,
    tasks::{Schedule, enqueue_tasks, get_state, schedule_task},
};

const INGESTION_INTERVAL_MINUTES: u32 = 15;
const UNSEEN_ITEM_TTL: TimeDelta = TimeDelta::days(90);

pub fn register_tasks(options: WorkerOptions) -> Result<WorkerOptions> {
    schedule_task::<IngestNews>(options, Schedule::EveryMinutes(INGESTION_INTERVAL_MINUTES))
}

pub async fn enqueue_startup_ingestion(state: &AppState) -> sqlx::Result<()> {
    if state.config.news_feed_urls.is_empty() {
        return Ok(());
    }
    let task = IngestNews {
        requested_at: Some(state.started_at),
    };
    enqueue_tasks(&mut *state.pool.acquire().await?, &[task]).await
}

#[derive(Default, Serialize, Deserialize)]
pub struct IngestNews {
    /// A feed fetched after this time is skipped, so instances that start together fetch it once.
    requested_at: Option<DateTime<Utc>>,
}

impl TaskHandler for IngestNews {
    const IDENTIFIER: &'static str = "ingest_news";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let now = state.clock.now();
        let requested_at = self.requested_at.unwrap_or(now);
        let feed_urls = &state.config.news_feed_urls;

        let client = fetch::create_http_client()?;
        try_join_all(
            feed_urls
                .iter()
                .map(|feed_url| attempt_feed(state, &client, feed_url, requested_at)),
        )
        .await?;

        let configured_urls: Vec<&str> = feed_urls.iter().map(Url::as_str).collect();
        queries::delete_stale_rows(
            &mut *state.pool.acquire().await?,
            &configured_urls,
            now - UNSEEN_ITEM_TTL,
        )
        .await?;
        anyhow::Ok(())
    }
}

/// A failing feed is logged and recorded, and does not affect the others.
async fn attempt_feed(
    state: &AppState,
    client: &Client,
    feed_url: &Url,
    requested_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let claim = queries::claim_feed(
        &mut *state.pool.acquire().await?,
        feed_url.as_str(),
        requested_at,
        state.clock.now(),
    )
    .await?;
    let Some(validators) = claim else {
        return Ok(());
    };
    let result = ingest_feed(state, client, feed_url, validators).await;
    if let Err(error) = &result {
        tracing::warn!(host = feed_url.host_str(), "news feed failed: {error:#}");
    }
    queries::record_attempt_result(
        &mut *state.pool.acquire().await?,
        feed_url.as_str(),
        result.is_err(),
    )
    .await
}

async fn ingest_feed(
    state: &AppState,
    client: &Client,
    feed_url: &Url,
    validators: CacheValidators,
) -> Result<()> {
    let response = fetch::fetch_feed(client, feed_url, validators).await?;
    let now = state.clock.now();
    let Some(response) = response else {
        return Ok(queries::mark_items_seen(
            &mut *state.pool.acquire().await?,
            feed_url.as_str(),
            now,
        )
        .await?);
    };

    let permit = state.file_pool.acquire().await;
    let items = permit
        .run(move || parse_feed(&response.body, &response.url, now))
        .await??;
    let item_ids: Vec<_> = items.iter().map(|item| item.id).collect();

    let mut connection = state.pool.acquire().await?;
    queries::upsert_items(&mut connection, &items, now).await?;
    Ok(queries::record_full_response(
        &mut connection,
        feed_url.as_str(),
        &response.validators,
        &item_ids,
    )
    .await?)
}
