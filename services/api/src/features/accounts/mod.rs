//! A member's control of their own data: download and deletion.

mod queries;
mod routes;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::export_account_data)
        .service(routes::delete_account);
}
