use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    delivery::Channel,
    types::{NotificationPreference, NotificationTopic},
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
    preference: &NotificationPreference,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notification_preferences (user_id, topic, push, mail) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, topic) DO UPDATE SET push = $3, mail = $4",
        user_id,
        preference.topic as NotificationTopic,
        preference.push,
        preference.mail,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the channels on which `user_id` accepts `topic` and can be reached.
pub async fn list_enabled_channels(
    connection: &mut PgConnection,
    user_id: Uuid,
    topic: NotificationTopic,
) -> sqlx::Result<Vec<Channel>> {
    sqlx::query_scalar!(
        r#"SELECT channel AS "channel!: Channel" FROM list_enabled_channels($1, $2)"#,
        user_id,
        topic as NotificationTopic,
    )
    .fetch_all(connection)
    .await
}

pub async fn get_email(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT email FROM users WHERE id = $1", user_id)
        .fetch_one(connection)
        .await
}
