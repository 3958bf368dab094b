use actix_web::{HttpResponse, get, post, web};
use chrono::TimeDelta;

use super::{
    challenges, passwords, queries, sessions, token_queries,
    types::{ChallengePurpose, Credentials, RegisterRequest, Session, User},
};
use crate::{
    http::{ApiError, ApiResult, AuthenticatedUser, ClientAddress, StoredRateLimit, ValidJson},
    realtime::Event,
    state::AppState,
};

pub const SIGN_UPS_PER_ADDRESS: StoredRateLimit = StoredRateLimit {
    name: "sign_ups_per_address",
    max_amount: 300,
    window: TimeDelta::hours(1),
    message: "This network has reached the limit of 300 new accounts an hour. Try again later.",
};

/// Creates an account and mails a code that confirms its address.
#[utoipa::path(security(()), request_body = RegisterRequest, responses((status = 201, body = Session)))]
#[post("/auth/register")]
pub async fn register(
    state: web::Data<AppState>,
    client_address: ClientAddress,
    body: ValidJson<RegisterRequest>,
) -> ApiResult<HttpResponse> {
    let RegisterRequest { email, password } = body.0;
    let now = state.clock.now();
    SIGN_UPS_PER_ADDRESS
        .consume(&mut *state.pool.acquire().await?, client_address.0, 1, now)
        .await?;
    let password_hash = passwords::hash_password(&state, password).await?;

    let mut transaction = state.pool.begin().await?;
    let user_id = queries::insert_user(&mut transaction, email.as_str(), Some(&password_hash), now)
        .await?
        .ok_or_else(queries::create_email_taken_error)?;
    challenges::start_challenge(
        &mut transaction,
        email.as_str(),
        ChallengePurpose::ConfirmEmail,
        Some(user_id),
    )
    .await?;
    let session = sessions::create_session(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Created().json(session))
}

#[utoipa::path(security(()), request_body = Credentials, responses((status = 200, body = Session)))]
#[post("/auth/login")]
pub async fn login(
    state: web::Data<AppState>,
    client_address: ClientAddress,
    body: ValidJson<Credentials>,
) -> ApiResult<HttpResponse> {
    let Credentials { email, password } = body.0;
    // A burst of sign-ins queues here, and not for the connections that other requests need.
    let permit = state.password_pool.acquire().await;
    let account =
        queries::lock_account_by_email(&mut *state.pool.acquire().await?, email.as_str()).await?;
    let password_hash = account.and_then(|account| account.password_hash);
    if !passwords::check_password(
        &state,
        permit,
        email.as_str(),
        Some(client_address.0),
        password,
        password_hash.clone(),
    )
    .await?
    {
        return Err(create_wrong_credentials_error());
    }

    // Read the account again, so that a password revoked during the hash yields no token.
    let mut transaction = state.pool.begin().await?;
    let account = queries::lock_account_by_email(&mut transaction, email.as_str())
        .await?
        .filter(|account| account.password_hash == password_hash)
        .ok_or_else(create_wrong_credentials_error)?;
    let session = sessions::create_session(&state, &mut transaction, account.id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(session))
}

fn create_wrong_credentials_error() -> ApiError {
    ApiError::invalid_field("password", "This email address and password do not match.")
}

#[utoipa::path(responses((status = 204)))]
#[post("/auth/logout")]
pub async fn logout(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    token_queries::delete_access_token(&mut *state.pool.acquire().await?, user.access_token_id)
        .await?;
    state.realtime.publish(Event::AccessTokenRevoked {
        user_id: user.id,
        access_token_id: user.access_token_id,
    });
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(responses((status = 200, body = User)))]
#[get("/me")]
pub async fn get_me(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    Ok(HttpResponse::Ok().json(sessions::load_user(&mut connection, user.id).await?))
}
