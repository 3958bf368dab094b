use actix_web::{
    HttpResponse, get,
    http::header::{
        self, Charset, ContentDisposition, ContentEncoding, DispositionParam, DispositionType,
        ExtendedValue,
    },
    web,
};
use object_store::ObjectStoreExt;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    queries::{self, Download},
    types::{FileVariant, MediaPurpose},
};
use crate::{
    http::{ApiError, ApiResult, AuthenticatedUser},
    state::AppState,
};

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct FileContent(());

/// Avatars and company images are public. Other files need the access token, and follow the
/// visibility of the record that refers to them.
#[utoipa::path(
    security((), ("accessToken" = [])),
    responses((status = 200, body = inline(FileContent), content_type = "application/octet-stream"))
)]
#[get("/media/{id}")]
pub async fn download_media(
    user: Option<AuthenticatedUser>,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    serve_file(&state, user, *id, FileVariant::Full).await
}

/// Returns a small version of an image, under the same access rules.
#[utoipa::path(
    security((), ("accessToken" = [])),
    responses((status = 200, body = inline(FileContent), content_type = "application/octet-stream"))
)]
#[get("/media/{id}/thumbnail")]
pub async fn download_thumbnail(
    user: Option<AuthenticatedUser>,
    state: web::Data<AppState>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    serve_file(&state, user, *id, FileVariant::Thumbnail).await
}

async fn serve_file(
    state: &AppState,
    user: Option<AuthenticatedUser>,
    media_id: Uuid,
    variant: FileVariant,
) -> ApiResult<HttpResponse> {
    let download = authorize_download(state, user, media_id).await?;
    if download.purpose == MediaPurpose::Cv && variant == FileVariant::Thumbnail {
        return Err(ApiError::not_found("file"));
    }
    let object = state
        .media_store
        .get(&variant.build_store_path(media_id))
        .await?;

    let mut response = HttpResponse::Ok();
    if download.purpose.is_public() {
        response.insert_header((header::CACHE_CONTROL, "public, max-age=604800, immutable"));
    } else if download.purpose == MediaPurpose::Cv {
        response.insert_header((header::CACHE_CONTROL, "private, no-store"));
        response.insert_header(create_attachment_header(download.file_name));
    } else {
        response.insert_header((header::CACHE_CONTROL, "private, max-age=604800, immutable"));
        response.insert_header((header::VARY, "Authorization"));
    }
    Ok(response
        .content_type(download.content_type)
        // The formats are compressed already, and a known length lets the app show progress.
        .insert_header(ContentEncoding::Identity)
        .no_chunking(object.meta.size)
        .streaming(object.into_stream()))
}

async fn authorize_download(
    state: &AppState,
    user: Option<AuthenticatedUser>,
    media_id: Uuid,
) -> ApiResult<Download> {
    let mut connection = state.pool.acquire().await?;
    match (
        queries::find_download(&mut connection, media_id).await?,
        user,
    ) {
        (Some(download), _) if download.purpose.is_public() => Ok(download),
        (_, None) => Err(ApiError::unauthorized()),
        (Some(download), Some(user))
            if queries::can_download(&mut connection, user.id, media_id).await? =>
        {
            Ok(download)
        }
        _ => Err(ApiError::not_found("file")),
    }
}

fn create_attachment_header(file_name: String) -> ContentDisposition {
    let encoded_name = ExtendedValue {
        charset: Charset::Ext("UTF-8".to_owned()),
        language_tag: None,
        value: file_name.into_bytes(),
    };
    ContentDisposition {
        disposition: DispositionType::Attachment,
        parameters: vec![DispositionParam::FilenameExt(encoded_name)],
    }
}
