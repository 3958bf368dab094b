use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    BadRequest,
    Unauthorized,
    Forbidden,
    AccountSuspended,
    EmailUnconfirmed,
    OnboardingRequired,
    NotAllowed,
    PremiumRequired,
    NotFound,
    Conflict,
    AlreadyApplied,
    ConnectionCooldown,
    EmailTaken,
    JobClosed,
    PayloadTooLarge,
    ValidationFailed,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    pub fn to_status(self) -> StatusCode {
        match self {
            Self::BadRequest => StatusCode::BAD_REQUEST,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::Forbidden
            | Self::AccountSuspended
            | Self::EmailUnconfirmed
            | Self::OnboardingRequired
            | Self::NotAllowed
            | Self::PremiumRequired => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::Conflict
            | Self::AlreadyApplied
            | Self::ConnectionCooldown
            | Self::EmailTaken
            | Self::JobClosed => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::ValidationFailed => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}
