//! Connection requests, and the lists of the people in a member's network.

mod relationship;

pub use relationship::{ConnectionState, MutualConnections, NetworkMember, Relationship};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
