//! Projects that members create and join.

mod list_queries;
mod member_queries;
mod member_routes;
mod queries;
mod routes;
mod types;

pub use member_queries::transfer_owned_projects;
pub use queries::set_project_hidden;
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_projects)
        .service(routes::create_project)
        .service(routes::get_project)
        .service(routes::update_project)
        .service(routes::delete_project)
        .service(member_routes::list_project_members)
        .service(member_routes::join_project)
        .service(member_routes::leave_project)
        .service(member_routes::transfer_project);
}
