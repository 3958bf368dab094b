use std::time::Instant;

use actix_web::{
    Error,
    body::BoxBody,
    dev::{ServiceRequest, ServiceResponse},
    http::header::{self, HeaderValue},
    middleware::Next,
};
use anyhow::anyhow;
use uuid::Uuid;

use super::ApiError;

/// Writes the error envelope, adds the default headers and logs the request. The log omits the
/// query string, which can hold an access token or a search.
pub async fn finalize_response(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let start_time = Instant::now();
    let request_id = Uuid::new_v4();
    let (request, mut response) = next.call(request).await?.into_parts();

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
