use actix_multipart::Multipart;
use actix_web::{HttpResponse, post, web};
use chrono::TimeDelta;
use object_store::ObjectStoreExt;
use uuid::Uuid;

use super::{
    cleanup_queries, images, pdf, queries, saved_cv_queries,
    tasks::UNUSED_UPLOAD_TTL,
    types::{FileVariant, MediaPurpose, NewUpload, Upload},
    upload_form::{UploadForm, read_upload_form},
};
use crate::{
    http::{ApiError, ApiResult, AuthenticatedUser, IdempotencyKey, StoredRateLimit},
    state::AppState,
};

const MAX_SAVED_CV_COUNT: i64 = 10;

const UPLOAD_BYTES_PER_MEMBER: StoredRateLimit = StoredRateLimit {
    name: "upload_bytes_per_member",
    max_amount: 200 * 1024 * 1024,
    window: TimeDelta::days(1),
    message: "You have reached the limit of 200 MB of uploads a day. Try again tomorrow.",
};

/// Stores an image or a PDF. The type is detected from the bytes. A CV joins the saved CVs.
#[utoipa::path(
    params(IdempotencyKey),
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 201, body = Upload))
)]
#[post("/media")]
pub async fn upload_media(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    idempotency_key: IdempotencyKey,
    multipart: Multipart,
) -> ApiResult<HttpResponse> {
    let UploadForm { file, purpose } = read_upload_form(multipart).await?;
    {
        let mut connection = state.pool.acquire().await?;
        if let Some(upload) =
            queries::find_upload_by_key(&mut connection, user.id, idempotency_key.value).await?
        {
            return Ok(HttpResponse::Created().json(upload));
        }
        UPLOAD_BYTES_PER_MEMBER
            .consume(
                &mut connection,
                user.id,
                file.content.len() as i64,
                state.clock.now(),
            )
            .await?;
    }

    let process_file = move || match purpose {
        MediaPurpose::Cv => pdf::validate_pdf(file.content),
        _ => images::process_image(&file.content, purpose),
    };
    let upload = NewUpload {
        id: Uuid::new_v4(),
        owner_id: user.id,
        idempotency_key: idempotency_key.value,
        purpose,
        file_name: file.name,
        file: state.file_pool.acquire().await.run(process_file).await??,
    };
    write_files(&state, &upload).await?;
    Ok(HttpResponse::Created().json(record_upload(&state, &upload).await?))
}

/// The files count as orphaned until `record_upload` commits, so a crash leaves nothing behind.
async fn write_files(state: &AppState, upload: &NewUpload) -> ApiResult<()> {
    let delete_after = state.clock.now() + UNUSED_UPLOAD_TTL;
    cleanup_queries::insert_orphaned_file(
        &mut *state.pool.acquire().await?,
        upload.id,
        delete_after,
    )
    .await?;

    let path = FileVariant::Full.build_store_path(upload.id);
    state
        .media_store
        .put(&path, upload.file.content.clone().into())
        .await?;
    if let Some(image) = &upload.file.image {
        let path = FileVariant::Thumbnail.build_store_path(upload.id);
        state
            .media_store
            .put(&path, image.thumbnail.clone().into())
            .await?;
    }
    Ok(())
}

async fn record_upload(state: &AppState, upload: &NewUpload) -> ApiResult<Upload> {
    let mut transaction = state.pool.begin().await?;
    let Some(record) = queries::insert_upload(&mut transaction, upload, state.clock.now()).await?
    else {
        // A concurrent request with the same idempotency key committed first.
        let record =
            queries::find_upload_by_key(&mut transaction, upload.owner_id, upload.idempotency_key)
                .await?;
        return record.ok_or_else(|| ApiError::not_found("file"));
    };
    if upload.purpose == MediaPurpose::Cv
        && saved_cv_queries::save_cv(&mut transaction, upload).await? > MAX_SAVED_CV_COUNT
    {
        let message =
            format!("You can keep {MAX_SAVED_CV_COUNT} CVs. Remove one before you add another.");
        return Err(ApiError::invalid_field("file", message));
    }
    cleanup_queries::delete_orphaned_file(&mut transaction, upload.id).await?;
    transaction.commit().await?;
    Ok(record)
}
