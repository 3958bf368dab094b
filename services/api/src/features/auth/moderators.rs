use anyhow::ensure;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::rules;

pub async fn grant_moderator(pool: &PgPool, email: &str) -> anyhow::Result<()> {
    let is_granted =
        set_moderator_role(&mut *pool.acquire().await?, &rules::normalize_email(email)).await?;
    ensure!(
        is_granted,
        "no account has the confirmed email address {email}"
    );
    Ok(())
}

async fn set_moderator_role(connection: &mut PgConnection, email: &str) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE users SET role = 'moderator' WHERE email = $1 AND email_confirmed",
        email
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn list_moderator_ids(connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM users WHERE role = 'moderator'")
        .fetch_all(connection)
        .await
}
