use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{JobStatus, JobSummary};
use crate::http::{ApiError, ApiResult, ErrorCode};

/// Returns 404 unless `viewer_id` may see the job. A closed job is returned.
pub async fn get_job_summary(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<JobSummary> {
    sqlx::query_scalar!(
        r#"SELECT summarize_job(job, $3) AS "job!: JobSummary"
           FROM list_visible_jobs($1) AS job WHERE id = $2"#,
        viewer_id,
        job_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("job"))
}

/// Returns 409 unless the job is open. The job cannot close until the caller's transaction ends.
pub async fn lock_open_job(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<JobSummary> {
    sqlx::query!("SELECT FROM jobs WHERE id = $1 FOR SHARE", job_id)
        .execute(&mut *connection)
        .await?;
    let job = get_job_summary(connection, viewer_id, job_id, now).await?;
    if job.status != JobStatus::Open {
        return Err(ApiError::new(
            ErrorCode::JobClosed,
            "This job has closed, so it is no longer taking applications.",
        ));
    }
    Ok(job)
}

pub async fn close_company_jobs(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE jobs SET status = 'closed' WHERE company_id = $1 AND status = 'open'",
        company_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_job_hidden(
    connection: &mut PgConnection,
    job_id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE jobs SET hidden = $2 WHERE id = $1", job_id, hidden)
        .execute(connection)
        .await?;
    Ok(())
}
