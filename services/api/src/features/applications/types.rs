use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::{
    domain::{CalendarDate, CountryCode, MediaUrl, MemberSummary},
    features::{
        certifications::Certification,
        companies::CompanySummary,
        jobs::{ApplicationStatus, CertificationMatch, JobSummary},
    },
};

// The fields are decoded by position from the SQL type `application_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "application_view")]
pub struct Application {
    pub id: Uuid,
    pub job_id: Uuid,
    pub job: JobSummary,
    pub company: CompanySummary,
    /// True if a moderator has hidden the job or its company.
    pub job_hidden: bool,
    pub user_id: Uuid,
    pub applicant: MemberSummary,
    /// False once the application is withdrawn, and while the company is hidden. Its admins then
    /// get no CV, cover note, contact details or certificates.
    pub shared: bool,
    #[schema(required)]
    pub cv_url: Option<MediaUrl>,
    #[schema(required)]
    pub cv_file_name: Option<String>,
    pub cover_note: String,
    pub status: ApplicationStatus,
    /// Oldest first, from the submission.
    pub history: Vec<ApplicationStatusChange>,
    #[schema(required)]
    pub withdrawn_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "application_status_change")]
pub struct ApplicationStatusChange {
    pub status: ApplicationStatus,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ApplicationDetail {
    #[serde(flatten)]
    pub application: Application,
    /// Null for the applicant.
    #[schema(required)]
    pub review: Option<ApplicationReview>,
}

/// What an admin of the company sees beside the application.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationReview {
    /// Whether the plan allows status changes and notes.
    pub is_premium: bool,
    /// Oldest first. Empty on the free plan.
    pub notes: Vec<ApplicationNote>,
    /// Null unless the application is `shared`.
    #[schema(required)]
    pub details: Option<ApplicantDetails>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicantDetails {
    pub email: String,
    #[schema(required)]
    pub phone: Option<String>,
    pub can_message: bool,
    #[schema(required)]
    pub city: Option<String>,
    pub country: CountryCode,
    #[schema(required)]
    pub available_from: Option<CalendarDate>,
    pub certification_match: CertificationMatch,
    /// Includes medical and private certifications.
    pub certifications: Vec<Certification>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationNote {
    pub id: Uuid,
    /// Null if the author has deleted their account.
    #[schema(required)]
    pub author: Option<MemberSummary>,
    pub text: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateApplicationRequest {
    pub cv_url: MediaUrl,
    #[serde(default)]
    #[validate(length(max = 2000))]
    #[schema(max_length = 2000)]
    pub cover_note: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct UpdateApplicationRequest {
    pub status: ApplicationStatus,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateApplicationsRequest {
    #[validate(length(min = 1, max = 20_000))]
    #[schema(min_items = 1, max_items = 20000)]
    pub application_ids: Vec<Uuid>,
    pub status: ApplicationStatus,
}

#[derive(Serialize, ToSchema)]
pub struct ApplicationCount {
    pub count: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ApplicationNoteContent {
    #[validate(length(min = 1, max = 2000))]
    #[schema(min_length = 1, max_length = 2000)]
    pub text: String,
}
