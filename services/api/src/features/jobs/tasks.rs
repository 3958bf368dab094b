use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{list_queries, saved_search_queries};
use crate::{
    features::notifications::{NotificationEvent, create_notifications},
    state::AppState,
    tasks::get_state,
};

const RECIPIENTS_PER_TRANSACTION: usize = 500;

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options.define_job::<AnnounceJob>())
}

/// Notifies the members whose saved search matches a new job, and the company's followers. A member
/// gets one notification for each job, so a retry repeats none.
#[derive(Serialize, Deserialize)]
pub struct AnnounceJob {
    pub job_id: Uuid,
}

impl TaskHandler for AnnounceJob {
    const IDENTIFIER: &'static str = "announce_job";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let Self { job_id } = self;
        let state = get_state(&context);
        let now = state.clock.now();

        let mut connection = state.pool.acquire().await?;
        let alerted_ids =
            saved_search_queries::list_alerted_member_ids(&mut connection, job_id, now).await?;
        let follower_ids =
            list_queries::list_job_follower_ids(&mut connection, job_id, now).await?;
        drop(connection);

        notify_members(
            state,
            &alerted_ids,
            NotificationEvent::SavedSearchMatched { job_id },
        )
        .await?;
        notify_members(
            state,
            &follower_ids,
            NotificationEvent::JobPublished { job_id },
        )
        .await
    }
}

async fn notify_members(
    state: &AppState,
    recipient_ids: &[Uuid],
    event: NotificationEvent,
) -> anyhow::Result<()> {
    for batch_ids in recipient_ids.chunks(RECIPIENTS_PER_TRANSACTION) {
        let mut transaction = state.pool.begin().await?;
        let notifications =
            create_notifications(state, &mut transaction, batch_ids, None, event).await?;
        transaction.commit().await?;
        notifications.publish(state);
    }
    Ok(())
}
