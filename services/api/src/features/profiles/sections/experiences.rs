use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{SectionEntry, routes::define_section_routes};
use crate::{
    database::violates_constraint,
    domain::{MediaUrl, PartialDate},
    features::profiles::{
        rules::{self, FieldError},
        types::Profile,
    },
    http::{ApiError, ApiResult},
};

define_section_routes! {
    content: ExperienceContent,
    record: Experience,
    post: "/me/experiences" => create_experience,
    put: "/me/experiences/{id}" => update_experience,
    delete: "/me/experiences/{id}" => delete_experience,
}

// The fields are decoded by position from the SQL type `experience_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "experience_view")]
pub struct Experience {
    pub id: Uuid,
    pub user_id: Uuid,
    pub title: String,
    pub employer: String,
    #[schema(required)]
    pub company_id: Option<Uuid>,
    #[schema(required)]
    pub company_logo_url: Option<MediaUrl>,
    #[schema(required)]
    pub start_date: Option<PartialDate>,
    /// Null means "present" if there is a `startDate`.
    #[schema(required)]
    pub end_date: Option<PartialDate>,
    pub description: String,
}

/// Only an imported experience may lack `title` or `startDate`.
#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExperienceContent {
    #[serde(default)]
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    pub title: String,
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub employer: String,
    pub company_id: Option<Uuid>,
    pub start_date: Option<PartialDate>,
    pub end_date: Option<PartialDate>,
    #[serde(default)]
    #[validate(length(max = 10000))]
    #[schema(max_length = 10000)]
    pub description: String,
}

impl SectionEntry for ExperienceContent {
    type Record = Experience;

    const SECTION_NAME: &'static str = "experiences";

    fn get_records(profile: &Profile) -> &[Experience] {
        &profile.experiences
    }

    fn get_record_id(record: &Experience) -> Uuid {
        record.id
    }

    fn from_record(record: &Experience) -> Self {
        Self {
            title: record.title.clone(),
            employer: record.employer.clone(),
            company_id: record.company_id,
            start_date: record.start_date.clone(),
            end_date: record.end_date.clone(),
            description: record.description.clone(),
        }
    }

    fn list_required_fields(&self) -> Vec<(&'static str, bool)> {
        vec![
            ("title", !self.title.is_empty()),
            ("startDate", self.start_date.is_some()),
        ]
    }

    fn check_dates(&self) -> Result<(), FieldError> {
        rules::check_date_order(&self.start_date, &self.end_date, rules::END_BEFORE_START)
    }

    fn is_duplicate_of(&self, stored: &Self) -> bool {
        rules::matches_text(&self.employer, &stored.employer)
            && rules::matches_text(&self.title, &stored.title)
            && rules::matches_date(&self.start_date, &stored.start_date)
    }

    async fn upsert_row(
        &self,
        connection: &mut PgConnection,
        entry_id: Uuid,
        user_id: Uuid,
    ) -> ApiResult<()> {
        let result = sqlx::query!(
            "INSERT INTO experiences
                 (id, user_id, title, employer, company_id, start_date, end_date, description)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
             ON CONFLICT (id) DO UPDATE SET
                 title = $3, employer = $4, company_id = $5, start_date = $6, end_date = $7,
                 description = $8",
            entry_id,
            user_id,
            self.title,
            self.employer,
            self.company_id,
            self.start_date.as_ref().map(PartialDate::as_str),
            self.end_date.as_ref().map(PartialDate::as_str),
            self.description,
        )
        .execute(connection)
        .await;
        match result {
            Ok(_) => Ok(()),
            Err(error) if violates_constraint(&error, "experiences_company_exists") => {
                Err(ApiError::invalid_field(
                    "companyId",
                    "This company page no longer exists. Type the employer's name again.",
                ))
            }
            Err(error) => Err(error.into()),
        }
    }

    async fn delete_row(connection: &mut PgConnection, entry_id: Uuid) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM experiences WHERE id = $1", entry_id)
            .execute(connection)
            .await?;
        Ok(())
    }
}
