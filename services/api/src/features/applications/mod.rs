//! Applying to a job, and a company's review of its applicants.

mod access;
mod applicant_queries;
mod applicant_routes;
mod applicant_types;
mod export;
mod note_queries;
mod note_routes;
mod queries;
mod requirement_set;
mod review;
mod routes;
mod status_queries;
mod status_routes;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_application)
        .service(routes::list_my_applications)
        .service(routes::get_application)
        .service(routes::withdraw_application)
        .service(applicant_routes::list_applicants)
        .service(applicant_routes::list_application_ids)
        .service(applicant_routes::export_applicants)
        .service(status_routes::update_application)
        .service(status_routes::update_applications)
        .service(status_routes::send_closure_notices)
        .service(note_routes::create_application_note)
        .service(note_routes::delete_application_note);
}
