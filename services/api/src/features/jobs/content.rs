//! What an admin writes about a job.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

use super::{
    match_types::RequirementMatch,
    terms::{ExperienceLevel, JobPay, JobRotation, JobStatus, JobType, WorkSite},
    types::Job,
};
use crate::{
    domain::{CalendarDate, Category, CountryCode},
    http::create_validation_error,
};

const MAX_ACCEPTED_COUNT: usize = 10;
const MAX_CATALOGUE_ID_BYTES: usize = 100;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobContent {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub title: String,
    pub category: Category,
    pub country: CountryCode,
    #[serde(default)]
    pub remote: bool,
    #[serde(rename = "type")]
    pub job_type: JobType,
    /// Only a draft's description may be empty.
    #[validate(length(max = 10000))]
    #[schema(max_length = 10000)]
    pub description: String,
    pub status: JobStatus,
    pub work_site: Option<WorkSite>,
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    pub location: Option<String>,
    #[validate(nested)]
    pub rotation: Option<JobRotation>,
    #[validate(nested)]
    pub pay: Option<JobPay>,
    pub start_date: Option<CalendarDate>,
    /// The last day, in UTC, on which the job takes applications.
    pub closing_date: Option<CalendarDate>,
    pub experience_level: Option<ExperienceLevel>,
    #[serde(default)]
    pub visa_sponsorship: bool,
    #[serde(default)]
    #[validate(
        length(max = 20, message = "Require at most 20 certificates."),
        custom(function = validate_requirements)
    )]
    #[schema(max_items = 20)]
    pub requirements: Vec<JobRequirement>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobRequirement {
    /// Catalogue ids. Any one of them meets the requirement.
    #[schema(value_type = Vec<String>, min_items = 1, max_items = 10)]
    pub accepted_ids: BTreeSet<String>,
}

fn validate_requirements(requirements: &[JobRequirement]) -> Result<(), ValidationError> {
    let mut seen_requirements = BTreeSet::new();
    for JobRequirement { accepted_ids } in requirements {
        if !(1..=MAX_ACCEPTED_COUNT).contains(&accepted_ids.len())
            || accepted_ids
                .iter()
                .any(|id| id.len() > MAX_CATALOGUE_ID_BYTES)
        {
            return Err(create_validation_error(format!(
                "Choose 1 to {MAX_ACCEPTED_COUNT} certificates from the list for each requirement."
            )));
        }
        if !seen_requirements.insert(accepted_ids) {
            return Err(create_validation_error("List each requirement once."));
        }
    }
    Ok(())
}

impl From<RequirementMatch> for JobRequirement {
    fn from(requirement: RequirementMatch) -> Self {
        Self {
            accepted_ids: requirement
                .accepted
                .into_iter()
                .map(|entry| entry.id)
                .collect(),
        }
    }
}

/// An absent field keeps its value, and null clears an optional one. The result has the limits of
/// `JobContent`.
#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateJobRequest {
    pub title: Option<String>,
    pub category: Option<Category>,
    pub country: Option<CountryCode>,
    pub remote: Option<bool>,
    #[serde(rename = "type")]
    pub job_type: Option<JobType>,
    pub description: Option<String>,
    pub status: Option<JobStatus>,
    #[serde(default, with = "double_option")]
    pub work_site: Option<Option<WorkSite>>,
    #[serde(default, with = "double_option")]
    pub location: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    pub rotation: Option<Option<JobRotation>>,
    #[serde(default, with = "double_option")]
    pub pay: Option<Option<JobPay>>,
    #[serde(default, with = "double_option")]
    pub start_date: Option<Option<CalendarDate>>,
    #[serde(default, with = "double_option")]
    pub closing_date: Option<Option<CalendarDate>>,
    #[serde(default, with = "double_option")]
    pub experience_level: Option<Option<ExperienceLevel>>,
    pub visa_sponsorship: Option<bool>,
    pub requirements: Option<Vec<JobRequirement>>,
}

impl UpdateJobRequest {
    pub fn apply_to(self, job: Job) -> JobContent {
        let current_requirements = job.certification_match.requirements.into_iter();
        JobContent {
            title: self.title.unwrap_or(job.title),
            category: self.category.unwrap_or(job.category),
            country: self.country.unwrap_or(job.country),
            remote: self.remote.unwrap_or(job.remote),
            job_type: self.job_type.unwrap_or(job.job_type),
            description: self.description.unwrap_or(job.description),
            status: self.status.unwrap_or(job.status),
            work_site: self.work_site.unwrap_or(job.work_site),
            location: self.location.unwrap_or(job.location),
            rotation: self.rotation.unwrap_or(job.rotation),
            pay: self.pay.unwrap_or(job.pay),
            start_date: self.start_date.unwrap_or(job.start_date),
            closing_date: self.closing_date.unwrap_or(job.closing_date),
            experience_level: self.experience_level.unwrap_or(job.experience_level),
            visa_sponsorship: self.visa_sponsorship.unwrap_or(job.visa_sponsorship),
            requirements: self
                .requirements
                .unwrap_or_else(|| current_requirements.map(JobRequirement::from).collect()),
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SponsorJobRequest {
    pub sponsored_until: DateTime<Utc>,
}
