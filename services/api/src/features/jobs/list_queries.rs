use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    search_types::{JobCursor, JobFilter},
    terms::JobStatus,
    types::{Job, JobCounts},
};
use crate::http::TimeCursor;

pub struct JobSearchRow {
    pub cursor: JobCursor,
    pub job: Job,
}

pub async fn search_jobs(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filter: &JobFilter,
    previous: JobCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<JobSearchRow>> {
    sqlx::query_as!(
        JobSearchRow,
        r#"SELECT result AS "cursor!: JobCursor",
                  (SELECT job_view FROM build_job_view($1, result.id, $3)) AS "job!: Job"
           FROM search_jobs($1, $2, $3, $4, $5) AS result
           ORDER BY sponsored DESC, published_at DESC, id DESC"#,
        viewer_id,
        filter as _,
        now,
        previous as _,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_company_jobs(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    company_id: Uuid,
    status: JobStatus,
    before: TimeCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Job>> {
    sqlx::query_scalar!(
        r#"SELECT (SELECT job_view FROM build_job_view($1, job.id, $7)) AS "job!: Job"
           FROM list_visible_jobs($1) AS job
           WHERE company_id = $2 AND get_job_status(job, $7) = $3
             AND (coalesce(published_at, created_at), id) < ($4, $5)
           ORDER BY coalesce(published_at, created_at) DESC, id DESC LIMIT $6"#,
        viewer_id,
        company_id,
        status as _,
        before.time,
        before.id,
        row_limit,
        now,
    )
    .fetch_all(connection)
    .await
}

pub async fn count_company_jobs(
    connection: &mut PgConnection,
    company_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<JobCounts> {
    sqlx::query_as!(
        JobCounts,
        r#"SELECT count(*) FILTER (WHERE status = 'draft')::integer AS "draft!",
                  count(*) FILTER (WHERE status = 'open')::integer AS "open!",
                  count(*) FILTER (WHERE status = 'closed')::integer AS "closed!"
           FROM (SELECT get_job_status(jobs, $2) AS status FROM jobs WHERE company_id = $1) AS job"#,
        company_id,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Returns the company's followers who may see the open job, except its admins.
pub async fn list_job_follower_ids(
    connection: &mut PgConnection,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT follower_id FROM company_follows AS follow, list_open_jobs(follower_id, $2) AS job
         WHERE job.id = $1 AND follow.company_id = job.company_id AND NOT EXISTS (
             SELECT FROM company_admins WHERE company_id = job.company_id AND user_id = follower_id
         )",
        job_id,
        now,
    )
    .fetch_all(connection)
    .await
}
