use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{MediaPurpose, NewUpload, Upload};
use crate::domain::MediaUrl;

pub struct Download {
    pub purpose: MediaPurpose,
    pub content_type: String,
    pub file_name: String,
}

pub async fn find_upload_by_key(
    connection: &mut PgConnection,
    owner_id: Uuid,
    idempotency_key: Option<Uuid>,
) -> sqlx::Result<Option<Upload>> {
    sqlx::query_as!(
        Upload,
        r#"SELECT id, id AS "url: _", file_name, byte_size, width, height, blurhash, created_at
           FROM media WHERE owner_id = $1 AND idempotency_key = $2"#,
        owner_id,
        idempotency_key,
    )
    .fetch_optional(connection)
    .await
}

/// Returns `None` if an upload with the same idempotency key exists.
pub async fn insert_upload(
    connection: &mut PgConnection,
    upload: &NewUpload,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Upload>> {
    let image = upload.file.image.as_ref();
    let content_hash = Sha256::digest(&upload.file.content).to_vec();
    sqlx::query_as!(
        Upload,
        r#"INSERT INTO media (id, owner_id, idempotency_key, purpose, content_type, file_name,
                              byte_size, content_hash, width, height, blurhash, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
           ON CONFLICT (owner_id, idempotency_key) DO NOTHING
           RETURNING id, id AS "url: _", file_name, byte_size, width, height, blurhash, created_at"#,
        upload.id,
        upload.owner_id,
        upload.idempotency_key,
        upload.purpose as MediaPurpose,
        upload.file.content_type,
        upload.file_name,
        upload.file.content.len() as i32,
        content_hash,
        image.map(|image| image.width),
        image.map(|image| image.height),
        image.map(|image| image.blurhash.as_str()),
        now,
    )
    .fetch_optional(connection)
    .await
}

/// The lock keeps clean-up from deleting an upload before the caller's reference to it commits.
pub async fn owns_uploads(
    connection: &mut PgConnection,
    owner_id: Uuid,
    urls: &[MediaUrl],
    purpose: MediaPurpose,
) -> sqlx::Result<bool> {
    let owned_ids = sqlx::query_scalar!(
        "SELECT id FROM media WHERE id = ANY($1) AND owner_id = $2 AND purpose = $3 FOR KEY SHARE",
        urls as &[MediaUrl],
        owner_id,
        purpose as MediaPurpose,
    )
    .fetch_all(connection)
    .await?;
    Ok(urls.iter().all(|url| owned_ids.contains(&url.0)))
}

pub async fn find_download(
    connection: &mut PgConnection,
    media_id: Uuid,
) -> sqlx::Result<Option<Download>> {
    sqlx::query_as!(
        Download,
        r#"SELECT purpose AS "purpose: _", content_type, file_name FROM media WHERE id = $1"#,
        media_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn can_download(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    media_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM media WHERE id = $2 AND owner_id = $1)
               OR EXISTS (SELECT FROM list_shared_media_ids($1) WHERE media_id = $2) AS "allowed!""#,
        viewer_id,
        media_id,
    )
    .fetch_one(connection)
    .await
}
