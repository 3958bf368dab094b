use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::http::{ApiError, ApiResult};

/// Serialises the transactions that change how two members are related, in either direction, so
/// that crossed requests see each other and nothing commits beside a block.
pub async fn lock_member_pair(
    connection: &mut PgConnection,
    first_id: Uuid,
    second_id: Uuid,
) -> sqlx::Result<()> {
    let pair_key = format!("{}{}", first_id.min(second_id), first_id.max(second_id));
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        pair_key
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns 404 unless `viewer_id` may see the profile of `member_id`.
pub async fn require_visible_member(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    member_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT user_id FROM list_visible_profiles($1) WHERE user_id = $2",
        viewer_id,
        member_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("profile"))?;
    Ok(())
}

/// Returns false if the follow already exists.
pub async fn insert_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO member_follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        follower_id,
        followee_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_follow(
    connection: &mut PgConnection,
    follower_id: Uuid,
    followee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM member_follows WHERE follower_id = $1 AND followee_id = $2",
        follower_id,
        followee_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
