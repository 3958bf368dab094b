use chrono::TimeDelta;
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use object_store::ObjectStoreExt;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{cleanup_queries, types::FileVariant};
use crate::{
    state::AppState,
    tasks::{Schedule, get_state, schedule_task},
};

pub const UNUSED_UPLOAD_TTL: TimeDelta = TimeDelta::days(1);

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    schedule_task::<DeleteUnusedMedia>(options, Schedule::Hourly { minute: 20 })
}

/// Deletes the uploads that nothing refers to, then the files of all deleted uploads.
#[derive(Default, Serialize, Deserialize)]
pub struct DeleteUnusedMedia {}

impl TaskHandler for DeleteUnusedMedia {
    const IDENTIFIER: &'static str = "delete_unused_media";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_state(&context);
        let now = state.clock.now();

        let mut transaction = state.pool.begin().await?;
        let unused_ids =
            cleanup_queries::lock_unused_uploads(&mut transaction, now - UNUSED_UPLOAD_TTL).await?;
        cleanup_queries::delete_unused_uploads(&mut transaction, &unused_ids).await?;
        let orphaned_ids = cleanup_queries::list_orphaned_files(&mut transaction, now).await?;
        transaction.commit().await?;

        for media_id in orphaned_ids {
            delete_files(state, media_id).await?;
        }
        anyhow::Ok(())
    }
}

async fn delete_files(state: &AppState, media_id: Uuid) -> anyhow::Result<()> {
    for variant in [FileVariant::Full, FileVariant::Thumbnail] {
        match state
            .media_store
            .delete(&variant.build_store_path(media_id))
            .await
        {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error.into()),
        }
    }
    Ok(cleanup_queries::delete_orphaned_file(&mut *state.pool.acquire().await?, media_id).await?)
}
