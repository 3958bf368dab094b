use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{SectionEntry, routes::define_section_routes};
use crate::{
    domain::PartialDate,
    features::profiles::{rules, types::Profile},
    http::ApiResult,
};

define_section_routes! {
    content: TrainingContent,
    record: Training,
    post: "/me/trainings" => create_training,
    put: "/me/trainings/{id}" => update_training,
    delete: "/me/trainings/{id}" => delete_training,
}

// The fields are decoded by position from the SQL type `training_view`.
#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "training_view")]
pub struct Training {
    pub id: Uuid,
    pub user_id: Uuid,
    pub name: String,
    pub provider: String,
    #[schema(required)]
    pub hours: Option<i32>,
    #[schema(required)]
    pub date: Option<PartialDate>,
}

/// Only an imported training may lack `provider` or `date`.
#[derive(Clone, Serialize, Deserialize, Validate, ToSchema)]
pub struct TrainingContent {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub name: String,
    #[serde(default)]
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    pub provider: String,
    #[validate(range(min = 1, max = 100_000))]
    #[schema(minimum = 1, maximum = 100000)]
    pub hours: Option<i32>,
    pub date: Option<PartialDate>,
}

impl SectionEntry for TrainingContent {
    type Record = Training;

    const SECTION_NAME: &'static str = "trainings";

    fn get_records(profile: &Profile) -> &[Training] {
        &profile.trainings
    }

    fn get_record_id(record: &Training) -> Uuid {
        record.id
    }

    fn from_record(record: &Training) -> Self {
        Self {
            name: record.name.clone(),
            provider: record.provider.clone(),
            hours: record.hours,
            date: record.date.clone(),
        }
    }

    fn list_required_fields(&self) -> Vec<(&'static str, bool)> {
        vec![
            ("provider", !self.provider.is_empty()),
            ("date", self.date.is_some()),
        ]
    }

    fn is_duplicate_of(&self, stored: &Self) -> bool {
        rules::matches_text(&self.name, &stored.name)
            && rules::matches_date(&self.date, &stored.date)
    }

    async fn upsert_row(
        &self,
        connection: &mut PgConnection,
        entry_id: Uuid,
        user_id: Uuid,
    ) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO trainings (id, user_id, name, provider, hours, date)
             VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (id) DO UPDATE SET name = $3, provider = $4, hours = $5, date = $6",
            entry_id,
            user_id,
            self.name,
            self.provider,
            self.hours,
            self.date.as_ref().map(PartialDate::as_str),
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    async fn delete_row(connection: &mut PgConnection, entry_id: Uuid) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM trainings WHERE id = $1", entry_id)
            .execute(connection)
            .await?;
        Ok(())
    }
}
