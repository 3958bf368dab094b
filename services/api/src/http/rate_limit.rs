use std::{fmt::Display, num::NonZeroU32};

use chrono::{DateTime, TimeDelta, Utc};
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{ApiError, ApiResult};

/// A per-minute limit for each member, counted in this instance's memory.
pub struct MemberRateLimiter {
    limiter: DefaultKeyedRateLimiter<Uuid>,
    message: String,
}

impl MemberRateLimiter {
    /// `action_name` is the user's plural word for what is counted.
    pub fn per_minute(max_count: u32, action_name: &str) -> Self {
        let quota =
            Quota::per_minute(NonZeroU32::new(max_count).expect("max_count must be positive"));
        Self {
            limiter: RateLimiter::keyed(quota),
            message: format!(
                "You have reached the limit of {max_count} {action_name} a minute. Try again in a moment."
            ),
        }
    }

    pub fn consume(&self, user_id: Uuid) -> ApiResult<()> {
        self.limiter.check_key(&user_id).map_err(|denial| {
            ApiError::rate_limited(
                &self.message,
                denial.wait_time_from(self.limiter.clock().now()),
            )
        })
    }
}

/// A fixed-window limit counted in PostgreSQL, and so shared by all instances.
pub struct StoredRateLimit {
    pub name: &'static str,
    pub max_amount: i64,
    pub window: TimeDelta,
    /// Tells the user which limit was reached.
    pub message: &'static str,
}

impl StoredRateLimit {
    /// Adds `amount` to the counter of `subject`, or returns 429 if that would exceed the limit.
    pub async fn consume(
        &self,
        connection: &mut PgConnection,
        subject: impl Display,
        amount: i64,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let key_hash = self.hash_key(subject);
        let result = sqlx::query!(
            "INSERT INTO rate_limit_counters AS counter (key_hash, used_amount, window_ends_at)
             VALUES ($1, $2, $3)
             ON CONFLICT (key_hash) DO UPDATE SET
                 used_amount = $2 + CASE WHEN counter.window_ends_at > $4 THEN counter.used_amount ELSE 0 END,
                 window_ends_at = CASE WHEN counter.window_ends_at > $4 THEN counter.window_ends_at ELSE $3 END
             WHERE counter.window_ends_at <= $4 OR counter.used_amount + $2 <= $5",
            key_hash,
            amount,
            now + self.window,
            now,
            self.max_amount,
        )
        .execute(&mut *connection)
        .await?;
        if result.rows_affected() == 1 {
            return Ok(());
        }

        let window_ends_at = sqlx::query_scalar!(
            "SELECT window_ends_at FROM rate_limit_counters WHERE key_hash = $1",
            key_hash
        )
        .fetch_optional(connection)
        .await?
        .unwrap_or(now);
        let retry_after = (window_ends_at - now).to_std().unwrap_or_default();
        Err(ApiError::rate_limited(self.message, retry_after).with_retry_at(window_ends_at))
    }

    /// Reverses one `consume` of amount 1, for a limit that counts only failures.
    pub async fn refund(
        &self,
        connection: &mut PgConnection,
        subject: impl Display,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limit_counters SET used_amount = used_amount - 1
             WHERE key_hash = $1 AND used_amount > 0",
            self.hash_key(subject),
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    fn hash_key(&self, subject: impl Display) -> Vec<u8> {
        Sha256::digest(format!("{}:{subject}", self.name)).to_vec()
    }
}

pub async fn delete_expired_rate_limits(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limit_counters WHERE window_ends_at <= $1",
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
