//! The certification catalogue, members' certifications and their expiry reminders. The routes
//! that edit a certification are among the profile's sections.

mod queries;
mod routes;
mod rules;
mod tasks;
mod types;

pub use queries::{delete_certification, upsert_certification};
pub use tasks::{SendExpiryReminders, register_tasks};
pub use types::{Certification, CertificationContent};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::list_catalogue_certifications);
}
