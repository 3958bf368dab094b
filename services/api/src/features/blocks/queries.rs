use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::Block;
use crate::http::TimeCursor;

pub async fn insert_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        blocker_id,
        blocked_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        blocker_id,
        blocked_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_blocks(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Block>> {
    // A null viewer has no blocks, so only hidden and suspended profiles are left out.
    sqlx::query_as!(
        Block,
        r#"SELECT summarize_member(profile) AS "member!: _", blocks.created_at
           FROM blocks JOIN list_visible_profiles(NULL) AS profile ON user_id = blocked_id
           WHERE blocker_id = $1 AND (blocks.created_at, blocked_id) < ($2, $3)
           ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT $4"#,
        blocker_id,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}
