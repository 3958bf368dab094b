//! A signed-in user's email address, password and devices.

use actix_web::{HttpResponse, delete, post, put, web};
use uuid::Uuid;

use super::{
    challenges, passwords, queries, sessions,
    types::{
        ChallengePurpose, ChangeEmailRequest, ChangePasswordRequest, ConfirmEmailRequest,
        Credentials, User,
    },
};
use crate::{
    http::{ApiError, ApiResult, AuthenticatedUser, ValidJson},
    state::AppState,
};

#[utoipa::path(responses((status = 202)))]
#[post("/me/email-confirmation-code")]
pub async fn request_email_confirmation(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    mail_code_to_user(&state, user.id, ChallengePurpose::ConfirmEmail).await
}

#[utoipa::path(request_body = ConfirmEmailRequest, responses((status = 200, body = User)))]
#[post("/me/email-confirmation")]
pub async fn confirm_email(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    body: ValidJson<ConfirmEmailRequest>,
) -> ApiResult<HttpResponse> {
    let account = queries::get_account(&mut *state.pool.acquire().await?, user.id).await?;
    set_email_by_code(
        &state,
        user.id,
        &account.email,
        ChallengePurpose::ConfirmEmail,
        &body.code,
    )
    .await
}

/// Takes the new address and the current password, and mails a code to the new address.
#[utoipa::path(request_body = Credentials, responses((status = 202)))]
#[post("/me/email-change-code")]
pub async fn request_email_change(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    body: ValidJson<Credentials>,
) -> ApiResult<HttpResponse> {
    let Credentials { email, password } = body.0;
    let account = queries::get_account(&mut *state.pool.acquire().await?, user.id).await?;
    passwords::require_current_password(&state, &account, "password", password).await?;
    if queries::lock_account_by_email(&mut *state.pool.acquire().await?, email.as_str())
        .await?
        .is_some()
    {
        return Err(queries::create_email_taken_error());
    }

    challenges::request_challenge(
        &state,
        email.as_str(),
        ChallengePurpose::ChangeEmail,
        Some(user.id),
    )
    .await?;
    Ok(HttpResponse::Accepted().finish())
}

#[utoipa::path(request_body = ChangeEmailRequest, responses((status = 200, body = User)))]
#[put("/me/email")]
pub async fn change_email(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    body: ValidJson<ChangeEmailRequest>,
) -> ApiResult<HttpResponse> {
    let ChangeEmailRequest { email, code } = body.0;
    set_email_by_code(
        &state,
        user.id,
        email.as_str(),
        ChallengePurpose::ChangeEmail,
        &code,
    )
    .await
}

/// Sets or changes the password, and signs out the user's other devices.
#[utoipa::path(request_body = ChangePasswordRequest, responses((status = 200, body = User)))]
#[put("/me/password")]
pub async fn change_password(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
    body: ValidJson<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    let ChangePasswordRequest {
        current_password,
        new_password,
    } = body.0;
    let account = queries::get_account(&mut *state.pool.acquire().await?, user.id).await?;
    if account.password_hash.is_some() {
        passwords::require_current_password(
            &state,
            &account,
            "currentPassword",
            current_password.unwrap_or_default(),
        )
        .await?;
    }
    let password_hash = passwords::hash_password(&state, new_password).await?;

    let mut transaction = state.pool.begin().await?;
    if !queries::replace_password_hash(&mut transaction, &account, Some(&password_hash)).await? {
        return Err(ApiError::conflict(
            "Your password has just been changed on another device.",
        ));
    }
    let revoked_tokens =
        sessions::revoke_access_tokens(&mut transaction, user.id, Some(user.access_token_id))
            .await?;
    let updated_user = sessions::load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;

    revoked_tokens.close_sockets(&state);
    Ok(HttpResponse::Ok().json(updated_user))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/me/other-sessions")]
pub async fn revoke_other_sessions(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    sessions::revoke_access_tokens(&mut connection, user.id, Some(user.access_token_id))
        .await?
        .close_sockets(&state);
    Ok(HttpResponse::NoContent().finish())
}

/// Mails a code that `DELETE /me` accepts in place of the password.
#[utoipa::path(responses((status = 202)))]
#[post("/me/deletion-code")]
pub async fn request_deletion_code(
    user: AuthenticatedUser,
    state: web::Data<AppState>,
) -> ApiResult<HttpResponse> {
    mail_code_to_user(&state, user.id, ChallengePurpose::DeleteAccount).await
}

async fn mail_code_to_user(
    state: &AppState,
    user_id: Uuid,
    purpose: ChallengePurpose,
) -> ApiResult<HttpResponse> {
    let account = queries::get_account(&mut *state.pool.acquire().await?, user_id).await?;
    challenges::request_challenge(state, &account.email, purpose, Some(user_id)).await?;
    Ok(HttpResponse::Accepted().finish())
}

async fn set_email_by_code(
    state: &AppState,
    user_id: Uuid,
    email: &str,
    purpose: ChallengePurpose,
    code: &str,
) -> ApiResult<HttpResponse> {
    let challenge_id = challenges::verify_code(state, email, purpose, Some(user_id), code).await?;

    let mut transaction = state.pool.begin().await?;
    challenges::consume_challenge(&mut transaction, challenge_id).await?;
    queries::set_confirmed_email(&mut transaction, user_id, email).await?;
    let updated_user = sessions::load_user(&mut transaction, user_id).await?;
    transaction.commit().await?;

    Ok(HttpResponse::Ok().json(updated_user))
}
