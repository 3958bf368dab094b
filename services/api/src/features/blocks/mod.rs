//! Blocking members. The SQL function `check_visibility` applies a block to every read.

mod queries;
mod routes;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::block_member)
        .service(routes::unblock_member)
        .service(routes::list_blocks);
}
