use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::{
    match_types::CertificationMatch,
    terms::{ExperienceLevel, JobPay, JobRotation, JobStatus, JobType, WorkSite},
};
use crate::{
    domain::{CalendarDate, Category, CountryCode},
    features::companies::CompanySummary,
};

// The fields are decoded by position from the SQL type `job_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_view")]
pub struct Job {
    pub id: Uuid,
    pub company_id: Uuid,
    pub company: CompanySummary,
    pub title: String,
    pub category: Category,
    pub country: CountryCode,
    pub remote: bool,
    #[serde(rename = "type")]
    pub job_type: JobType,
    pub description: String,
    /// `closed` once `closingDate` has passed.
    pub status: JobStatus,
    #[schema(required)]
    pub work_site: Option<WorkSite>,
    #[schema(required)]
    pub location: Option<String>,
    #[schema(required)]
    pub rotation: Option<JobRotation>,
    #[schema(required)]
    pub pay: Option<JobPay>,
    #[schema(required)]
    pub start_date: Option<CalendarDate>,
    #[schema(required)]
    pub closing_date: Option<CalendarDate>,
    #[schema(required)]
    pub experience_level: Option<ExperienceLevel>,
    pub visa_sponsorship: bool,
    pub certification_match: CertificationMatch,
    /// Null unless the job is open and sponsored now.
    #[schema(required)]
    pub sponsored_until: Option<DateTime<Utc>>,
    pub saved: bool,
    #[schema(required)]
    pub application: Option<OwnJobApplication>,
    /// Null unless the caller is an admin of the company.
    #[schema(required)]
    pub management: Option<JobManagement>,
    /// Whether a moderator has hidden the job or its company.
    pub hidden: bool,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub published_at: Option<DateTime<Utc>>,
}

/// The caller's application to a job.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "own_job_application")]
pub struct OwnJobApplication {
    pub id: Uuid,
    pub status: ApplicationStatus,
    #[schema(required)]
    pub withdrawn_at: Option<DateTime<Utc>>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "application_status", rename_all = "snake_case")]
pub enum ApplicationStatus {
    Submitted,
    Reviewed,
    Shortlisted,
    Rejected,
    Hired,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_management")]
pub struct JobManagement {
    pub applicant_count: i32,
    /// The applicants whose status is `submitted`.
    pub new_applicant_count: i32,
    pub undecided_applicant_count: i32,
    /// The latest possible `sponsoredUntil`. Null on the free plan.
    #[schema(required)]
    pub plan_expires_at: Option<DateTime<Utc>>,
}

/// A job as shown beside an application.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_summary")]
pub struct JobSummary {
    pub id: Uuid,
    pub company_id: Uuid,
    pub title: String,
    pub country: CountryCode,
    #[schema(required)]
    pub location: Option<String>,
    pub status: JobStatus,
    #[schema(required)]
    pub start_date: Option<CalendarDate>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ManagedJobFilter {
    pub status: JobStatus,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagedJobPage {
    pub items: Vec<Job>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    pub counts: JobCounts,
}

/// How many jobs a company has in each status.
#[derive(Serialize, ToSchema)]
pub struct JobCounts {
    pub draft: i32,
    pub open: i32,
    pub closed: i32,
}
