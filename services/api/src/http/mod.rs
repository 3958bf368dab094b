//! HTTP concerns that no feature owns.

mod access_token;
mod authentication;
mod blocking_pool;
mod client_address;
mod cors;
mod error;
mod error_code;
pub mod health;
mod idempotency;
mod input;
mod middleware;
mod pagination;
mod rate_limit;
mod token_loader;
mod validation;

pub use access_token::AccessTokenCodec;
use actix_web::{HttpRequest, HttpResponse, web};
pub use authentication::{
    AuthenticatedUser, Member, Moderator, TOKEN_IDLE_TTL, authenticate_request, authenticate_token,
};
pub use blocking_pool::{BlockingPermit, BlockingPool};
pub use client_address::ClientAddress;
pub use cors::create_cors;
pub use error::{ApiError, ApiResult, ErrorEnvelope};
pub use error_code::ErrorCode;
pub use idempotency::IdempotencyKey;
pub use input::{ValidJson, ValidQuery, parse_json};
pub use middleware::finalize_response;
pub use pagination::{Page, PageQuery, TimeCursor};
pub use rate_limit::{MemberRateLimiter, StoredRateLimit, delete_expired_rate_limits};
pub use token_loader::TokenLoader;
pub use validation::create_validation_error;

use crate::state::AppState;

/// Gives unknown routes and malformed path parameters the error envelope.
pub fn configure_defaults(config: &mut web::ServiceConfig) {
    let path_config = web::PathConfig::default().error_handler(|error, request| {
        ApiError::bad_request(format!(
            "Invalid parameter in path {}: {error}",
            request.path()
        ))
        .into()
    });
    config
        .app_data(path_config)
        .default_service(web::to(reject_unknown_route));
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    let message = format!("No route matches {} {}", request.method(), request.path());
    Err(ApiError::new(ErrorCode::NotFound, message))
}

fn get_state(request: &HttpRequest) -> &AppState {
    request
        .app_data::<web::Data<AppState>>()
        .expect("create_http_server registers AppState")
}
