use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{CreateFeedbackRequest, Feedback, FeedbackKind};
use crate::http::TimeCursor;

/// Returns the stored record if `feedback_id` exists; the no-op update makes `RETURNING` yield it.
pub async fn insert_feedback(
    connection: &mut PgConnection,
    feedback_id: Uuid,
    user_id: Uuid,
    request: &CreateFeedbackRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Feedback> {
    sqlx::query_as!(
        Feedback,
        r#"INSERT INTO feedback (id, user_id, kind, text, app_version, created_at)
           VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO UPDATE SET id = $1
           RETURNING id, user_id, kind AS "kind: _", text, app_version, created_at,
               (SELECT summarize_member(profiles) FROM profiles WHERE user_id = $2) AS "member!: _""#,
        feedback_id, user_id, request.kind as FeedbackKind, request.text, request.app_version, now,
    )
    .fetch_one(connection)
    .await
}

pub async fn list_feedback(
    connection: &mut PgConnection,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Feedback>> {
    sqlx::query_as!(
        Feedback,
        r#"SELECT id, user_id, kind AS "kind: _", text, app_version, created_at,
                  summarize_member(profiles) AS "member!: _"
           FROM feedback JOIN profiles USING (user_id)
           WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3"#,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}
