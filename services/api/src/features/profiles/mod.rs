//! Onboarding, the profile header and its sections.

mod queries;
mod routes;
mod types;

use graphile_worker::WorkerOptions;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::complete_onboarding);
}

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options)
}
