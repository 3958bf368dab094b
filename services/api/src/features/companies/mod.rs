//! Company pages, their admins and verification.

mod access;
mod admin_queries;
mod admin_routes;
mod brand_color;
mod list_queries;
mod list_routes;
mod queries;
mod routes;
mod types;
mod verification_queries;
mod verification_routes;
mod verification_types;
mod website_url;

pub use access::{
    AdministeredCompany, lock_administered_company, require_company_admin,
    require_independent_moderator,
};
pub use admin_queries::{list_admin_ids, remove_admin_from_companies};
pub use queries::{get_visible_company, lock_company, set_company_hidden, set_plan_expiry};
pub use types::{CompanyOverview, CompanySummary, RejectionRequest};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_routes::list_companies)
        .service(list_routes::list_my_companies)
        .service(routes::create_company)
        .service(routes::get_company)
        .service(routes::update_company)
        .service(admin_routes::get_company_console)
        .service(admin_routes::add_company_admin)
        .service(admin_routes::remove_company_admin)
        .service(verification_routes::create_verification_request)
        .service(verification_routes::list_verification_requests)
        .service(verification_routes::approve_verification_request)
        .service(verification_routes::reject_verification_request);
}
