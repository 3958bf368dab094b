use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::Suspension;
use crate::http::TimeCursor;

pub async fn list_suspensions(
    connection: &mut PgConnection,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Suspension>> {
    sqlx::query_as!(
        Suspension,
        r#"SELECT user_id, summarize_member(profiles) AS "member!: _", reason, created_at
           FROM suspensions JOIN profiles USING (user_id)
           WHERE (created_at, user_id) < ($1, $2) ORDER BY created_at DESC, user_id DESC LIMIT $3"#,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Returns false if the member is already suspended.
pub async fn insert_suspension(
    connection: &mut PgConnection,
    user_id: Uuid,
    reason: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO suspensions (user_id, reason, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        user_id,
        reason,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false if the member is not suspended.
pub async fn delete_suspension(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!("DELETE FROM suspensions WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(result.rows_affected() == 1)
}
