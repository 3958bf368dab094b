use std::cmp::Reverse;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::{requirement_set::RequirementSet, types::Application};
use crate::domain::{CalendarDate, CountryCode};

/// A status without its withdrawn applications, or one of two further groups.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "applicant_stage", rename_all = "snake_case")]
pub enum ApplicantStage {
    Submitted,
    Reviewed,
    Shortlisted,
    Rejected,
    Hired,
    Withdrawn,
    /// Submitted, reviewed or shortlisted.
    Undecided,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApplicantOrder {
    Match,
    Date,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ApplicantFilter {
    #[param(inline)]
    pub status: Option<ApplicantStage>,
    pub country: Option<CountryCode>,
    /// Keeps the applicants whose profile says that they are available on this day.
    pub available_by: Option<CalendarDate>,
    /// Comma-separated indexes into `requirementNames`. An applicant must hold each of them.
    #[serde(default)]
    #[param(value_type = Option<String>, pattern = r"^(\d{1,2}(,\d{1,2})*)?$")]
    pub held_requirements: RequirementSet,
    /// `match`, the default, lists those who hold the most first; `date`, the newest first.
    #[param(inline)]
    pub order: Option<ApplicantOrder>,
}

/// An application that passed the filter.
pub struct MatchedApplication {
    pub id: Uuid,
    pub created_at: DateTime<Utc>,
    pub held_requirements: RequirementSet,
}

/// The held count, or 0 for the order by date; then the time and id of the application.
pub type ApplicantSortKey = Reverse<(usize, DateTime<Utc>, Uuid)>;

impl ApplicantFilter {
    pub fn get_sort_key(&self, application: &MatchedApplication) -> ApplicantSortKey {
        let held_count = match self.order {
            Some(ApplicantOrder::Date) => 0,
            Some(ApplicantOrder::Match) | None => {
                application.held_requirements.count_requirements()
            }
        };
        Reverse((held_count, application.created_at, application.id))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Applicant {
    #[serde(flatten)]
    pub application: Application,
    pub country: CountryCode,
    /// How many of the job's requirements the applicant holds. It is 0 unless `shared`.
    pub held_count: i32,
}

/// The applicants in each stage, whatever the filter.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct ApplicantCounts {
    pub undecided: i32,
    pub submitted: i32,
    pub reviewed: i32,
    pub shortlisted: i32,
    pub rejected: i32,
    pub hired: i32,
    pub withdrawn: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicantPage {
    pub items: Vec<Applicant>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    pub requirement_names: Vec<String>,
    pub counts: ApplicantCounts,
    /// How many applicants pass the filter, over all pages.
    pub matching_count: i32,
    /// How many of those hold every requirement.
    pub fully_certified_count: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationIds {
    pub application_ids: Vec<Uuid>,
}
