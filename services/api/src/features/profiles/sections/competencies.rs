use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{SectionEntry, routes::define_section_routes};
use crate::{
    features::profiles::{rules, types::Profile},
    http::ApiResult,
};

define_section_routes! {
    content: CompetencyContent,
    record: Competency,
    post: "/me/competencies" => create_competency,
    put: "/me/competencies/{id}" => update_competency,
    delete: "/me/competencies/{id}" => delete_competency,
}

// The fields are decoded by position from the SQL type `competency_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "competency_view")]
pub struct Competency {
    pub id: Uuid,
    pub user_id: Uuid,
    pub name: String,
    #[schema(required)]
    pub level: Option<i32>,
}

/// Only an imported competency may lack `level`.
#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
pub struct CompetencyContent {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub name: String,
    #[validate(range(min = 1, max = 5))]
    #[schema(minimum = 1, maximum = 5)]
    pub level: Option<i32>,
}

impl SectionEntry for CompetencyContent {
    type Record = Competency;

    const SECTION_NAME: &'static str = "competencies";

    fn get_records(profile: &Profile) -> &[Competency] {
        &profile.competencies
    }

    fn get_record_id(record: &Competency) -> Uuid {
        record.id
    }

    fn from_record(record: &Competency) -> Self {
        Self {
            name: record.name.clone(),
            level: record.level,
        }
    }

    fn list_required_fields(&self) -> Vec<(&'static str, bool)> {
        vec![("level", self.level.is_some())]
    }

    fn is_duplicate_of(&self, stored: &Self) -> bool {
        rules::matches_text(&self.name, &stored.name)
    }

    async fn upsert_row(
        &self,
        connection: &mut PgConnection,
        entry_id: Uuid,
        user_id: Uuid,
    ) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO competencies (id, user_id, name, level) VALUES ($1, $2, $3, $4)
             ON CONFLICT (id) DO UPDATE SET name = $3, level = $4",
            entry_id,
            user_id,
            self.name,
            self.level,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    async fn delete_row(connection: &mut PgConnection, entry_id: Uuid) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM competencies WHERE id = $1", entry_id)
            .execute(connection)
            .await?;
        Ok(())
    }
}
