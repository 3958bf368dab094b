use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MediaUrl;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum UserRole {
    Member,
    Moderator,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "member_type", rename_all = "snake_case")]
pub enum MemberType {
    Professional,
    Student,
    Graduate,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_privacy", rename_all = "snake_case")]
pub enum MessagePrivacy {
    Everyone,
    Connections,
}

/// A member as shown beside their content and in lists.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "member_summary")]
pub struct MemberSummary {
    pub user_id: Uuid,
    pub name: String,
    pub headline: String,
    #[schema(required)]
    pub photo_url: Option<MediaUrl>,
}
