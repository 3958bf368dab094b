use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{types::CompanySummary, website_url::WebsiteUrl};
use crate::domain::MemberSummary;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "verification_status", rename_all = "snake_case")]
pub enum VerificationStatus {
    Pending,
    Approved,
    Rejected,
}

// The fields are decoded by position from the SQL type `verification_request_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "verification_request_view")]
pub struct VerificationRequest {
    pub id: Uuid,
    pub company: CompanySummary,
    /// Null if the admin who made the request has deleted their account.
    #[schema(required)]
    pub requester: Option<MemberSummary>,
    pub website: WebsiteUrl,
    pub registration_number: String,
    pub status: VerificationStatus,
    #[schema(required)]
    pub rejection_reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerificationEvidence {
    pub website: WebsiteUrl,
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub registration_number: String,
}
