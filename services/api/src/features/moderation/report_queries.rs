use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{CreateReportRequest, Report, ReportTargetType};

/// Creates the target's case, or reopens it if it was dismissed, and locks it. Returns `None` if
/// the reporter may not see the target.
pub async fn open_case(
    connection: &mut PgConnection,
    report_id: Uuid,
    reporter_id: Uuid,
    request: &CreateReportRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query!(
        "INSERT INTO report_cases (id, target_type, target_id, author_id, company_id, link,
                                   status_changed_at)
         SELECT $1, target_type, target_id, author_id, company_id, link, $5
         FROM list_report_targets($2) WHERE target_type = $3 AND target_id = $4
         ON CONFLICT DO NOTHING",
        report_id,
        reporter_id,
        request.target_type as ReportTargetType,
        request.target_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "UPDATE report_cases SET
             status = CASE status WHEN 'dismissed' THEN 'open' ELSE status END,
             status_changed_at = CASE status WHEN 'dismissed' THEN $4 ELSE status_changed_at END
         WHERE target_type = $2 AND target_id = $3
           AND EXISTS (SELECT FROM list_report_targets($1) WHERE target_type = $2 AND target_id = $3)
         RETURNING id",
        reporter_id, request.target_type as ReportTargetType, request.target_id, now,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the id of a report that `reporter_id` has made since the case was last opened.
pub async fn find_undecided_report_id(
    connection: &mut PgConnection,
    case_id: Uuid,
    reporter_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT reports.id FROM reports JOIN report_cases ON report_cases.id = case_id
         WHERE case_id = $1 AND reporter_id = $2 AND created_at >= status_changed_at",
        case_id,
        reporter_id,
    )
    .fetch_optional(connection)
    .await
}

/// Stores the report with a snapshot of the target's text and images.
pub async fn insert_report(
    connection: &mut PgConnection,
    report_id: Uuid,
    case_id: Uuid,
    reporter_id: Uuid,
    request: &CreateReportRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH target AS (
             SELECT * FROM list_report_targets($3) WHERE target_type = $4 AND target_id = $5
         ), report AS (
             INSERT INTO reports (id, case_id, reporter_id, reason, snapshot_title, snapshot_text,
                                  created_at)
             SELECT $1, $2, $3, $6, title, text, $7 FROM target
         )
         INSERT INTO report_images (report_id, position, media_id)
         SELECT $1, position, media_id
         FROM target, unnest(image_ids) WITH ORDINALITY AS image (media_id, position)
         WHERE media_id IS NOT NULL",
        report_id,
        case_id,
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

pub async fn find_report(
    connection: &mut PgConnection,
    report_id: Uuid,
) -> sqlx::Result<Option<Report>> {
    sqlx::query_as!(
        Report,
        r#"SELECT reports.id, target_type AS "target_type: _", target_id, reason,
                  reporter_id AS "reporter_id!", status AS "status: _"
           FROM reports JOIN report_cases ON report_cases.id = case_id WHERE reports.id = $1"#,
        report_id,
    )
    .fetch_optional(connection)
    .await
}
