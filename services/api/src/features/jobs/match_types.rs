//! The result of the SQL function `build_certification_match`, decoded by position.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::CalendarDate;

/// A job's required certifications, each with its status for one member.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "certification_match")]
pub struct CertificationMatch {
    /// How many requirements are `valid` or `equivalent`.
    pub held_count: i32,
    /// The job's start date, or today if that is later or the job has none.
    pub evaluated_on: CalendarDate,
    pub requirements: Vec<RequirementMatch>,
}

#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "requirement_match")]
pub struct RequirementMatch {
    /// Any one of these meets the requirement.
    pub accepted: Vec<AcceptedCertification>,
    pub status: RequirementStatus,
    /// The member's certification that `status` describes, or their modules of a bundle.
    pub covered_by: Vec<String>,
    /// The earliest expiry among `coveredBy`.
    #[schema(required)]
    pub expires_on: Option<CalendarDate>,
    /// The profile entry that decides `status`. Null if the requirement is missing.
    #[schema(required)]
    pub certification_id: Option<Uuid>,
}

/// An entry of the certification catalogue.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "accepted_certification")]
pub struct AcceptedCertification {
    pub id: String,
    pub name: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "requirement_status", rename_all = "snake_case")]
pub enum RequirementStatus {
    Valid,
    Equivalent,
    ExpiresBeforeStart,
    ExpiryUnknown,
    Expired,
    Missing,
}
