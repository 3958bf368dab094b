use std::future::{Ready, ready};

use actix_web::{FromRequest, HttpRequest, dev::Payload};
use utoipa::IntoParams;
use uuid::Uuid;

use super::{ApiError, ApiResult};

/// Extracts the optional `Idempotency-Key` header.
#[derive(IntoParams)]
#[into_params(parameter_in = Header)]
pub struct IdempotencyKey {
    /// A repeat of this key by the same member returns the stored record.
    #[param(rename = "Idempotency-Key", nullable = false)]
    pub value: Option<Uuid>,
}

impl IdempotencyKey {
    /// Returns the id for a new record. The same `user_id` and key always give the same id, so
    /// `INSERT ... ON CONFLICT (id) DO NOTHING` stores a repeated request once.
    pub fn derive_record_id(&self, user_id: Uuid) -> Uuid {
        match self.value {
            Some(key) => Uuid::new_v5(&user_id, key.as_bytes()),
            None => Uuid::now_v7(),
        }
    }
}

impl FromRequest for IdempotencyKey {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let Some(header) = request.headers().get("idempotency-key") else {
            return ready(Ok(Self { value: None }));
        };
        ready(match Uuid::try_parse_ascii(header.as_bytes()) {
            Ok(key) => Ok(Self { value: Some(key) }),
            Err(_) => Err(ApiError::bad_request(format!(
                "Idempotency-Key must be a UUID, got {header:?}"
            ))),
        })
    }
}
