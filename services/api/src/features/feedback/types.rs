use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::domain::MemberSummary;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "feedback_kind", rename_all = "snake_case")]
pub enum FeedbackKind {
    Bug,
    Question,
    Request,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateFeedbackRequest {
    pub kind: FeedbackKind,
    #[validate(length(min = 1, max = 4000))]
    #[schema(min_length = 1, max_length = 4000)]
    pub text: String,
    #[validate(length(max = 150))]
    #[schema(max_length = 150)]
    pub app_version: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Feedback {
    pub id: Uuid,
    pub user_id: Uuid,
    pub member: MemberSummary,
    pub kind: FeedbackKind,
    pub text: String,
    pub app_version: String,
    pub created_at: DateTime<Utc>,
}
