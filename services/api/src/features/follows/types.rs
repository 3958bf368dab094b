use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::MediaUrl;

#[derive(Serialize, ToSchema)]
pub struct FollowState {
    pub following: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FollowedCompany {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub logo_url: Option<MediaUrl>,
    pub verified: bool,
    pub following: bool,
    pub followed_at: DateTime<Utc>,
}
