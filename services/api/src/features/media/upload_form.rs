use actix_multipart::{Field, Multipart, MultipartError};
use actix_web::web::{Bytes, BytesMut};
use futures_util::TryStreamExt;
use percent_encoding::percent_decode_str;
use serde_json::Value;
use utoipa::ToSchema;

use super::{pdf, types::MediaPurpose};
use crate::http::{ApiError, ApiResult, ErrorCode};

const MAX_CV_BYTES: usize = 5 * 1024 * 1024;
const MAX_IMAGE_BYTES: usize = 10 * 1024 * 1024;
const MAX_PURPOSE_BYTES: usize = 32;
const MAX_FILE_NAME_LENGTH: usize = 150;

#[derive(ToSchema)]
pub struct UploadForm {
    #[schema(value_type = String, format = Binary)]
    pub file: UploadedFile,
    /// Defaults to `cv` for a PDF, and otherwise to `post_image`.
    #[schema(required = false)]
    pub purpose: MediaPurpose,
}

pub struct UploadedFile {
    pub name: String,
    pub content: Bytes,
}

/// Reads the form, and stops reading as soon as the file passes the largest limit.
pub async fn read_upload_form(mut multipart: Multipart) -> ApiResult<UploadForm> {
    let mut file = None;
    let mut purpose = None;
    while let Some(mut field) = multipart
        .try_next()
        .await
        .map_err(convert_multipart_error)?
    {
        match field.name().unwrap_or_default() {
            "file" if file.is_none() => {
                let name = get_file_name(&field);
                let content = read_until_limit(&mut field, MAX_IMAGE_BYTES).await?;
                let is_truncated = content.len() > MAX_IMAGE_BYTES;
                file = Some(UploadedFile { name, content });
                if is_truncated {
                    break;
                }
            }
            "purpose" if purpose.is_none() => purpose = Some(read_purpose(&mut field).await?),
            name => {
                return Err(ApiError::bad_request(format!(
                    "Multipart field {name:?} is unknown or repeated"
                )));
            }
        }
    }

    let file = file.ok_or_else(|| ApiError::bad_request("Multipart field \"file\" is missing"))?;
    let purpose = purpose.unwrap_or_else(|| infer_purpose(&file));
    check_file_size(&file, purpose)?;
    Ok(UploadForm { file, purpose })
}

/// Returns more than `max_bytes` bytes if, and only if, the field is longer than that.
async fn read_until_limit(field: &mut Field, max_bytes: usize) -> ApiResult<Bytes> {
    let mut content = BytesMut::new();
    while content.len() <= max_bytes
        && let Some(chunk) = field.try_next().await.map_err(convert_multipart_error)?
    {
        content.extend_from_slice(&chunk);
    }
    Ok(content.freeze())
}

async fn read_purpose(field: &mut Field) -> ApiResult<MediaPurpose> {
    let content = read_until_limit(field, MAX_PURPOSE_BYTES).await?;
    serde_json::from_value(Value::from(String::from_utf8_lossy(&content))).map_err(|error| {
        ApiError::bad_request(format!("Multipart field \"purpose\" is invalid: {error}"))
    })
}

fn get_file_name(field: &Field) -> String {
    let name = field
        .content_disposition()
        .and_then(|header| header.get_filename())
        .unwrap_or_default();
    // React Native percent-encodes the name.
    percent_decode_str(name)
        .decode_utf8()
        .unwrap_or(name.into())
        .chars()
        .filter(|character| !character.is_control())
        .take(MAX_FILE_NAME_LENGTH)
        .collect()
}

fn infer_purpose(file: &UploadedFile) -> MediaPurpose {
    // The name only selects the error message for a file that is neither a PDF nor an image.
    let is_image = image::guess_format(&file.content).is_ok();
    if !is_image
        && (pdf::has_signature(&file.content) || file.name.to_lowercase().ends_with(".pdf"))
    {
        MediaPurpose::Cv
    } else {
        MediaPurpose::PostImage
    }
}

fn check_file_size(file: &UploadedFile, purpose: MediaPurpose) -> ApiResult<()> {
    let (max_bytes, message) = match purpose {
        MediaPurpose::Cv => (MAX_CV_BYTES, "This PDF is larger than the limit of 5 MB."),
        _ => (
            MAX_IMAGE_BYTES,
            "This image is larger than the limit of 10 MB.",
        ),
    };
    if file.content.len() > max_bytes {
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message).with_field("file"));
    }
    if file.content.is_empty() {
        return Err(ApiError::invalid_field("file", "This file is empty."));
    }
    Ok(())
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    ApiError::bad_request(format!("The multipart body is invalid: {error}"))
}
