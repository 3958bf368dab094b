//! People search and suggestions. The matching and scoring rules are SQL functions.

mod queries;
mod routes;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::search_people)
        .service(routes::list_suggestions);
}
