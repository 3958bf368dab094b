use actix_web::{HttpResponse, get, head, web};
use sqlx::Connection;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_liveness)
        .service(head_liveness)
        .service(get_readiness);
}

#[utoipa::path(security(()), responses((status = 204)))]
#[get("/health/live")]
async fn get_liveness() -> HttpResponse {
    HttpResponse::NoContent().finish()
}

#[utoipa::path(security(()), responses((status = 204)))]
#[head("/health/live")]
async fn head_liveness() -> HttpResponse {
    HttpResponse::NoContent().finish()
}

/// Returns 503 while the database is unreachable or the instance is shutting down.
#[utoipa::path(security(()), responses((status = 200)))]
#[get("/health/ready")]
async fn get_readiness(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    if state.shutdown.is_cancelled() {
        return Err(ApiError::new(
            ErrorCode::ServiceUnavailable,
            "The instance is shutting down",
        ));
    }
    state.pool.acquire().await?.ping().await?;
    Ok(HttpResponse::Ok().finish())
}
