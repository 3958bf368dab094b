use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

/// Locks the unreferenced uploads that no transaction is about to refer to.
pub async fn lock_unused_uploads(
    connection: &mut PgConnection,
    created_before: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM media
         WHERE created_at < $1 AND NOT is_saved_cv
           AND NOT EXISTS (SELECT FROM media_references WHERE media_id = media.id)
         FOR UPDATE SKIP LOCKED",
        created_before,
    )
    .fetch_all(connection)
    .await
}

/// Checks again for references, since one may have committed just before the rows were locked.
pub async fn delete_unused_uploads(
    connection: &mut PgConnection,
    media_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM media
         WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM media_references WHERE media_id = media.id)",
        media_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_orphaned_file(
    connection: &mut PgConnection,
    media_id: Uuid,
    delete_after: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO orphaned_files (media_id, delete_after) VALUES ($1, $2)",
        media_id,
        delete_after
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_orphaned_files(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT media_id FROM orphaned_files WHERE delete_after < $1",
        now
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_orphaned_file(
    connection: &mut PgConnection,
    media_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM orphaned_files WHERE media_id = $1", media_id)
        .execute(connection)
        .await?;
    Ok(())
}
