//! Forum categories, threads and replies.

mod list_queries;
mod queries;
mod reply_queries;
mod reply_routes;
mod routes;
mod search_queries;
mod tasks;
mod types;

pub use queries::set_thread_hidden;
pub use reply_queries::set_reply_hidden;
pub use tasks::register_tasks;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_forum_categories)
        .service(routes::list_threads)
        .service(routes::create_thread)
        .service(routes::get_thread)
        .service(routes::update_thread)
        .service(routes::delete_thread)
        .service(routes::set_thread_answer)
        .service(reply_routes::list_replies)
        .service(reply_routes::create_reply)
        .service(reply_routes::update_reply)
        .service(reply_routes::delete_reply);
}
