use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{queries, types::Application};
use crate::{
    features::{companies, jobs},
    http::{ApiError, ApiResult},
};

/// Returns 403 unless `user_id` is an admin of the job's company, on the premium plan.
pub async fn require_job_reviewer(
    connection: &mut PgConnection,
    user_id: Uuid,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let job = jobs::get_job_summary(connection, user_id, job_id, now).await?;
    require_premium_admin(connection, user_id, job.company_id, now).await
}

/// As [`require_job_reviewer`], and 404 for a member who is no party to the application. An
/// applicant who has since become an admin gets 403.
pub async fn require_application_reviewer(
    connection: &mut PgConnection,
    user_id: Uuid,
    application_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Application> {
    let application =
        queries::get_visible_application(connection, user_id, application_id, now).await?;
    if application.user_id == user_id {
        return Err(ApiError::forbidden(
            "You cannot review your own application.",
        ));
    }
    require_premium_admin(connection, user_id, application.company.id, now).await?;
    Ok(application)
}

async fn require_premium_admin(
    connection: &mut PgConnection,
    user_id: Uuid,
    company_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let company = companies::require_company_admin(connection, user_id, company_id).await?;
    company.require_premium("Applicant review", now)?;
    Ok(())
}
