use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

pub async fn insert_access_token(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO access_tokens (id, user_id, last_used_at) VALUES ($1, $2, $3) RETURNING id",
        Uuid::new_v4(),
        user_id,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_access_token(
    connection: &mut PgConnection,
    access_token_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM access_tokens WHERE id = $1", access_token_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn delete_user_access_tokens(
    connection: &mut PgConnection,
    user_id: Uuid,
    retained_token_id: Option<Uuid>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM access_tokens WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id",
        user_id,
        retained_token_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_idle_access_tokens(
    connection: &mut PgConnection,
    last_used_before: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM access_tokens WHERE last_used_at < $1",
        last_used_before
    )
    .execute(connection)
    .await?;
    Ok(())
}
