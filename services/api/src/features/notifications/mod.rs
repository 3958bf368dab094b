//! In-app notifications, their delivery by push and mail, and the preferences for both.

mod creation;
mod delivery;
mod event;
mod preference_queries;
mod preference_routes;
mod queries;
mod routes;
mod tasks;
mod text;
mod types;

pub use creation::{CreatedNotifications, create_notifications};
pub use delivery::{Alert, Channel, send_alert};
pub use event::{ApplicationOutcome, NotificationEvent, Subject};
pub use queries::count_unread_notifications;
pub use tasks::{DeleteOldNotifications, register_tasks};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_notifications)
        .service(routes::mark_notifications_read)
        .service(preference_routes::list_notification_preferences)
        .service(preference_routes::update_notification_preference)
        .service(preference_routes::register_push_token);
}
