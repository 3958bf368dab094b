//! Industry news from RSS, Atom and JSON feeds that the server ingests itself.

mod fetch;
mod parse;
mod queries;
mod routes;
mod tasks;
mod types;

pub use tasks::{IngestNews, enqueue_startup_ingestion, register_tasks};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_news_items)
        .service(routes::list_news_sources);
}
