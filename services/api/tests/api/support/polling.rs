use std::time::{Duration, Instant};

use sqlx::AssertSqlSafe;

use super::TestApp;

const POLL_INTERVAL: Duration = Duration::from_millis(20);
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// Polls `condition`, and panics if it is still false after `WAIT_TIMEOUT`.
pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "condition was still false after {WAIT_TIMEOUT:?}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Waits until `query` returns a row.
pub async fn wait_for_row(app: &TestApp, query: &str) {
    wait_until(async || {
        let row = sqlx::query(AssertSqlSafe(query))
            .fetch_optional(&app.state.pool)
            .await;
        row.unwrap().is_some()
    })
    .await;
}

/// Waits until a query on the database of `app` is waiting for a lock.
pub async fn wait_for_blocked_query(app: &TestApp) {
    let query = "SELECT FROM pg_stat_activity
                 WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_for_row(app, query).await;
}
