//! Vacancies, the certificate match, saved jobs and saved searches.

mod match_types;
mod queries;
mod types;

use graphile_worker::WorkerOptions;
pub use match_types::{CertificationMatch, RequirementMatch, RequirementStatus};
pub use queries::{close_company_jobs, get_job_summary, lock_open_job, set_job_hidden};
pub use types::{ApplicationStatus, JobStatus, JobSummary};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}

pub fn register_tasks(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options)
}
