//! Every request reads its access token from the database. Concurrent requests share one query,
//! which starts after the last of them arrived, so none of them sees a stale row.

use std::{sync::Arc, time::Duration};

use chrono::{DateTime, Utc};
use parking_lot::Mutex;
use sqlx::PgPool;
use tokio::{sync::OnceCell, time::timeout};
use uuid::Uuid;

use super::{ApiError, ApiResult};
use crate::domain::UserRole;

/// How long a batch waits for the previous batch's query, so that a stalled query delays no other.
const MAX_BATCH_DELAY: Duration = Duration::from_millis(5);

#[derive(Clone, Copy)]
pub struct TokenRecord {
    pub id: Uuid,
    pub last_used_at: DateTime<Utc>,
    pub user_id: Uuid,
    pub role: UserRole,
    pub email_confirmed: bool,
    pub has_profile: bool,
}

#[derive(Default)]
pub struct TokenLoader {
    open_batch: Mutex<Arc<Batch>>,
    query_lock: tokio::sync::Mutex<()>,
}

#[derive(Default)]
struct Batch {
    token_ids: Mutex<Vec<Uuid>>,
    result: OnceCell<Result<Vec<TokenRecord>, Arc<sqlx::Error>>>,
}

impl TokenLoader {
    /// Returns `None` if the token has been revoked or its user is suspended.
    pub async fn find_token(
        &self,
        pool: &PgPool,
        token_id: Uuid,
    ) -> ApiResult<Option<TokenRecord>> {
        let batch = self.join_open_batch(token_id);
        // One of the batch's requests runs the query. If it is cancelled, another takes over.
        let result = batch
            .result
            .get_or_init(|| self.load_batch(pool, &batch))
            .await;
        let records = result
            .as_ref()
            .map_err(|error| ApiError::unavailable(error.clone()))?;
        Ok(records.iter().find(|record| record.id == token_id).copied())
    }

    fn join_open_batch(&self, token_id: Uuid) -> Arc<Batch> {
        let open_batch = self.open_batch.lock();
        open_batch.token_ids.lock().push(token_id);
        open_batch.clone()
    }

    /// Returns the token ids of `batch`, which no further request can join.
    fn close_batch(&self, batch: &Arc<Batch>) -> Vec<Uuid> {
        let mut open_batch = self.open_batch.lock();
        if Arc::ptr_eq(&open_batch, batch) {
            *open_batch = Arc::default();
        }
        batch.token_ids.lock().clone()
    }

    async fn load_batch(
        &self,
        pool: &PgPool,
        batch: &Arc<Batch>,
    ) -> Result<Vec<TokenRecord>, Arc<sqlx::Error>> {
        let _query_guard = timeout(MAX_BATCH_DELAY, self.query_lock.lock()).await;
        let token_ids = self.close_batch(batch);
        list_tokens(pool, &token_ids).await.map_err(Arc::new)
    }
}

async fn list_tokens(pool: &PgPool, token_ids: &[Uuid]) -> sqlx::Result<Vec<TokenRecord>> {
    sqlx::query_as!(
        TokenRecord,
        r#"SELECT access_tokens.id, last_used_at, user_id, role AS "role: _", email_confirmed,
                  (SELECT true FROM profiles WHERE user_id = users.id) IS NOT NULL AS "has_profile!"
           FROM access_tokens JOIN users ON users.id = user_id
           WHERE access_tokens.id = ANY ($1)
             AND (SELECT true FROM suspensions WHERE user_id = users.id) IS NULL"#,
        token_ids,
    )
    .fetch_all(pool)
    .await
}
