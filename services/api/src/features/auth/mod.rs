//! Sign-up, sign-in, credentials, and the mailed codes that prove control of an address.

mod account_routes;
mod challenge_queries;
mod challenges;
mod mail;
mod password_hash;
mod passwords;
mod queries;
mod recovery_routes;
mod routes;
mod rules;
mod sessions;
mod tasks;
mod types;

use anyhow::ensure;
pub use passwords::hash_password;
pub use queries::list_moderator_ids;
pub use sessions::{RevokedTokens, issue_access_token, load_user, revoke_access_tokens};
use sqlx::PgPool;
pub use tasks::{DeleteExpiredCredentials, register_tasks};
pub use types::{EmailAddress, OwnershipProof, User};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use self::types::ChallengePurpose;
use crate::{
    http::{ApiError, ApiResult},
    state::AppState,
};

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

/// Checks the password or mailed code that account deletion requires. It acquires its own
/// connections, so call it before starting a transaction.
pub async fn verify_account_ownership(
    state: &AppState,
    user_id: Uuid,
    proof: OwnershipProof,
) -> ApiResult<()> {
    let account = queries::get_account(&mut *state.pool.acquire().await?, user_id).await?;
    match (proof.password, proof.code) {
        (Some(password), _) => {
            passwords::require_current_password(state, &account, "password", password).await
        }
        (None, Some(code)) => {
            let challenge_id = challenges::verify_code(
                state,
                &account.email,
                ChallengePurpose::DeleteAccount,
                Some(user_id),
                &code,
            )
            .await?;
            challenges::consume_challenge(&mut *state.pool.acquire().await?, challenge_id).await
        }
        (None, None) => Err(ApiError::invalid_field(
            "password",
            "Enter your password, or the code that we emailed you.",
        )),
    }
}

pub async fn grant_moderator(pool: &PgPool, email: &str) -> anyhow::Result<()> {
    let is_granted =
        queries::set_moderator_role(&mut *pool.acquire().await?, &rules::normalize_email(email))
            .await?;
    ensure!(
        is_granted,
        "no account has the confirmed email address {email}"
    );
    Ok(())
}
