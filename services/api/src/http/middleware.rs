use std::time::Instant;

use actix_web::{
    Error,
    body::BoxBody,
    dev::{ServiceRequest, ServiceResponse},
    error::InternalError,
    http::header::{self, HeaderValue},
    middleware::Next,
};
use anyhow::anyhow;
use uuid::Uuid;

use super::{ApiError, get_state};

/// Writes the error envelope, adds the default headers and logs the request. The log omits the
/// query string, which can hold an access token or a search.
pub async fn finalize_response(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let start_time = Instant::now();
    let request_id = Uuid::new_v4();
    let database_monitor = get_state(request.request()).database_monitor.clone();
    let (request, mut response) = database_monitor
        .cancel_on_timeout(next.call(request))
        .await
        .map_err(|cause| create_cancellation_error(cause, request_id))??
        .into_parts();

    if let Some(error) = response.error() {
        let api_error = match error.as_error::<ApiError>() {
            Some(api_error) => api_error,
            None if response.status().is_client_error() => {
                &ApiError::bad_request(error.to_string())
            }
            None => &ApiError::from(anyhow!("{error}")),
        };
        if let Some(cause) = &api_error.cause {
            tracing::error!(%request_id, "{cause:#}");
        }
        response = api_error.to_response(request_id);
    }

    let headers = response.headers_mut();
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    if !headers.contains_key(header::CACHE_CONTROL) {
        headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("no-store"));
    }

    tracing::info!(
        %request_id,
        method = %request.method(),
        path = request.path(),
        status = response.status().as_u16(),
        duration_us = start_time.elapsed().as_micros(),
    );
    Ok(ServiceResponse::new(request, response))
}

/// A cancelled handler has dropped the request, so its 503 cannot be a `ServiceResponse`.
fn create_cancellation_error(cause: anyhow::Error, request_id: Uuid) -> Error {
    tracing::error!(%request_id, "request cancelled: {cause}");
    let error = ApiError::unavailable(cause);
    let response = error.to_response(request_id);
    InternalError::from_response(error, response).into()
}
