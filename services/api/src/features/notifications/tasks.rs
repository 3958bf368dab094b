use chrono::TimeDelta;
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    delivery::{Alert, Channel, send_alert},
    queries,
    text::render_notification,
};
use crate::tasks::{Schedule, get_state, schedule_task};

/// Longer than any reminder period, since the stored row is what prevents a second reminder.
const RETENTION_PERIOD: TimeDelta = TimeDelta::days(180);

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    let options = options.define_job::<DeliverNotification>();
    schedule_task::<DeleteOldNotifications>(
        options,
        Schedule::Daily {
            hour: 3,
            minute: 20,
        },
    )
}

/// One task for each channel, so that retrying a mail does not repeat the push.
#[derive(Serialize, Deserialize)]
pub struct DeliverNotification {
    pub notification_id: Uuid,
    pub channel: Channel,
}

impl TaskHandler for DeliverNotification {
    const IDENTIFIER: &'static str = "deliver_notification";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let row = queries::find_visible_notification(
            &mut *state.pool.acquire().await?,
            self.notification_id,
        )
        .await?;
        let Some(row) = row else {
            return Ok(());
        };

        let recipient_id = row.recipient_id;
        let notification = render_notification(row);
        let alert = Alert {
            recipient_id,
            summary: notification.text,
            quotation: notification.excerpt,
            link: notification.link,
        };
        send_alert(state, self.channel, alert).await
    }
}

#[derive(Default, Serialize, Deserialize)]
pub struct DeleteOldNotifications {}

impl TaskHandler for DeleteOldNotifications {
    const IDENTIFIER: &'static str = "delete_old_notifications";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let mut connection = state.pool.acquire().await?;
        queries::delete_notifications_before(&mut connection, state.clock.now() - RETENTION_PERIOD)
            .await
    }
}
