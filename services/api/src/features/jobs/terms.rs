//! The values that describe a job, in requests and in responses.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

use crate::http::create_validation_error;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "job_status", rename_all = "snake_case")]
pub enum JobStatus {
    Draft,
    Open,
    Closed,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "job_type", rename_all = "kebab-case")]
pub enum JobType {
    FullTime,
    Contract,
    Internship,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "work_site", rename_all = "snake_case")]
pub enum WorkSite {
    Onshore,
    Offshore,
    Office,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "experience_level", rename_all = "snake_case")]
pub enum ExperienceLevel {
    Entry,
    Mid,
    Senior,
    Lead,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "pay_period", rename_all = "snake_case")]
pub enum PayPeriod {
    Hour,
    Day,
    Month,
    Year,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, Validate, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_rotation")]
pub struct JobRotation {
    #[validate(range(min = 1, max = 365))]
    #[schema(minimum = 1, maximum = 365)]
    pub days_on: i32,
    #[validate(range(min = 1, max = 365))]
    #[schema(minimum = 1, maximum = 365)]
    pub days_off: i32,
}

/// A pay range. Both amounts are equal for a fixed rate.
#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "job_pay")]
pub struct JobPay {
    #[validate(range(min = 1.0, max = 1e10))]
    #[schema(minimum = 1.0, maximum = 1e10)]
    pub min_amount: f64,
    #[validate(range(min = 1.0, max = 1e10))]
    #[schema(minimum = 1.0, maximum = 1e10)]
    pub max_amount: f64,
    /// An ISO 4217 code.
    #[validate(custom(function = validate_currency))]
    #[schema(pattern = "^[A-Z]{3}$")]
    pub currency: String,
    pub period: PayPeriod,
}

fn validate_currency(code: &str) -> Result<(), ValidationError> {
    if code.len() != 3 || !code.bytes().all(|byte| byte.is_ascii_uppercase()) {
        return Err(create_validation_error("Choose a currency from the list."));
    }
    Ok(())
}
