use graphile_worker::WorkerOptions;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options)
}
