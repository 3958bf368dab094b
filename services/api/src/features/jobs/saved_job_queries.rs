use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::Job;
use crate::http::TimeCursor;

pub struct SavedJobRow {
    pub saved_at: DateTime<Utc>,
    pub job: Job,
}

pub async fn list_saved_jobs(
    connection: &mut PgConnection,
    user_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<SavedJobRow>> {
    sqlx::query_as!(
        SavedJobRow,
        r#"SELECT saved.created_at AS saved_at,
                  (SELECT job_view FROM build_job_view($1, job.id, $5)) AS "job!: Job"
           FROM saved_jobs AS saved JOIN list_visible_jobs($1) AS job ON job.id = saved.job_id
           WHERE saved.user_id = $1 AND (saved.created_at, saved.job_id) < ($2, $3)
           ORDER BY saved.created_at DESC, saved.job_id DESC LIMIT $4"#,
        user_id,
        before.time,
        before.id,
        row_limit,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_saved_job(
    connection: &mut PgConnection,
    user_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO saved_jobs (user_id, job_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        user_id,
        job_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_saved_job(
    connection: &mut PgConnection,
    user_id: Uuid,
    job_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM saved_jobs WHERE user_id = $1 AND job_id = $2",
        user_id,
        job_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
