//! Posts, the feed, likes and comments.

mod comment_queries;
mod comment_routes;
mod list_queries;
mod list_routes;
mod queries;
mod routes;
mod types;

pub use comment_queries::set_comment_hidden;
pub use queries::set_post_hidden;
pub use types::Post;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_routes::list_feed_posts)
        .service(list_routes::list_posts)
        .service(routes::create_post)
        .service(routes::get_post)
        .service(routes::update_post)
        .service(routes::delete_post)
        .service(routes::like_post)
        .service(routes::unlike_post)
        .service(comment_routes::list_comments)
        .service(comment_routes::create_comment)
        .service(comment_routes::update_comment)
        .service(comment_routes::delete_comment);
}
