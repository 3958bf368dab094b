//! Vacancies, the certificate match, saved jobs and saved searches.

mod access;
mod content;
mod list_queries;
mod list_routes;
mod match_types;
mod queries;
mod routes;
mod rules;
mod saved_job_queries;
mod saved_job_routes;
mod saved_search_queries;
mod saved_search_routes;
mod search_types;
mod sponsorship_routes;
mod tasks;
mod terms;
mod types;

pub use match_types::CertificationMatch;
pub use queries::{close_company_jobs, get_job_summary, lock_open_job, set_job_hidden};
pub use tasks::register_tasks;
pub use terms::JobStatus;
pub use types::{ApplicationStatus, JobSummary};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_routes::list_jobs)
        .service(list_routes::list_company_jobs)
        .service(list_routes::list_managed_jobs)
        .service(routes::create_job)
        .service(routes::get_job)
        .service(routes::update_job)
        .service(routes::delete_job)
        .service(routes::duplicate_job)
        .service(sponsorship_routes::sponsor_job)
        .service(sponsorship_routes::end_job_sponsorship)
        .service(saved_job_routes::list_saved_jobs)
        .service(saved_job_routes::save_job)
        .service(saved_job_routes::unsave_job)
        .service(saved_search_routes::list_saved_searches)
        .service(saved_search_routes::create_saved_search)
        .service(saved_search_routes::update_saved_search)
        .service(saved_search_routes::delete_saved_search);
}
