use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{
    delivery::Channel,
    event::NotificationEvent,
    types::{NotificationRow, NotificationTopic},
};
use crate::http::TimeCursor;

/// Each counted row costs a visibility check, and a badge shows no more than "99+".
const MAX_UNREAD_COUNT: i64 = 100;

pub struct StoredNotification {
    pub id: Uuid,
    pub recipient_id: Uuid,
    /// Empty for a renewed notification, which is not delivered again.
    pub channels: Vec<Channel>,
}

/// Returns the notifications that were inserted or renewed.
pub async fn upsert_notifications(
    connection: &mut PgConnection,
    recipient_ids: &[Uuid],
    actor_id: Option<Uuid>,
    event: NotificationEvent,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<StoredNotification>> {
    let revealed_actor_id = actor_id.filter(|_| event.reveals_actor());
    let stored_actor_id = revealed_actor_id.filter(|_| !event.is_grouped());
    // The order makes concurrent calls lock their rows in the same sequence.
    sqlx::query_as!(
        StoredNotification,
        r#"INSERT INTO notifications
               (recipient_id, actor_id, event, subject, deduplication_key, created_at)
           SELECT candidate_id, $4, $5, $6, $7, $8
           FROM unnest($1::uuid[]) AS candidate_id
           WHERE candidate_id IS DISTINCT FROM $2
             AND candidate_id NOT IN (SELECT user_id FROM list_blocked_member_ids($3))
           GROUP BY candidate_id ORDER BY candidate_id
           ON CONFLICT (recipient_id, deduplication_key, actor_id)
               WHERE deduplication_key IS NOT NULL
               DO UPDATE SET created_at = $8, read = false, renewed = true WHERE $9
           RETURNING id, recipient_id, ARRAY(
               SELECT channel FROM list_enabled_channels(recipient_id, $10) WHERE NOT renewed
           ) AS "channels!: Vec<Channel>""#,
        recipient_ids,
        actor_id,
        revealed_actor_id,
        stored_actor_id,
        Json(event) as _,
        Json(event.get_subject()) as _,
        event.get_deduplication_key(),
        now,
        event.is_renewed_by_repeat(),
        event.get_topic() as NotificationTopic,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_notifications(
    connection: &mut PgConnection,
    recipient_id: Uuid,
    before: TimeCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<NotificationRow>> {
    sqlx::query_scalar!(
        r#"SELECT notification_view AS "row!: NotificationRow" FROM visible_notifications
           WHERE recipient_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        recipient_id,
        before.time,
        before.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_visible_notification(
    connection: &mut PgConnection,
    notification_id: Uuid,
) -> sqlx::Result<Option<NotificationRow>> {
    sqlx::query_scalar!(
        r#"SELECT notification_view AS "row!: NotificationRow"
           FROM visible_notifications WHERE id = $1"#,
        notification_id,
    )
    .fetch_optional(connection)
    .await
}

/// Counts up to `MAX_UNREAD_COUNT`.
pub async fn count_unread_notifications(
    connection: &mut PgConnection,
    recipient_id: Uuid,
) -> sqlx::Result<i32> {
    sqlx::query_scalar!(
        r#"SELECT count(*)::integer AS "count!" FROM (
               SELECT FROM visible_notifications WHERE recipient_id = $1 AND NOT read LIMIT $2
           ) AS unread"#,
        recipient_id,
        MAX_UNREAD_COUNT,
    )
    .fetch_one(connection)
    .await
}

pub async fn mark_notifications_read(
    connection: &mut PgConnection,
    recipient_id: Uuid,
    until: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET read = true
         WHERE recipient_id = $1 AND NOT read AND created_at <= $2",
        recipient_id,
        until,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_notifications_before(
    connection: &mut PgConnection,
    cutoff_time: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM notifications WHERE created_at < $1",
        cutoff_time
    )
    .execute(connection)
    .await?;
    Ok(())
}
