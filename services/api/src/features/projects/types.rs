use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::domain::{Category, MemberSummary};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "project_status", rename_all = "snake_case")]
pub enum ProjectStatus {
    Planning,
    Active,
    Completed,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "project_role", rename_all = "snake_case")]
pub enum ProjectRole {
    Owner,
    Member,
}

#[derive(Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "project_view")]
pub struct Project {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub owner: MemberSummary,
    pub title: String,
    pub description: String,
    pub category: Category,
    pub status: ProjectStatus,
    pub member_count: i32,
    /// The caller's role; null if they have not joined.
    #[schema(required)]
    pub role: Option<ProjectRole>,
    pub hidden: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectMember {
    pub user_id: Uuid,
    pub member: MemberSummary,
    pub role: ProjectRole,
    pub joined_at: DateTime<Utc>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ProjectContent {
    #[validate(length(min = 1, max = 150))]
    #[schema(min_length = 1, max_length = 150)]
    pub title: String,
    #[validate(length(max = 10000))]
    #[schema(max_length = 10000)]
    pub description: String,
    pub category: Category,
    pub status: ProjectStatus,
}

/// An absent field keeps its value. The result has the limits of `ProjectContent`.
#[derive(Deserialize, Validate, ToSchema)]
pub struct UpdateProjectRequest {
    pub title: Option<String>,
    pub description: Option<String>,
    pub category: Option<Category>,
    pub status: Option<ProjectStatus>,
}

impl UpdateProjectRequest {
    pub fn apply_to(self, project: Project) -> ProjectContent {
        ProjectContent {
            title: self.title.unwrap_or(project.title),
            description: self.description.unwrap_or(project.description),
            category: self.category.unwrap_or(project.category),
            status: self.status.unwrap_or(project.status),
        }
    }
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferProjectRequest {
    pub user_id: Uuid,
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ProjectFilter {
    /// Searches the title and description.
    #[serde(default)]
    #[validate(length(max = 150))]
    pub q: String,
    pub category: Option<Category>,
    pub status: Option<ProjectStatus>,
    /// Lists the projects that this member owns or has joined.
    pub member_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ProjectMemberFilter {
    /// Each word must start a word of the member's name.
    #[serde(default)]
    #[validate(length(max = 150))]
    #[param(max_length = 150)]
    pub q: String,
}
