use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::MediaUrl;

/// A company as shown beside its jobs and in lists.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "company_summary")]
pub struct CompanySummary {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub logo_url: Option<MediaUrl>,
    pub verified: bool,
}
