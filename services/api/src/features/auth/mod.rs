//! Sign-up, sign-in, credentials, and the mailed codes that prove control of an address.

mod account_routes;
mod challenge_queries;
mod challenges;
mod mail;
mod moderators;
mod ownership;
mod password_hash;
mod passwords;
mod queries;
mod recovery_routes;
mod routes;
mod rules;
mod sessions;
mod tasks;
mod token_queries;
mod types;

pub use moderators::{grant_moderator, list_moderator_ids};
pub use ownership::verify_account_ownership;
pub use passwords::hash_password;
pub use sessions::{issue_access_token, load_user, revoke_access_tokens};
pub use tasks::{DeleteExpiredCredentials, register_tasks};
pub use types::{EmailAddress, OwnershipProof, User};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::register)
        .service(routes::login)
        .service(routes::logout)
        .service(routes::get_me)
        .service(recovery_routes::request_magic_link)
        .service(recovery_routes::consume_magic_link)
        .service(recovery_routes::request_password_reset)
        .service(recovery_routes::reset_password)
        .service(account_routes::request_email_confirmation)
        .service(account_routes::confirm_email)
        .service(account_routes::request_email_change)
        .service(account_routes::change_email)
        .service(account_routes::change_password)
        .service(account_routes::revoke_other_sessions)
        .service(account_routes::request_deletion_code);
}
