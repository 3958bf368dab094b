use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};

use super::queries;
use crate::{
    features::notifications::{NotificationEvent, create_notifications},
    state::AppState,
    tasks::{Schedule, get_state, schedule_task},
};

const REMINDER_LEAD_DAYS: [i32; 3] = [90, 30, 7];
const REMINDER_BATCH_SIZE: i64 = 200;

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    schedule_task::<SendExpiryReminders>(options, Schedule::Hourly { minute: 25 })
}

#[derive(Default, Serialize, Deserialize)]
pub struct SendExpiryReminders {}

impl TaskHandler for SendExpiryReminders {
    const IDENTIFIER: &'static str = "send_certification_expiry_reminders";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        while send_reminder_batch(get_state(&context)).await? > 0 {}
        anyhow::Ok(())
    }
}

/// Returns the number of reminders sent.
async fn send_reminder_batch(state: &AppState) -> anyhow::Result<usize> {
    let mut transaction = state.pool.begin().await?;
    let reminders = queries::claim_due_reminders(
        &mut transaction,
        state.clock.now().date_naive(),
        &REMINDER_LEAD_DAYS,
        REMINDER_BATCH_SIZE,
    )
    .await?;
    let mut notifications = Vec::new();
    for reminder in &reminders {
        let event = NotificationEvent::CertificationExpiring {
            certification_id: reminder.certification_id,
            expiry_date: reminder.expires_on,
            threshold_days: reminder.lead_days,
        };
        notifications.push(
            create_notifications(state, &mut transaction, &[reminder.user_id], None, event).await?,
        );
    }
    transaction.commit().await?;

    for notification in notifications {
        notification.publish(state);
    }
    Ok(reminders.len())
}
