//! Push and mail for messages to a member who has no open socket.

use chrono::{DateTime, Utc};
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    features::notifications::{Alert, Channel, send_alert},
    tasks::{enqueue_tasks, get_state},
};

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options.define_job::<DeliverMessageAlert>())
}

/// Unless `recipient_id` is online, enqueues alerts for the newest message of each unread
/// conversation that has been active since `since`, or only of `conversation_id`. A mail is
/// enqueued only for a conversation's first unread message.
pub async fn enqueue_message_alerts(
    connection: &mut PgConnection,
    recipient_id: Uuid,
    conversation_id: Option<Uuid>,
    since: DateTime<Utc>,
) -> sqlx::Result<()> {
    let tasks = sqlx::query_as!(
        DeliverMessageAlert,
        r#"SELECT messages.id AS message_id, channel AS "channel!: Channel"
           FROM conversation_members AS member
           JOIN conversations ON conversations.id = member.conversation_id
           JOIN messages ON messages.conversation_id = conversations.id AND sequence = last_sequence,
           list_enabled_channels($1, 'messages')
           WHERE user_id = $1 AND last_message_at >= $3 AND ($2::uuid IS NULL OR conversations.id = $2)
             AND sender_id = peer_id AND sequence > read_sequence
             AND (channel = 'push' OR unread_count = 1)
             AND NOT EXISTS (SELECT FROM online_members WHERE user_id = $1)"#,
        recipient_id,
        conversation_id,
        since,
    )
    .fetch_all(&mut *connection)
    .await?;
    enqueue_tasks(connection, &tasks).await
}

#[derive(Serialize, Deserialize)]
struct DeliverMessageAlert {
    message_id: Uuid,
    channel: Channel,
}

impl TaskHandler for DeliverMessageAlert {
    const IDENTIFIER: &'static str = "deliver_message_alert";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let alert = compose_alert(&mut *state.pool.acquire().await?, self.message_id).await?;
        match alert {
            Some(alert) => send_alert(state, self.channel, alert).await,
            None => Ok(()),
        }
    }
}

/// Returns `None` if the recipient has read the message or may no longer see it.
async fn compose_alert(
    connection: &mut PgConnection,
    message_id: Uuid,
) -> sqlx::Result<Option<Alert>> {
    let row = sqlx::query!(
        "SELECT member.user_id, conversation_id, sender.name, text
         FROM messages
         JOIN conversation_members AS member USING (conversation_id)
         JOIN profiles AS sender ON sender.user_id = sender_id,
         check_visibility(member.user_id, sender_id, messages.hidden)
         WHERE id = $1 AND peer_id = sender_id AND sequence > read_sequence",
        message_id,
    )
    .fetch_optional(connection)
    .await?;

    Ok(row.map(|row| {
        let (noun, quotation) = if row.text.is_empty() {
            ("photo", None)
        } else {
            ("message", Some(row.text))
        };
        Alert {
            recipient_id: row.user_id,
            summary: format!("{} sent you a {noun}", row.name),
            quotation,
            link: format!("/messages/{}", row.conversation_id),
        }
    }))
}
