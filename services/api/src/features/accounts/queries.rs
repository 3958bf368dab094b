use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

pub async fn export_activity(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Value> {
    sqlx::query_file_scalar!("src/features/accounts/export_activity.sql", user_id)
        .fetch_one(connection)
        .await
}

/// Waits for the member's writes in progress, and blocks new ones until the transaction ends.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR UPDATE", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Foreign keys delete or anonymise the member's records, and triggers correct the counters.
pub async fn delete_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
