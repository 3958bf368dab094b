//! Connection requests, and the lists of the people in a member's network.

mod list_queries;
mod list_routes;
mod queries;
mod relationship;
mod requests;
mod routes;
mod rules;
mod types;

pub use queries::delete_connection_between;
pub use relationship::{MutualConnections, NetworkMember, Relationship};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_routes::list_connections)
        .service(list_routes::list_mutual_connections)
        .service(list_routes::list_followers)
        .service(list_routes::list_followed_members)
        .service(routes::request_connection)
        .service(routes::accept_connection)
        .service(routes::decline_connection)
        .service(routes::withdraw_connection)
        .service(routes::remove_connection);
}
