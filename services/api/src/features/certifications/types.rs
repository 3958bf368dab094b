use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::domain::{Category, PartialDate};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogueCertification {
    pub id: String,
    pub name: String,
    pub issuer: String,
    pub aliases: Vec<String>,
    /// The usual validity. Null if the certification does not expire.
    #[schema(required)]
    pub validity_months: Option<i32>,
    pub satisfies_ids: Vec<String>,
    pub is_bundle: bool,
    pub is_medical: bool,
    pub category: Category,
}

// The fields are decoded by position from the SQL type `certification_view`.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "certification_view")]
pub struct Certification {
    pub id: Uuid,
    pub user_id: Uuid,
    pub name: String,
    pub issuer: String,
    #[schema(required)]
    pub catalogue_id: Option<String>,
    #[schema(required)]
    pub issue_date: Option<PartialDate>,
    #[schema(required)]
    pub expiry_date: Option<PartialDate>,
    /// True if the certification normally expires but has no `expiryDate`.
    pub is_expiry_missing: bool,
    pub is_private: bool,
}

/// Only an imported certification may lack `issuer` or `issueDate`.
#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CertificationContent {
    /// A catalogue name or alias links the certification to that catalogue entry.
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub name: String,
    #[serde(default)]
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    pub issuer: String,
    pub issue_date: Option<PartialDate>,
    pub expiry_date: Option<PartialDate>,
    /// Defaults to true if the certification is already private or its name suggests a medical. A
    /// catalogue medical is always private.
    pub is_private: Option<bool>,
}

pub struct DueReminder {
    pub certification_id: Uuid,
    pub user_id: Uuid,
    pub expires_on: NaiveDate,
    pub lead_days: i32,
}
