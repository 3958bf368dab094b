use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::terms::{ExperienceLevel, JobType, WorkSite};
use crate::{
    domain::{Category, CountryCode},
    http::TimeCursor,
};

// The fields are encoded by position as the SQL type `job_filter`.
#[derive(Serialize, Deserialize, Validate, IntoParams, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[sqlx(type_name = "job_filter")]
pub struct JobFilter {
    /// Words of the role, company, location, description or a required certification.
    #[serde(default, deserialize_with = "deserialize_search_text")]
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    #[schema(max_length = 150)]
    pub q: Option<String>,
    pub category: Option<Category>,
    pub country: Option<CountryCode>,
    pub remote: Option<bool>,
    #[serde(rename = "type")]
    pub job_type: Option<JobType>,
    pub work_site: Option<WorkSite>,
    pub experience_level: Option<ExperienceLevel>,
    pub visa_sponsorship: Option<bool>,
    /// If true, leaves out the jobs with a requirement that the caller does not hold.
    pub holds_certifications: Option<bool>,
}

/// Blank text is no filter.
fn deserialize_search_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    Ok(Option::<String>::deserialize(deserializer)?
        .map(|text| text.trim().to_owned())
        .filter(|text| !text.is_empty()))
}

/// A job's sort key in a search.
#[derive(Clone, Copy, Serialize, Deserialize, sqlx::Type)]
#[sqlx(type_name = "job_cursor")]
pub struct JobCursor {
    searched_at: DateTime<Utc>,
    sponsored: bool,
    published_at: DateTime<Utc>,
    id: Uuid,
}

impl JobCursor {
    /// Precedes every job of a search that starts at `now`.
    pub fn new(now: DateTime<Utc>) -> Self {
        Self {
            searched_at: now,
            sponsored: true,
            published_at: TimeCursor::NEWEST.time,
            id: TimeCursor::NEWEST.id,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedSearch {
    pub id: Uuid,
    pub filter: JobFilter,
    /// Whether the member is notified of each new job that matches.
    pub alerts_enabled: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateSavedSearchRequest {
    pub alerts_enabled: bool,
}
