use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Project, ProjectMember};
use crate::http::TimeCursor;

pub async fn list_members(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    project: &Project,
    name_query: &str,
    after: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<ProjectMember>> {
    sqlx::query_as!(
        ProjectMember,
        r#"SELECT user_id AS "user_id!", summarize_member(profile) AS "member!: _",
                  CASE user_id WHEN $3 THEN 'owner' ELSE 'member' END::project_role AS "role!: _",
                  joined_at AS "joined_at!"
           FROM project_members JOIN list_visible_profiles($1) AS profile USING (user_id)
           WHERE project_id = $2 AND (joined_at, user_id) > ($4, $5)
             AND ($7 = '' OR (
                 SELECT search_vector FROM member_search_documents
                 WHERE user_id = project_members.user_id
             ) @@ (SELECT build_tagged_query('name', split_search_query($7), ':*')))
           ORDER BY joined_at, user_id LIMIT $6"#,
        viewer_id,
        project.id,
        project.owner_id,
        after.time,
        after.id,
        row_limit,
        name_query,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_member(
    connection: &mut PgConnection,
    project_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO project_members (project_id, user_id, joined_at) VALUES ($1, $2, $3)",
        project_id,
        user_id,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_member(
    connection: &mut PgConnection,
    project_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM project_members WHERE project_id = $1 AND user_id = $2",
        project_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns false unless `new_owner_id` is a member whom the current owner may see.
pub async fn set_owner(
    connection: &mut PgConnection,
    project_id: Uuid,
    new_owner_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE projects SET owner_id = $2
         WHERE id = $1 AND EXISTS (
             SELECT FROM project_members JOIN list_visible_profiles(owner_id) USING (user_id)
             WHERE project_id = $1 AND user_id = $2
         )",
        project_id,
        new_owner_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Passes each project of `owner_id` to its earliest other member, preferring one who is not
/// suspended. A project with no other member is left to be deleted with the account.
pub async fn transfer_owned_projects(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM projects WHERE owner_id = $1 FOR NO KEY UPDATE",
        owner_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE projects SET owner_id = coalesce((
             SELECT user_id FROM project_members WHERE project_id = id AND user_id <> $1
             ORDER BY is_suspended(user_id), joined_at LIMIT 1
         ), owner_id)
         WHERE owner_id = $1",
        owner_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
