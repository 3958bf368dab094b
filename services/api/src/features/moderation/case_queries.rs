use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{ModerationCounts, ReportCase, ReportStatus};
use crate::http::{ApiError, ApiResult, TimeCursor};

pub async fn count_pending_items(connection: &mut PgConnection) -> sqlx::Result<ModerationCounts> {
    sqlx::query_as!(
        ModerationCounts,
        r#"SELECT (SELECT count(*)::integer FROM report_cases WHERE status = 'open')
                      AS "report_count!",
                  (SELECT count(*)::integer FROM plan_orders WHERE status = 'pending')
                      AS "plan_order_count!",
                  (SELECT count(*)::integer FROM verification_requests WHERE status = 'pending')
                      AS "verification_count!""#,
    )
    .fetch_one(connection)
    .await
}

pub async fn list_cases(
    connection: &mut PgConnection,
    status: ReportStatus,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<ReportCase>> {
    sqlx::query_scalar!(
        r#"SELECT report_case AS "report_case!: ReportCase" FROM report_case_views
           WHERE status = $1 AND (status_changed_at, id) < ($2, $3)
           ORDER BY status_changed_at DESC, id DESC LIMIT $4"#,
        status as ReportStatus,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

/// Locks and returns the case that `report_id` belongs to.
pub async fn lock_case(connection: &mut PgConnection, report_id: Uuid) -> ApiResult<ReportCase> {
    sqlx::query_scalar!(
        r#"SELECT report_case AS "report_case!: ReportCase" FROM report_case_views
           WHERE id = (SELECT case_id FROM reports WHERE id = $1) FOR NO KEY UPDATE"#,
        report_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("report"))
}

pub async fn set_case_status(
    connection: &mut PgConnection,
    case_id: Uuid,
    status: ReportStatus,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE report_cases SET status = $2, status_changed_at = $3 WHERE id = $1",
        case_id,
        status as ReportStatus,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
