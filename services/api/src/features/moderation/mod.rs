//! Reports, and the moderators' decisions on them.

mod queries;
mod routes;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::create_report);
}
