use actix_web::web::Bytes;
use chrono::{DateTime, Utc};
use object_store::path::Path;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::MediaUrl;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_purpose", rename_all = "snake_case")]
pub enum MediaPurpose {
    PostImage,
    Avatar,
    CompanyImage,
    ChatImage,
    Cv,
}

impl MediaPurpose {
    /// Whether the upload can be downloaded without an access token.
    pub fn is_public(self) -> bool {
        matches!(self, Self::Avatar | Self::CompanyImage)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Upload {
    pub id: Uuid,
    pub url: MediaUrl,
    pub file_name: String,
    pub byte_size: i32,
    #[schema(required)]
    pub width: Option<i32>,
    #[schema(required)]
    pub height: Option<i32>,
    #[schema(required)]
    pub blurhash: Option<String>,
    pub created_at: DateTime<Utc>,
}

/// A validated file in the form in which it is stored.
pub struct ProcessedFile {
    pub content: Bytes,
    pub content_type: &'static str,
    pub image: Option<ImageDetails>,
}

pub struct ImageDetails {
    pub width: i32,
    pub height: i32,
    pub blurhash: String,
    pub thumbnail: Bytes,
}

pub struct NewUpload {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub idempotency_key: Option<Uuid>,
    pub purpose: MediaPurpose,
    pub file_name: String,
    pub file: ProcessedFile,
}

#[derive(Clone, Copy, PartialEq)]
pub enum FileVariant {
    Full,
    Thumbnail,
}

impl FileVariant {
    pub fn build_store_path(self, media_id: Uuid) -> Path {
        match self {
            Self::Full => Path::from(format!("files/{media_id}")),
            Self::Thumbnail => Path::from(format!("thumbnails/{media_id}")),
        }
    }
}
