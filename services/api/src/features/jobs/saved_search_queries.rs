use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::search_types::{JobFilter, SavedSearch};

pub async fn list_saved_searches(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<SavedSearch>> {
    sqlx::query_as!(
        SavedSearch,
        r#"SELECT id, criteria AS "filter: JobFilter", alerts_enabled, created_at
           FROM saved_job_searches WHERE user_id = $1 ORDER BY created_at DESC, id DESC"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// Serialises the member's inserts, so that concurrent ones cannot exceed the limit together.
pub async fn lock_saved_searches(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// If the member has already saved `filter`, enables that search's alerts and returns it.
pub async fn upsert_saved_search(
    connection: &mut PgConnection,
    user_id: Uuid,
    filter: &JobFilter,
    now: DateTime<Utc>,
) -> sqlx::Result<SavedSearch> {
    sqlx::query_as!(
        SavedSearch,
        r#"INSERT INTO saved_job_searches
               (id, user_id, criteria, job_query, full_text_query, created_at)
           VALUES ($1, $2, $3, build_job_query($3), build_full_text_query($3), $4)
           ON CONFLICT (user_id, criteria) DO UPDATE SET alerts_enabled = true
           RETURNING id, criteria AS "filter: JobFilter", alerts_enabled, created_at"#,
        Uuid::now_v7(),
        user_id,
        filter as _,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn set_alerts_enabled(
    connection: &mut PgConnection,
    user_id: Uuid,
    search_id: Uuid,
    alerts_enabled: bool,
) -> sqlx::Result<Option<SavedSearch>> {
    sqlx::query_as!(
        SavedSearch,
        r#"UPDATE saved_job_searches SET alerts_enabled = $3 WHERE user_id = $1 AND id = $2
           RETURNING id, criteria AS "filter: JobFilter", alerts_enabled, created_at"#,
        user_id,
        search_id,
        alerts_enabled,
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_saved_search(
    connection: &mut PgConnection,
    user_id: Uuid,
    search_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM saved_job_searches WHERE user_id = $1 AND id = $2",
        user_id,
        search_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the members with an alerting search that matches the job, except the company's admins.
pub async fn list_alerted_member_ids(
    connection: &mut PgConnection,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT user_id FROM saved_job_searches AS search, list_open_jobs(user_id, $2) AS job
         WHERE job.id = $1 AND alerts_enabled
           AND (job.search_vector @@ job_query OR job.full_text_vector @@ full_text_query)
           AND ((criteria).holds_certifications IS NOT TRUE OR holds_all_requirements(job.id, user_id, $2))
           AND NOT EXISTS (
               SELECT FROM company_admins WHERE company_id = job.company_id AND user_id = search.user_id
           )",
        job_id,
        now,
    )
    .fetch_all(connection)
    .await
}
