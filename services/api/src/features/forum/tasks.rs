use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::reply_queries;
use crate::{
    features::notifications::{NotificationEvent, create_notifications},
    tasks::get_state,
};

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options.define_job::<NotifyThreadParticipants>())
}

/// Runs outside the request, because a long thread has thousands of participants.
#[derive(Serialize, Deserialize)]
pub struct NotifyThreadParticipants {
    pub reply_id: Uuid,
}

impl TaskHandler for NotifyThreadParticipants {
    const IDENTIFIER: &'static str = "notify_thread_participants";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let mut transaction = state.pool.begin().await?;
        let Some(audience) =
            reply_queries::find_reply_audience(&mut transaction, self.reply_id).await?
        else {
            return anyhow::Ok(());
        };
        let event = NotificationEvent::ThreadReplied {
            reply_id: self.reply_id,
        };
        let notifications = create_notifications(
            state,
            &mut transaction,
            &audience.participant_ids,
            Some(audience.author_id),
            event,
        )
        .await?;
        transaction.commit().await?;
        notifications.publish(state);
        Ok(())
    }
}
