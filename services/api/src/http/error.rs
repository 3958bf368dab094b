use std::{collections::BTreeMap, time::Duration};

use actix_web::{
    HttpResponse, ResponseError,
    http::{StatusCode, header},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ErrorCode;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    pub message: String,
    details: ErrorDetails,
    retry_after_seconds: Option<u64>,
    /// Logged, and never sent to the client.
    pub cause: Option<anyhow::Error>,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorEnvelope {
    error: ErrorBody,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ErrorBody {
    code: ErrorCode,
    message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    details: Option<ErrorDetails>,
    request_id: Uuid,
}

#[derive(Clone, Debug, Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ErrorDetails {
    /// Maps a field name to its message. A nested field is a dotted path, such as `languages.0.name`.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    fields: BTreeMap<String, String>,
    /// When the refused action becomes possible.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_at: Option<DateTime<Utc>>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            details: ErrorDetails::default(),
            retry_after_seconds: None,
            cause: None,
        }
    }

    pub fn bad_request(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::BadRequest, message)
    }

    pub fn unauthorized() -> Self {
        Self::new(ErrorCode::Unauthorized, "Sign in to continue.")
    }

    pub fn forbidden(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::Forbidden, message)
    }

    /// `record_name` is the user's word for the record, such as "post".
    pub fn not_found(record_name: &str) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("This {record_name} is not available. It may have been removed."),
        )
    }

    pub fn conflict(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::Conflict, message)
    }

    /// `field_name` is in camelCase, as in the request.
    pub fn invalid_field(field_name: &str, message: impl Into<String>) -> Self {
        Self::new(ErrorCode::ValidationFailed, message).with_field(field_name)
    }

    pub fn invalid_fields(fields: BTreeMap<String, String>) -> Self {
        let message = match fields.values().collect::<Vec<_>>()[..] {
            [only_message] => only_message,
            _ => "Check the marked fields and try again.",
        };
        let mut error = Self::new(ErrorCode::ValidationFailed, message);
        error.details.fields = fields;
        error
    }

    pub fn rate_limited(message: impl Into<String>, retry_after: Duration) -> Self {
        Self {
            retry_after_seconds: Some(retry_after.as_secs() + 1),
            ..Self::new(ErrorCode::RateLimited, message)
        }
    }

    pub fn unavailable(cause: impl Into<anyhow::Error>) -> Self {
        let message = "Crewgrid is temporarily unavailable. Try again in a moment.";
        Self::new(ErrorCode::ServiceUnavailable, message).with_cause(cause)
    }

    fn internal(cause: impl Into<anyhow::Error>) -> Self {
        Self::new(
            ErrorCode::InternalError,
            "Something went wrong on our side. Try again.",
        )
        .with_cause(cause)
    }

    /// Also shows the message on the form field `field_name`.
    pub fn with_field(mut self, field_name: &str) -> Self {
        self.details
            .fields
            .insert(field_name.to_owned(), self.message.clone());
        self
    }

    pub fn with_retry_at(mut self, retry_at: DateTime<Utc>) -> Self {
        self.details.retry_at = Some(retry_at);
        self
    }

    fn with_cause(mut self, cause: impl Into<anyhow::Error>) -> Self {
        self.cause = Some(cause.into());
        self
    }

    pub(super) fn to_response(&self, request_id: Uuid) -> HttpResponse {
        let mut response = HttpResponse::build(self.code.to_status());
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        let has_details = self.details != ErrorDetails::default();
        let details = has_details.then(|| self.details.clone());
        response.json(ErrorEnvelope {
            error: ErrorBody {
                code: self.code,
                message: self.message.clone(),
                details,
                request_id,
            },
        })
    }
}

// `finalize_response` writes the envelope, because only it has the request id.
impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.to_status()
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        match error.downcast::<sqlx::Error>() {
            Ok(database_error) => database_error.into(),
            Err(error) => Self::internal(error),
        }
    }
}

impl From<object_store::Error> for ApiError {
    fn from(error: object_store::Error) -> Self {
        Self::unavailable(error)
    }
}

const FOREIGN_KEY_VIOLATION: &str = "23503";
const DATA_EXCEPTION_CLASS: &str = "22";
/// Connection failure, deadlock, exhausted resources, and server shutdown.
const TRANSIENT_ERROR_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = match &error {
            sqlx::Error::Database(database_error) => {
                database_error.code().unwrap_or_default().into_owned()
            }
            sqlx::Error::Io(_)
            | sqlx::Error::Tls(_)
            | sqlx::Error::Protocol(_)
            | sqlx::Error::PoolTimedOut
            | sqlx::Error::PoolClosed => return Self::unavailable(error),
            _ => return Self::internal(error),
        };
        if sql_state == FOREIGN_KEY_VIOLATION {
            // The referenced record was deleted after the handler loaded it.
            Self::not_found("item")
        } else if sql_state.starts_with(DATA_EXCEPTION_CLASS) {
            Self::bad_request(format!(
                "A request value cannot be stored (SQLSTATE {sql_state})"
            ))
        } else if TRANSIENT_ERROR_CLASSES
            .iter()
            .any(|class| sql_state.starts_with(class))
        {
            Self::unavailable(error)
        } else {
            Self::internal(error)
        }
    }
}
