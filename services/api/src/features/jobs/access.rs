use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{queries, terms::JobStatus, types::Job};
use crate::{
    domain::UserRole,
    features::companies::{AdministeredCompany, require_company_admin},
    http::{ApiError, ApiResult, ErrorCode, Member},
};

/// Returns 404 for a closed job, unless `member` applied to it, saved it, manages it or moderates.
pub async fn require_readable_job(
    connection: &mut PgConnection,
    member: Member,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Job> {
    let job = queries::get_visible_job(connection, member.id, job_id, now).await?;
    let may_read_when_closed = job.application.is_some()
        || job.saved
        || job.management.is_some()
        || member.role == UserRole::Moderator;
    if job.status == JobStatus::Closed && !may_read_when_closed {
        return Err(ApiError::new(ErrorCode::NotFound, "This job has closed."));
    }
    Ok(job)
}

/// Locks the job for a change. Returns 403 unless `admin_id` is an admin of its company.
pub async fn lock_managed_job(
    connection: &mut PgConnection,
    admin_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<(Job, AdministeredCompany)> {
    let summary = queries::get_job_summary(connection, admin_id, job_id, now).await?;
    let company = require_company_admin(connection, admin_id, summary.company_id).await?;
    queries::lock_job(connection, job_id).await?;
    let job = queries::get_visible_job(connection, admin_id, job_id, now).await?;
    Ok((job, company))
}
