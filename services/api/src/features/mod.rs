//! One module a feature. A feature imports only those that `configure_routes` lists before it.

pub mod accounts;
pub mod applications;
pub mod auth;
pub mod blocks;
pub mod certifications;
pub mod chat;
pub mod companies;
pub mod connections;
pub mod feedback;
pub mod follows;
pub mod forum;
pub mod jobs;
pub mod media;
pub mod moderation;
pub mod news;
pub mod notifications;
pub mod plans;
pub mod posts;
pub mod profiles;
pub mod projects;
pub mod search;

pub use chat::run_realtime;
use graphile_worker::WorkerOptions;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::http::health;

pub fn configure_routes(config: &mut ServiceConfig) {
    health::configure_routes(config);
    media::configure_routes(config);
    notifications::configure_routes(config);
    auth::configure_routes(config);
    certifications::configure_routes(config);
    follows::configure_routes(config);
    connections::configure_routes(config);
    blocks::configure_routes(config);
    profiles::configure_routes(config);
    companies::configure_routes(config);
    plans::configure_routes(config);
    jobs::configure_routes(config);
    applications::configure_routes(config);
    projects::configure_routes(config);
    posts::configure_routes(config);
    forum::configure_routes(config);
    chat::configure_routes(config);
    news::configure_routes(config);
    feedback::configure_routes(config);
    search::configure_routes(config);
    moderation::configure_routes(config);
    accounts::configure_routes(config);
}

pub fn register_tasks(mut options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    options = media::register_tasks(options)?;
    options = notifications::register_tasks(options)?;
    options = auth::register_tasks(options)?;
    options = certifications::register_tasks(options)?;
    options = plans::register_tasks(options)?;
    options = jobs::register_tasks(options)?;
    options = forum::register_tasks(options)?;
    options = chat::register_tasks(options)?;
    news::register_tasks(options)
}
