use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{NewUpload, Upload};

/// Adds the upload to its owner's saved CVs, in place of any with the same content, and returns
/// the resulting count.
pub async fn save_cv(connection: &mut PgConnection, upload: &NewUpload) -> sqlx::Result<i64> {
    // The lock keeps concurrent uploads from each counting without the other.
    sqlx::query!(
        "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE",
        upload.owner_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE media SET is_saved_cv = (id = $2)
         WHERE owner_id = $1 AND content_hash = (SELECT content_hash FROM media WHERE id = $2)",
        upload.owner_id,
        upload.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM media WHERE owner_id = $1 AND is_saved_cv"#,
        upload.owner_id
    )
    .fetch_one(connection)
    .await
}

pub async fn list_saved_cvs(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Upload>> {
    sqlx::query_as!(
        Upload,
        r#"SELECT id, id AS "url: _", file_name, byte_size, width, height, blurhash, created_at
           FROM media WHERE owner_id = $1 AND is_saved_cv ORDER BY created_at DESC"#,
        owner_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn unsave_cv(
    connection: &mut PgConnection,
    owner_id: Uuid,
    media_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE media SET is_saved_cv = false WHERE owner_id = $1 AND id = $2 AND purpose = 'cv'",
        owner_id,
        media_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
