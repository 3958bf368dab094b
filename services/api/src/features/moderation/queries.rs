use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{CreateReportRequest, Report, ReportTargetType};

/// Stores nothing if the reporter may not see the target, or already has an open report on it.
pub async fn insert_report(
    connection: &mut PgConnection,
    report_id: Uuid,
    reporter_id: Uuid,
    request: &CreateReportRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reports (id, target_type, target_id, target_author_id, snapshot_text,
                              reporter_id, reason, created_at)
         SELECT $1, target_type, target_id, author_id, text, $2, $5, $6
         FROM list_report_targets($2) WHERE target_type = $3 AND target_id = $4
         ON CONFLICT DO NOTHING",
        report_id,
        reporter_id,
        request.target_type as ReportTargetType,
        request.target_id,
        request.reason,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the report with `report_id`, or else the reporter's open report on the same target.
pub async fn find_report(
    connection: &mut PgConnection,
    report_id: Uuid,
    reporter_id: Uuid,
    request: &CreateReportRequest,
) -> sqlx::Result<Option<Report>> {
    sqlx::query_as!(
        Report,
        r#"SELECT id, target_type AS "target_type: _", target_id, reason, status AS "status: _"
           FROM reports
           WHERE id = $1
              OR (reporter_id = $2 AND target_type = $3 AND target_id = $4 AND status = 'open')
           ORDER BY id = $1 DESC LIMIT 1"#,
        report_id,
        reporter_id,
        request.target_type as ReportTargetType,
        request.target_id,
    )
    .fetch_optional(connection)
    .await
}
