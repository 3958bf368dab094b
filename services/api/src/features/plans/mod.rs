//! The premium plan, which an admin orders by invoice and a moderator confirms once it is paid.

mod mail;
mod moderation_routes;
mod queries;
mod routes;
mod rules;
mod tasks;
mod types;

pub use tasks::{SendPlanExpiryReminders, register_tasks};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_company_plan)
        .service(routes::create_plan_order)
        .service(routes::cancel_plan_order)
        .service(moderation_routes::list_plan_orders)
        .service(moderation_routes::confirm_plan_order)
        .service(moderation_routes::reject_plan_order);
}
