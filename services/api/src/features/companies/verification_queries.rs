use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::verification_types::{VerificationEvidence, VerificationRequest};
use crate::http::{ApiError, ApiResult, TimeCursor};

pub async fn get_request(
    connection: &mut PgConnection,
    request_id: Uuid,
) -> ApiResult<VerificationRequest> {
    sqlx::query_scalar!(
        r#"SELECT request_view AS "request!: VerificationRequest"
           FROM verification_requests AS request, build_verification_request_view(request)
           WHERE id = $1"#,
        request_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("request"))
}

pub async fn find_company_request(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<Option<VerificationRequest>> {
    sqlx::query_scalar!(
        r#"SELECT request_view AS "request!: VerificationRequest"
           FROM verification_requests AS request, build_verification_request_view(request)
           WHERE company_id = $1"#,
        company_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_pending_requests(
    connection: &mut PgConnection,
    after: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<VerificationRequest>> {
    sqlx::query_scalar!(
        r#"SELECT request_view AS "request!: VerificationRequest"
           FROM verification_requests AS request, build_verification_request_view(request)
           WHERE status = 'pending' AND (created_at, id) > ($1, $2)
           ORDER BY created_at, id LIMIT $3"#,
        after.time,
        after.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_request(
    connection: &mut PgConnection,
    request_id: Uuid,
    company_id: Uuid,
    requester_id: Uuid,
    evidence: &VerificationEvidence,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO verification_requests
             (id, company_id, requester_id, website, registration_number, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING",
        request_id,
        company_id,
        requester_id,
        evidence.website as _,
        evidence.registration_number,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_decision(
    connection: &mut PgConnection,
    request: &VerificationRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE verification_requests SET status = $2, rejection_reason = $3 WHERE id = $1",
        request.id,
        request.status as _,
        request.rejection_reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_company_request(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM verification_requests WHERE company_id = $1",
        company_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
