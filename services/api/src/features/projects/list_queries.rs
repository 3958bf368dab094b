use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Project, ProjectFilter, ProjectStatus};
use crate::{
    domain::Category,
    http::{ApiResult, Page, PageQuery, TimeCursor},
};

/// Orders by creation time, newest first.
pub async fn list_projects(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &ProjectFilter,
    page: &PageQuery,
) -> ApiResult<Page<Project>> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let projects = match filter.category {
        None => {
            sqlx::query_scalar!(
                r#"SELECT project AS "project!: Project" FROM list_project_views($1, NULL, $2)
                   WHERE (created_at, id) < ($3, $4) ORDER BY created_at DESC, id DESC LIMIT $5"#,
                viewer_id,
                filter.status as Option<ProjectStatus>,
                before.time,
                before.id,
                page.get_row_limit(),
            )
            .fetch_all(connection)
            .await?
        }
        // A range, because with an equality the planner scans `projects_by_time`.
        Some(category) => {
            sqlx::query_scalar!(
                r#"SELECT project AS "project!: Project" FROM list_project_views($1, NULL, $2)
                   WHERE category >= $3 AND (category, created_at, id) < ($3, $4, $5)
                   ORDER BY category DESC, created_at DESC, id DESC LIMIT $6"#,
                viewer_id,
                filter.status as Option<ProjectStatus>,
                category as Category,
                before.time,
                before.id,
                page.get_row_limit(),
            )
            .fetch_all(connection)
            .await?
        }
    };
    Ok(page.build_page(projects, |project| {
        TimeCursor::new(project.created_at, project.id)
    }))
}

/// Orders by the time that `member_id` joined, newest first.
pub async fn list_member_projects(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    member_id: Uuid,
    filter: &ProjectFilter,
    page: &PageQuery,
) -> ApiResult<Page<Project>> {
    let before = page.decode_cursor()?.unwrap_or(TimeCursor::NEWEST);
    let rows = sqlx::query!(
        r#"SELECT project AS "project!: Project", joined_at AS "joined_at!"
           FROM project_members JOIN list_project_views($1, $3, $4) ON id = project_id
           WHERE user_id = (SELECT user_id FROM list_visible_profiles($1) WHERE user_id = $2)
             AND (joined_at, project_id) < ($5, $6)
           ORDER BY joined_at DESC, project_id DESC LIMIT $7"#,
        viewer_id,
        member_id,
        filter.category as Option<Category>,
        filter.status as Option<ProjectStatus>,
        before.time,
        before.id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page
        .build_page(rows, |row| TimeCursor::new(row.joined_at, row.project.id))
        .map(|row| row.project))
}

/// Orders by match, then by creation time.
pub async fn search_projects(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &ProjectFilter,
    page: &PageQuery,
) -> ApiResult<Page<Project>> {
    let (before_rank, before) = page
        .decode_cursor()?
        .unwrap_or((i32::MAX, TimeCursor::NEWEST));
    let rows = sqlx::query!(
        r#"SELECT project AS "project!: Project", rank_search_match(search_vector, search) AS "rank!"
           FROM list_project_views($1, $2, $3), build_search_query($4) AS search
           WHERE search_vector @@ search.expanded
             AND ($9::uuid IS NULL OR id IN (
                 SELECT project_id FROM project_members JOIN list_visible_profiles($1) USING (user_id)
                 WHERE user_id = $9
             ))
             AND (rank_search_match(search_vector, search), created_at, id) < ($5, $6, $7)
           ORDER BY "rank!" DESC, created_at DESC, id DESC LIMIT $8"#,
        viewer_id,
        filter.category as Option<Category>,
        filter.status as Option<ProjectStatus>,
        filter.q,
        before_rank,
        before.time,
        before.id,
        page.get_row_limit(),
        filter.member_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(page
        .build_page(rows, |row| {
            (
                row.rank,
                TimeCursor::new(row.project.created_at, row.project.id),
            )
        })
        .map(|row| row.project))
}
