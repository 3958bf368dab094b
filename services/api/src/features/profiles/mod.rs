//! Onboarding, the profile header, its sections and profile import.

mod import;
mod organizations;
mod queries;
mod routes;
mod rules;
mod sections;
mod types;
mod validation;

pub use queries::{load_own_profile, set_profile_hidden};
pub use types::Profile;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::complete_onboarding)
        .service(routes::get_profile)
        .service(routes::update_profile)
        .service(import::import_profile)
        .service(organizations::list_employer_names)
        .service(organizations::list_school_names);
    sections::configure_routes(config);
}
