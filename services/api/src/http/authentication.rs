use std::{
    future::{Ready, ready},
    ops::Deref,
};

use actix_web::{
    FromRequest, HttpMessage, HttpRequest,
    body::BoxBody,
    dev::{Payload, ServiceRequest, ServiceResponse},
    http::header,
    middleware::Next,
};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{ApiError, ApiResult, ErrorCode, get_state};
use crate::{domain::UserRole, state::AppState};

pub const TOKEN_IDLE_TTL: TimeDelta = TimeDelta::days(90);
/// `last_used_at` is written at most this often, so that a read request stays a read.
const LAST_USE_RESOLUTION: TimeDelta = TimeDelta::hours(1);

/// Extracts a caller with a valid access token, who may not have finished onboarding.
#[derive(Clone, Copy)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub access_token_id: Uuid,
    pub role: UserRole,
    pub email_confirmed: bool,
    pub has_profile: bool,
}

/// Extracts a caller who has finished onboarding.
#[derive(Clone, Copy)]
pub struct Member(AuthenticatedUser);

/// Extracts a caller who has the moderator role.
#[derive(Clone, Copy)]
pub struct Moderator {
    pub id: Uuid,
}

impl AuthenticatedUser {
    pub fn require_confirmed_email(&self) -> ApiResult<()> {
        if !self.email_confirmed {
            return Err(ApiError::new(
                ErrorCode::EmailUnconfirmed,
                "Confirm your email address first.",
            ));
        }
        Ok(())
    }

    pub fn require_profile(self) -> ApiResult<Member> {
        if !self.has_profile {
            return Err(ApiError::new(
                ErrorCode::OnboardingRequired,
                "Finish setting up your profile first.",
            ));
        }
        Ok(Member(self))
    }

    fn require_moderator(self) -> ApiResult<Moderator> {
        if self.role != UserRole::Moderator {
            return Err(ApiError::forbidden("Only moderators can do this."));
        }
        Ok(Moderator { id: self.id })
    }
}

impl Deref for Member {
    type Target = AuthenticatedUser;

    fn deref(&self) -> &AuthenticatedUser {
        &self.0
    }
}

/// Checks `access_token` against the database, so revocation and role changes apply at once.
pub async fn authenticate_token(
    state: &AppState,
    access_token: &str,
) -> ApiResult<AuthenticatedUser> {
    let access_token_id = state
        .access_tokens
        .decode(access_token)
        .ok_or_else(ApiError::unauthorized)?;
    let now = state.clock.now();
    let token = state
        .token_loader
        .find_token(&state.pool, access_token_id)
        .await?
        .filter(|token| token.last_used_at > now - TOKEN_IDLE_TTL)
        .ok_or_else(ApiError::unauthorized)?;

    if now - token.last_used_at > LAST_USE_RESOLUTION {
        sqlx::query!(
            "UPDATE access_tokens SET last_used_at = $2 WHERE id = $1",
            access_token_id,
            now
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(AuthenticatedUser {
        id: token.user_id,
        access_token_id,
        role: token.role,
        email_confirmed: token.email_confirmed,
        has_profile: token.has_profile,
    })
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme
        .eq_ignore_ascii_case("bearer")
        .then_some(token.trim())
}

/// Resolves the bearer token before any extractor runs, so that a handler whose first extractor is
/// the caller answers 401 or 403 before it reports an invalid body.
pub async fn authenticate_request(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, actix_web::Error> {
    if let Some(access_token) = get_bearer_token(request.request()) {
        match authenticate_token(get_state(request.request()), access_token).await {
            Ok(user) => {
                request.extensions_mut().insert(user);
            }
            // A public route accepts a request with a revoked token.
            Err(error) if error.code == ErrorCode::Unauthorized => {}
            Err(error) => return Ok(request.error_response(error)),
        }
    }
    next.call(request).await
}

fn require_user(request: &HttpRequest) -> ApiResult<AuthenticatedUser> {
    let user = *request
        .extensions()
        .get::<AuthenticatedUser>()
        .ok_or_else(ApiError::unauthorized)?;
    if !request.method().is_safe() {
        get_state(request).write_limiter.consume(user.id)?;
    }
    Ok(user)
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(require_user(request))
    }
}

impl FromRequest for Member {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(require_user(request).and_then(AuthenticatedUser::require_profile))
    }
}

impl FromRequest for Moderator {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(require_user(request).and_then(AuthenticatedUser::require_moderator))
    }
}
