use graphile_worker::WorkerOptions;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options)
}

/// The socket's frame types, which no HTTP route refers to.
#[derive(utoipa::OpenApi)]
pub struct FrameSchemas;

/// Runs for the lifetime of an instance.
pub async fn run_realtime(state: &crate::state::AppState) {
    state.shutdown.cancelled().await;
}
