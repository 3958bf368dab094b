use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{ApplicantDetails, Application, CreateApplicationRequest};
use crate::http::{ApiError, ApiResult, TimeCursor};

/// Returns `None` unless `viewer_id` is the applicant or an admin of the company.
pub async fn find_visible_application(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    application_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Application>> {
    sqlx::query_scalar!(
        r#"SELECT application_view AS "application!: Application"
           FROM applications, build_application_view($1, applications, $3)
           WHERE id = $2 AND (
               user_id = $1 OR EXISTS (SELECT FROM list_received_applications($1) WHERE id = $2)
           )"#,
        viewer_id,
        application_id,
        now,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_visible_application(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    application_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Application> {
    find_visible_application(connection, viewer_id, application_id, now)
        .await?
        .ok_or_else(|| ApiError::not_found("application"))
}

pub async fn list_own_applications(
    connection: &mut PgConnection,
    user_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Application>> {
    sqlx::query_scalar!(
        r#"SELECT application_view AS "application!: Application"
           FROM applications, build_application_view($1, applications, $5)
           WHERE user_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        user_id,
        before.time,
        before.id,
        row_limit,
        now,
    )
    .fetch_all(connection)
    .await
}

/// Returns the company's admins who are not suspended and have no block with `applicant_id`.
pub async fn list_recipient_ids(
    connection: &mut PgConnection,
    company_id: Uuid,
    applicant_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM company_admins
         WHERE company_id = $1 AND NOT is_suspended(user_id)
           AND user_id NOT IN (SELECT user_id FROM list_blocked_member_ids($2))",
        company_id,
        applicant_id,
    )
    .fetch_all(connection)
    .await
}

/// Stores nothing if the member has applied to the job, or `application_id` exists.
pub async fn insert_application(
    connection: &mut PgConnection,
    application_id: Uuid,
    job_id: Uuid,
    user_id: Uuid,
    request: &CreateApplicationRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO applications (id, job_id, user_id, cv_id, cover_note, created_at, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6) ON CONFLICT DO NOTHING",
        application_id,
        job_id,
        user_id,
        request.cv_url.0,
        request.cover_note,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_withdrawn(
    connection: &mut PgConnection,
    application_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE applications SET withdrawn_at = $2, updated_at = $2
         WHERE id = $1 AND withdrawn_at IS NULL",
        application_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_applicant_details(
    connection: &mut PgConnection,
    admin_id: Uuid,
    application: &Application,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<ApplicantDetails>> {
    sqlx::query_as!(
        ApplicantDetails,
        r#"SELECT email, phone, city, country AS "country: _", available_from AS "available_from: _",
                  EXISTS (SELECT FROM check_can_message($1, $2)) AS "can_message!",
                  build_certification_match($3, $2, $4) AS "certification_match!: _",
                  ARRAY(
                      SELECT certification_view FROM list_certification_views($2, true)
                      ORDER BY (certification_view).name
                  ) AS "certifications!: _"
           FROM users JOIN profiles ON profiles.user_id = users.id WHERE users.id = $2"#,
        admin_id,
        application.user_id,
        application.job_id,
        now,
    )
    .fetch_optional(connection)
    .await
}
