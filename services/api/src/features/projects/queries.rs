use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Project, ProjectContent, ProjectStatus};
use crate::{
    domain::Category,
    http::{ApiError, ApiResult},
};

pub async fn find_visible_project(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    project_id: Uuid,
) -> sqlx::Result<Option<Project>> {
    sqlx::query_scalar!(
        r#"SELECT project AS "project!: Project" FROM list_project_views($1, NULL, NULL)
           WHERE id = $2"#,
        viewer_id,
        project_id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns 404 unless `viewer_id` may see the project.
pub async fn get_visible_project(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    project_id: Uuid,
) -> ApiResult<Project> {
    find_visible_project(connection, viewer_id, project_id)
        .await?
        .ok_or_else(|| ApiError::not_found("project"))
}

/// Locks the project, so that its owner, status and members do not change before the commit.
/// Returns its `owner_id`.
pub async fn lock_project(
    connection: &mut PgConnection,
    project_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT owner_id FROM projects WHERE id = $1 FOR NO KEY UPDATE",
        project_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn lock_visible_project(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    project_id: Uuid,
) -> ApiResult<Project> {
    lock_project(connection, project_id).await?;
    get_visible_project(connection, viewer_id, project_id).await
}

pub async fn lock_owned_project(
    connection: &mut PgConnection,
    member_id: Uuid,
    project_id: Uuid,
) -> ApiResult<Project> {
    let project = lock_visible_project(connection, member_id, project_id).await?;
    if project.owner_id != member_id {
        return Err(ApiError::forbidden(
            "Only its owner can change this project.",
        ));
    }
    Ok(project)
}

/// Stores the project with its owner as the first member, unless `project_id` exists.
pub async fn insert_project(
    connection: &mut PgConnection,
    project_id: Uuid,
    owner_id: Uuid,
    content: &ProjectContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH project AS (
             INSERT INTO projects (id, owner_id, title, description, category, status, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING RETURNING id
         )
         INSERT INTO project_members (project_id, user_id, joined_at) SELECT id, $2, $7 FROM project",
        project_id,
        owner_id,
        content.title,
        content.description,
        content.category as Category,
        content.status as ProjectStatus,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_project(
    connection: &mut PgConnection,
    project_id: Uuid,
    content: &ProjectContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE projects SET title = $2, description = $3, category = $4, status = $5 WHERE id = $1",
        project_id,
        content.title,
        content.description,
        content.category as Category,
        content.status as ProjectStatus,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_project(connection: &mut PgConnection, project_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM projects WHERE id = $1", project_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn set_project_hidden(
    connection: &mut PgConnection,
    project_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE projects SET hidden = $2 WHERE id = $1",
        project_id,
        hidden
    )
    .execute(connection)
    .await?;
    Ok(())
}
