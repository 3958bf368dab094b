use std::{
    future::{Ready, ready},
    ops::Deref,
};

use actix_web::{
    FromRequest, HttpRequest,
    dev::{JsonBody, Payload},
    error::{JsonPayloadError, QueryPayloadError},
    web,
};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;
use serde_json::Value;
use serde_path_to_error::Segment;
use validator::Validate;

use super::{ApiError, ApiResult, ErrorCode};
use crate::domain::InvalidValue;

const MAX_JSON_BYTES: usize = 1024 * 1024;
const NUL_MESSAGE: &str = "Remove the invisible NUL character from this text.";

/// Extracts a JSON body through [`parse_json`].
pub struct ValidJson<T>(pub T);

/// Extracts and validates the query string.
pub struct ValidQuery<T>(pub T);

impl<T> Deref for ValidJson<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T> Deref for ValidQuery<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T: DeserializeOwned + Validate> FromRequest for ValidJson<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = JsonBody::<Value>::new(request, payload, None, false).limit(MAX_JSON_BYTES);
        Box::pin(async move { parse_json(body.await.map_err(convert_payload_error)?).map(Self) })
    }
}

impl<T: DeserializeOwned + Validate> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_query(request.query_string()).map(Self))
    }
}

/// Normalises every string in `json`, then deserializes and validates it.
pub fn parse_json<T: DeserializeOwned + Validate>(mut json: Value) -> ApiResult<T> {
    if !json.is_object() {
        return Err(ApiError::bad_request("The JSON value must be an object"));
    }
    normalize_strings(&mut json, &mut Vec::new())?;
    let input: T = serde_path_to_error::deserialize(json).map_err(convert_deserialize_error)?;
    input.validate()?;
    Ok(input)
}

fn parse_query<T: DeserializeOwned + Validate>(query_string: &str) -> ApiResult<T> {
    let mut parameters = url::form_urlencoded::parse(query_string.as_bytes());
    if let Some((name, _)) = parameters.find(|(_, value)| value.contains('\0')) {
        return Err(ApiError::invalid_field(&name, NUL_MESSAGE));
    }
    let input = web::Query::<T>::from_query(query_string)
        .map_err(convert_query_error)?
        .into_inner();
    input.validate()?;
    Ok(input)
}

/// Rejects NUL, which PostgreSQL cannot store. Trims each string and converts CRLF to LF, except
/// in a password field.
fn normalize_strings(json: &mut Value, path: &mut Vec<String>) -> ApiResult<()> {
    let children: Vec<(String, &mut Value)> = match json {
        Value::Object(fields) => fields
            .iter_mut()
            .map(|(name, value)| (name.clone(), value))
            .collect(),
        Value::Array(items) => items
            .iter_mut()
            .enumerate()
            .map(|(index, item)| (index.to_string(), item))
            .collect(),
        Value::String(text) if text.contains('\0') => {
            return Err(ApiError::invalid_field(&path.join("."), NUL_MESSAGE));
        }
        Value::String(text) if !is_password_field(path) => {
            *text = text.trim().replace("\r\n", "\n");
            return Ok(());
        }
        _ => return Ok(()),
    };
    for (segment, child) in children {
        path.push(segment);
        normalize_strings(child, path)?;
        path.pop();
    }
    Ok(())
}

fn is_password_field(path: &[String]) -> bool {
    path.last()
        .is_some_and(|name| name == "password" || name.ends_with("Password"))
}

fn convert_payload_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::new(
                ErrorCode::PayloadTooLarge,
                "This is too much to send at once. The limit is 1 MB.",
            )
        }
        JsonPayloadError::Deserialize(cause) => {
            ApiError::bad_request(format!("The request body is not valid JSON: {cause}"))
        }
        other => ApiError::bad_request(format!("The request body cannot be read: {other}")),
    }
}

fn convert_query_error(error: QueryPayloadError) -> ApiError {
    ApiError::bad_request(format!("The query string is invalid: {error}"))
}

fn convert_deserialize_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let serde_message = error.inner().to_string();
    let Some(user_message) = InvalidValue::extract_message(&serde_message) else {
        return ApiError::bad_request(format!("The JSON value has the wrong shape: {error}"));
    };
    let segments: Vec<String> = error
        .path()
        .iter()
        .map(|segment| match segment {
            Segment::Seq { index } => index.to_string(),
            other => other.to_string(),
        })
        .collect();
    ApiError::invalid_field(&segments.join("."), user_message)
}
