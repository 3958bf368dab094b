use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{ModerationAction, ModerationActionKind};
use crate::http::TimeCursor;

pub async fn insert_case_action(
    connection: &mut PgConnection,
    kind: ModerationActionKind,
    moderator_id: Uuid,
    case_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO moderation_actions (id, kind, moderator_id, case_id, member_id, created_at)
         SELECT gen_random_uuid(), $1, $2, id, author_id, $4 FROM report_cases WHERE id = $3",
        kind as ModerationActionKind,
        moderator_id,
        case_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_member_action(
    connection: &mut PgConnection,
    kind: ModerationActionKind,
    moderator_id: Uuid,
    member_id: Uuid,
    reason: Option<&str>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO moderation_actions (id, kind, moderator_id, member_id, reason, created_at)
         VALUES (gen_random_uuid(), $1, $2, $3, $4, $5)",
        kind as ModerationActionKind,
        moderator_id,
        member_id,
        reason,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_actions(
    connection: &mut PgConnection,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<ModerationAction>> {
    sqlx::query_as!(
        ModerationAction,
        r#"SELECT id, kind AS "kind: _", reason, created_at,
                  (SELECT summarize_member(profiles) FROM profiles WHERE user_id = moderator_id)
                      AS "moderator: _",
                  (SELECT summarize_member(profiles) FROM profiles WHERE user_id = member_id)
                      AS "member: _",
                  (SELECT target_type FROM report_cases WHERE id = action.case_id) AS "target_type: _",
                  (
                      SELECT left(coalesce(snapshot_title, snapshot_text), 150)
                      FROM reports WHERE id = action.case_id
                  ) AS excerpt
           FROM moderation_actions AS action
           WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3"#,
        before.time, before.id, row_limit,
    )
    .fetch_all(connection)
    .await
}
