use std::iter::repeat;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    content::{JobContent, JobRequirement},
    terms::JobStatus,
    types::{Job, JobSummary},
};
use crate::{
    database::violates_constraint,
    http::{ApiError, ApiResult, ErrorCode},
};

/// Returns 404 unless `viewer_id` may see the job. A closed job is returned.
pub async fn get_visible_job(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Job> {
    sqlx::query_scalar!(
        r#"SELECT job_view AS "job!: Job"
           FROM list_visible_jobs($1) AS job, build_job_view($1, job.id, $3) WHERE job.id = $2"#,
        viewer_id,
        job_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("job"))
}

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

pub async fn lock_job(connection: &mut PgConnection, job_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM jobs WHERE id = $1 FOR NO KEY UPDATE", job_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Inserts a draft with the required fields of `content`, for `update_job` to complete. Returns
/// false if a job with `job_id` exists.
pub async fn insert_draft(
    connection: &mut PgConnection,
    job_id: Uuid,
    company_id: Uuid,
    content: &JobContent,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO jobs
             (id, company_id, status, title, category, country, remote, job_type, description, created_at)
         VALUES ($1, $2, 'draft', $3, $4, $5, $6, $7, '', $8) ON CONFLICT (id) DO NOTHING",
        job_id,
        company_id,
        content.title,
        content.category as _,
        content.country.as_str(),
        content.remote,
        content.job_type as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_job(
    connection: &mut PgConnection,
    job_id: Uuid,
    content: &JobContent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE jobs SET
             title = $2, category = $3, country = $4, remote = $5, job_type = $6, description = $7,
             status = $8, work_site = $9, location = nullif($10, ''), rotation = $11, pay = $12,
             start_date = $13, closing_date = $14, experience_level = $15, visa_sponsorship = $16,
             published_at = coalesce(published_at, $17)
         WHERE id = $1",
        job_id,
        content.title,
        content.category as _,
        content.country.as_str(),
        content.remote,
        content.job_type as _,
        content.description,
        content.status as _,
        content.work_site as _,
        content.location,
        content.rotation as _,
        content.pay as _,
        content.start_date as _,
        content.closing_date as _,
        content.experience_level as _,
        content.visa_sponsorship,
        (content.status == JobStatus::Open).then_some(now),
    )
    .execute(&mut *connection)
    .await?;
    replace_requirements(connection, job_id, &content.requirements).await
}

async fn replace_requirements(
    connection: &mut PgConnection,
    job_id: Uuid,
    requirements: &[JobRequirement],
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM job_requirements WHERE job_id = $1", job_id)
        .execute(&mut *connection)
        .await?;
    let (positions, catalogue_ids): (Vec<i32>, Vec<String>) = (0..)
        .zip(requirements)
        .flat_map(|(position, requirement)| repeat(position).zip(requirement.accepted_ids.clone()))
        .unzip();
    let result = sqlx::query!(
        "INSERT INTO job_requirements (job_id, position, catalogue_id)
         SELECT $1, * FROM unnest($2::integer[], $3::text[])",
        job_id,
        &positions,
        &catalogue_ids,
    )
    .execute(connection)
    .await;
    match result {
        Ok(_) => Ok(()),
        Err(error) if violates_constraint(&error, "job_requirements_in_catalogue") => Err(
            ApiError::invalid_field("requirements", "Choose certificates from the list."),
        ),
        Err(error) => Err(error.into()),
    }
}

pub async fn delete_job(connection: &mut PgConnection, job_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM jobs WHERE id = $1", job_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Moves the end of the current sponsorship, or starts one at `now`.
pub async fn set_sponsorship(
    connection: &mut PgConnection,
    job_id: Uuid,
    sponsored_until: DateTime<Utc>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE jobs SET
             sponsored_from = CASE WHEN sponsored_until > $3 THEN sponsored_from ELSE $3 END,
             sponsored_until = $2
         WHERE id = $1",
        job_id,
        sponsored_until,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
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
