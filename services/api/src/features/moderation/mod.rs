//! Reports, the moderators' decisions on them, suspensions, and the history of both.

mod case_queries;
mod case_routes;
mod history_queries;
mod history_routes;
mod report_queries;
mod report_routes;
mod suspension_queries;
mod suspension_routes;
mod targets;
mod types;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(report_routes::create_report)
        .service(case_routes::get_moderation_counts)
        .service(case_routes::list_report_cases)
        .service(case_routes::hide_reported_content)
        .service(case_routes::dismiss_reports)
        .service(case_routes::undo_report_decision)
        .service(suspension_routes::list_suspensions)
        .service(suspension_routes::suspend_member)
        .service(suspension_routes::restore_member)
        .service(history_routes::list_moderation_actions);
}
