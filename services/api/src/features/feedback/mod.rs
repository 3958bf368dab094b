//! Bug reports, questions and feature requests from members.

mod queries;
mod routes;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_feedback)
        .service(routes::list_feedback);
}
