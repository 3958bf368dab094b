//! Company pages, their admins and verification.

mod access;
mod types;

pub use access::{AdministeredCompany, require_company_admin};
pub use types::CompanySummary;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
