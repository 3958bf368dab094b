//! Conversations between two members, and the socket that `docs/socket-protocol.md` describes.

mod alerts;
mod conversation_queries;
mod frames;
mod message_queries;
mod messaging;
mod routes;
mod socket;
mod socket_context;
mod socket_routes;
mod types;

pub use alerts::register_tasks;
pub use frames::FrameSchemas;
pub use message_queries::set_message_hidden;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_conversations)
        .service(routes::create_conversation)
        .service(routes::get_conversation)
        .service(routes::list_messages)
        .service(routes::get_unread_counts)
        .route("/ws", actix_web::web::get().to(socket_routes::open_socket));
}

/// Runs for the lifetime of an instance.
pub async fn run_realtime(state: &AppState) {
    state.realtime.run(&state.pool).await;
}
