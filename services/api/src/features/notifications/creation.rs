use sqlx::PgConnection;
use uuid::Uuid;

use super::{event::NotificationEvent, queries, tasks::DeliverNotification};
use crate::{realtime::Event, state::AppState, tasks::enqueue_tasks};

/// Notifications that a transaction has stored.
#[must_use = "call publish after the transaction commits"]
#[derive(Default)]
pub struct CreatedNotifications {
    recipient_ids: Vec<Uuid>,
}

impl CreatedNotifications {
    /// Updates the unread count on the recipients' open sockets.
    pub fn publish(self, state: &AppState) {
        for user_id in self.recipient_ids {
            state
                .realtime
                .publish(Event::NotificationsChanged { user_id });
        }
    }
}

/// Notifies each of `recipient_ids` of `event`, and enqueues the pushes and mails that they accept.
///
/// `actor_id` is the member who caused the event, and is never notified. If `event` reveals its
/// actor, nor is a recipient who blocks the actor or is blocked by them.
pub async fn create_notifications(
    state: &AppState,
    connection: &mut PgConnection,
    recipient_ids: &[Uuid],
    actor_id: Option<Uuid>,
    event: NotificationEvent,
) -> anyhow::Result<CreatedNotifications> {
    let notifications = queries::upsert_notifications(
        connection,
        recipient_ids,
        actor_id,
        event,
        state.clock.now(),
    )
    .await?;

    let mut tasks = Vec::new();
    for notification in &notifications {
        for &channel in &notification.channels {
            tasks.push(DeliverNotification {
                notification_id: notification.id,
                channel,
            });
        }
    }
    enqueue_tasks(connection, &tasks).await?;

    Ok(CreatedNotifications {
        recipient_ids: notifications
            .iter()
            .map(|notification| notification.recipient_id)
            .collect(),
    })
}
