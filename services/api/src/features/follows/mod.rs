//! Following members and companies.

mod company_queries;
mod company_routes;
mod queries;
mod routes;
mod types;

pub use queries::{delete_follow, insert_follow, lock_member_pair, require_visible_member};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::follow_member)
        .service(routes::unfollow_member)
        .service(company_routes::follow_company)
        .service(company_routes::unfollow_company)
        .service(company_routes::list_followed_companies);
}
