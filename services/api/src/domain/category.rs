use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "category", rename_all = "snake_case")]
pub enum Category {
    Exploration,
    DrillingAndCompletions,
    HumanResources,
    MarineAndOffshore,
    PowerGeneration,
    RenewableEnergy,
    ProjectManagement,
    WaterUtilities,
    Technology,
    Upstream,
    Downstream,
}
