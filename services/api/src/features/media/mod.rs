//! Uploaded images and CVs. The `media_access` migration lists the records that refer to an
//! upload and who may download it.

mod cleanup_queries;
mod download_routes;
mod images;
mod pdf;
mod queries;
mod saved_cv_queries;
mod saved_cv_routes;
mod tasks;
mod types;
mod upload_form;
mod upload_routes;

use sqlx::PgConnection;
pub use tasks::{DeleteUnusedMedia, register_tasks};
pub use types::{FileVariant, MediaPurpose};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::{
    domain::MediaUrl,
    http::{ApiError, ApiResult},
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(upload_routes::upload_media)
        .service(download_routes::download_media)
        .service(download_routes::download_thumbnail)
        .service(saved_cv_routes::list_saved_cvs)
        .service(saved_cv_routes::delete_saved_cv);
}

/// Returns 422 on `field_name` unless `owner_id` uploaded each of `urls` for `purpose`.
pub async fn require_own_uploads(
    connection: &mut PgConnection,
    owner_id: Uuid,
    urls: &[MediaUrl],
    purpose: MediaPurpose,
    field_name: &str,
) -> ApiResult<()> {
    if urls.is_empty() || queries::owns_uploads(connection, owner_id, urls, purpose).await? {
        return Ok(());
    }
    let message = match purpose {
        MediaPurpose::Cv => {
            "Attach your CV again, as a PDF. This file is not available to you as a CV."
        }
        _ => "Add this image again. It has expired, or you did not upload it for this use.",
    };
    Err(ApiError::invalid_field(field_name, message))
}
