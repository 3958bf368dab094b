use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::InvalidValue;

const PATH_PREFIX: &str = "/media/";

/// The path of an upload, `/media/{id}`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String)]
#[sqlx(transparent)]
pub struct MediaUrl(pub Uuid);

impl fmt::Display for MediaUrl {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{PATH_PREFIX}{}", self.0)
    }
}

impl From<MediaUrl> for String {
    fn from(url: MediaUrl) -> Self {
        url.to_string()
    }
}

impl TryFrom<String> for MediaUrl {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        text.strip_prefix(PATH_PREFIX)
            .and_then(|id| id.parse().ok())
            .map(Self)
            .ok_or(InvalidValue(
                "Attach a file that you have uploaded to Crewgrid.",
            ))
    }
}

/// An uploaded image. Its thumbnail is at `{url}/thumbnail`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "image")]
pub struct Image {
    pub url: MediaUrl,
    pub width: i32,
    pub height: i32,
    pub blurhash: String,
}
