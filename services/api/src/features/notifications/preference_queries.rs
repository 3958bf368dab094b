use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{
    NotificationPreference, NotificationTopic, UpdateNotificationPreferenceRequest,
};

pub async fn list_preferences(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<NotificationPreference>> {
    sqlx::query_as!(
        NotificationPreference,
        r#"SELECT topic AS "topic!: _", push AS "push!", mail AS "mail!"
           FROM unnest(enum_range(NULL::notification_topic)) AS topic,
                get_notification_preference($1, topic)
           ORDER BY topic"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn upsert_preference(
    connection: &mut PgConnection,
    user_id: Uuid,
    change: &UpdateNotificationPreferenceRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notification_preferences AS stored (user_id, topic, push, mail)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, topic)
         DO UPDATE SET push = coalesce($3, stored.push), mail = coalesce($4, stored.mail)",
        user_id,
        change.topic as NotificationTopic,
        change.push,
        change.mail,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_email(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT email FROM users WHERE id = $1", user_id)
        .fetch_one(connection)
        .await
}
