use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{CalendarDate, CountryCode};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "job_status", rename_all = "snake_case")]
pub enum JobStatus {
    Draft,
    Open,
    Closed,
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
