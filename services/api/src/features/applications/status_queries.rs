//! Each update locks its rows in id order, so that two bulk changes cannot deadlock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::features::jobs::ApplicationStatus;

/// Skips an application that is withdrawn, has `status` already, or is not one to `job_id` that
/// `admin_id` may review. Returns the applicants of the others.
pub async fn update_statuses(
    connection: &mut PgConnection,
    admin_id: Uuid,
    job_id: Uuid,
    application_ids: &[Uuid],
    status: ApplicationStatus,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"WITH changed AS (
               UPDATE applications SET status = $4, updated_at = $5
               WHERE id = ANY (ARRAY(
                   SELECT id FROM applications
                   WHERE id = ANY ($3) AND job_id = $2 AND status <> $4 AND withdrawn_at IS NULL
                     AND (SELECT true FROM list_job_applications($1, $2) WHERE user_id = applications.user_id)
                   ORDER BY id FOR NO KEY UPDATE
               ))
               RETURNING id, user_id
           ), history AS (
               INSERT INTO application_status_changes (application_id, status, created_at)
               SELECT id, $4, $5 FROM changed
           )
           SELECT user_id AS "user_id!" FROM changed"#,
        admin_id,
        job_id,
        application_ids,
        status as _,
        now,
    )
    .fetch_all(connection)
    .await
}

/// Records that the job's undecided applicants are told of its closure, and returns them.
pub async fn mark_closure_notified(
    connection: &mut PgConnection,
    job_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE applications SET closure_notified_at = $2
         WHERE id = ANY (ARRAY(
             SELECT id FROM applications WHERE id IN (SELECT id FROM list_undecided_applications($1))
             ORDER BY id FOR NO KEY UPDATE
         ))
         RETURNING user_id",
        job_id,
        now,
    )
    .fetch_all(connection)
    .await
}
