//! Sign-in by proof of the email address: the magic link and the password reset.

use actix_web::{HttpResponse, post, web};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    challenge_queries, challenges, passwords, queries,
    routes::SIGN_UPS_PER_ADDRESS,
    rules,
    sessions::{self, RevokedTokens},
    types::{
        Account, ChallengePurpose, EmailRequest, MagicLinkProof, ResetPasswordRequest, Session,
    },
};
use crate::{
    http::{ApiError, ApiResult, ClientAddress, ValidJson},
    state::AppState,
};

/// Mails a sign-in link and a code, whether or not the address has an account.
#[utoipa::path(security(()), request_body = EmailRequest, responses((status = 202)))]
#[post("/auth/magic-link")]
pub async fn request_magic_link(
    state: web::Data<AppState>,
    body: ValidJson<EmailRequest>,
) -> ApiResult<HttpResponse> {
    challenges::request_challenge(&state, body.email.as_str(), ChallengePurpose::SignIn, None)
        .await?;
    Ok(HttpResponse::Accepted().finish())
}

/// Exchanges a link's token or its code for a session, creating the account if there is none.
#[utoipa::path(security(()), request_body = MagicLinkProof, responses((status = 200, body = Session)))]
#[post("/auth/magic")]
pub async fn consume_magic_link(
    state: web::Data<AppState>,
    client_address: ClientAddress,
    body: ValidJson<MagicLinkProof>,
) -> ApiResult<HttpResponse> {
    let (challenge_id, email) = verify_magic_link(&state, body.0).await?;

    let mut transaction = state.pool.begin().await?;
    challenges::consume_challenge(&mut transaction, challenge_id).await?;
    let account = lock_or_create_account(&state, &mut transaction, &email, client_address).await?;
    // Whoever registered the unconfirmed address may not own it, so they keep no access.
    let revoked_tokens = if account.email_confirmed {
        None
    } else {
        Some(replace_credentials(&mut transaction, &account, None).await?)
    };
    let mut session = sessions::create_session(&state, &mut transaction, account.id).await?;
    transaction.commit().await?;

    if let Some(revoked_tokens) = revoked_tokens {
        revoked_tokens.close_sockets(&state);
        session.password_revoked = account.password_hash.is_some();
    }
    Ok(HttpResponse::Ok().json(session))
}

/// Mails a code for choosing a password, whether or not the address has an account.
#[utoipa::path(security(()), request_body = EmailRequest, responses((status = 202)))]
#[post("/auth/password-reset-code")]
pub async fn request_password_reset(
    state: web::Data<AppState>,
    body: ValidJson<EmailRequest>,
) -> ApiResult<HttpResponse> {
    challenges::request_challenge(
        &state,
        body.email.as_str(),
        ChallengePurpose::ResetPassword,
        None,
    )
    .await?;
    Ok(HttpResponse::Accepted().finish())
}

/// Sets the password and signs out every device, creating the account if there is none.
#[utoipa::path(security(()), request_body = ResetPasswordRequest, responses((status = 200, body = Session)))]
#[post("/auth/password-reset")]
pub async fn reset_password(
    state: web::Data<AppState>,
    client_address: ClientAddress,
    body: ValidJson<ResetPasswordRequest>,
) -> ApiResult<HttpResponse> {
    let ResetPasswordRequest {
        email,
        code,
        password,
    } = body.0;
    let challenge_id = challenges::verify_code(
        &state,
        email.as_str(),
        ChallengePurpose::ResetPassword,
        None,
        &code,
    )
    .await?;
    let password_hash = passwords::hash_password(&state, password).await?;

    let mut transaction = state.pool.begin().await?;
    challenges::consume_challenge(&mut transaction, challenge_id).await?;
    let account =
        lock_or_create_account(&state, &mut transaction, email.as_str(), client_address).await?;
    let revoked_tokens =
        replace_credentials(&mut transaction, &account, Some(&password_hash)).await?;
    let session = sessions::create_session(&state, &mut transaction, account.id).await?;
    transaction.commit().await?;

    revoked_tokens.close_sockets(&state);
    Ok(HttpResponse::Ok().json(session))
}

/// Returns the id and email address of the challenge that `proof` answers.
async fn verify_magic_link(state: &AppState, proof: MagicLinkProof) -> ApiResult<(Uuid, String)> {
    match (proof.token, proof.email, proof.code) {
        (Some(token), _, _) => {
            let token_hash = rules::hash_challenge_secret(&state.config.jwt_secret, &token);
            let mut connection = state.pool.acquire().await?;
            let challenge = challenge_queries::find_sign_in_challenge(
                &mut connection,
                &token_hash,
                state.clock.now(),
            )
            .await?
            .ok_or_else(|| {
                ApiError::invalid_field(
                    "token",
                    "This link has expired or has been used. Ask for a new one.",
                )
            })?;
            Ok((challenge.id, challenge.email))
        }
        (None, Some(email), Some(code)) => {
            let challenge_id = challenges::verify_code(
                state,
                email.as_str(),
                ChallengePurpose::SignIn,
                None,
                &code,
            )
            .await?;
            Ok((challenge_id, email.as_str().to_owned()))
        }
        _ => Err(ApiError::bad_request(
            "The body must have either token, or email and code",
        )),
    }
}

async fn lock_or_create_account(
    state: &AppState,
    connection: &mut PgConnection,
    email: &str,
    client_address: ClientAddress,
) -> ApiResult<Account> {
    let now = state.clock.now();
    if queries::insert_user(connection, email, None, now)
        .await?
        .is_some()
    {
        SIGN_UPS_PER_ADDRESS
            .consume(connection, client_address.0, 1, now)
            .await?;
    }
    queries::lock_account_by_email(connection, email)
        .await?
        .ok_or_else(|| ApiError::not_found("account"))
}

/// Confirms the address and invalidates the earlier password, access tokens and pending codes.
async fn replace_credentials(
    connection: &mut PgConnection,
    account: &Account,
    password_hash: Option<&str>,
) -> ApiResult<RevokedTokens> {
    queries::replace_password_hash(connection, account, password_hash).await?;
    queries::set_confirmed_email(connection, account.id, &account.email).await?;
    challenge_queries::delete_requested_challenges(connection, account.id).await?;
    Ok(sessions::revoke_access_tokens(connection, account.id, None).await?)
}
