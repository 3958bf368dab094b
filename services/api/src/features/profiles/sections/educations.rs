use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{SectionEntry, routes::define_section_routes};
use crate::{
    domain::PartialDate,
    features::profiles::{
        rules::{self, FieldError},
        types::Profile,
    },
    http::ApiResult,
};

define_section_routes! {
    content: EducationContent,
    record: Education,
    post: "/me/educations" => create_education,
    put: "/me/educations/{id}" => update_education,
    delete: "/me/educations/{id}" => delete_education,
}

// The fields are decoded by position from the SQL type `education_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "education_view")]
pub struct Education {
    pub id: Uuid,
    pub user_id: Uuid,
    pub school: String,
    pub degree: String,
    pub field: String,
    #[schema(required)]
    pub start_date: Option<PartialDate>,
    /// Null means "present" if there is a `startDate`.
    #[schema(required)]
    pub end_date: Option<PartialDate>,
}

/// Only an imported education may lack `degree` or `startDate`.
#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EducationContent {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub school: String,
    #[serde(default)]
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    pub degree: String,
    #[serde(default)]
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    pub field: String,
    pub start_date: Option<PartialDate>,
    pub end_date: Option<PartialDate>,
}

impl SectionEntry for EducationContent {
    type Record = Education;

    const SECTION_NAME: &'static str = "educations";

    fn get_records(profile: &Profile) -> &[Education] {
        &profile.educations
    }

    fn get_record_id(record: &Education) -> Uuid {
        record.id
    }

    fn from_record(record: &Education) -> Self {
        Self {
            school: record.school.clone(),
            degree: record.degree.clone(),
            field: record.field.clone(),
            start_date: record.start_date.clone(),
            end_date: record.end_date.clone(),
        }
    }

    fn list_required_fields(&self) -> Vec<(&'static str, bool)> {
        vec![
            ("degree", !self.degree.is_empty()),
            ("startDate", self.start_date.is_some()),
        ]
    }

    fn check_dates(&self) -> Result<(), FieldError> {
        rules::check_date_order(&self.start_date, &self.end_date, rules::END_BEFORE_START)
    }

    fn is_duplicate_of(&self, stored: &Self) -> bool {
        rules::matches_text(&self.school, &stored.school)
            && rules::matches_text(&self.degree, &stored.degree)
            && rules::matches_text(&self.field, &stored.field)
            && rules::matches_date(&self.start_date, &stored.start_date)
    }

    async fn upsert_row(
        &self,
        connection: &mut PgConnection,
        entry_id: Uuid,
        user_id: Uuid,
    ) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO educations (id, user_id, school, degree, field, start_date, end_date)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (id) DO UPDATE SET
                 school = $3, degree = $4, field = $5, start_date = $6, end_date = $7",
            entry_id,
            user_id,
            self.school,
            self.degree,
            self.field,
            self.start_date.as_ref().map(PartialDate::as_str),
            self.end_date.as_ref().map(PartialDate::as_str),
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    async fn delete_row(connection: &mut PgConnection, entry_id: Uuid) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM educations WHERE id = $1", entry_id)
            .execute(connection)
            .await?;
        Ok(())
    }
}
