use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::rules::{self, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH};
use crate::domain::{
    Category, CountryCode, InvalidValue, MediaUrl, MemberType, MessagePrivacy, UserRole,
};

/// An email address. It is compared without case.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = InvalidValue;

    fn try_from(text: String) -> Result<Self, InvalidValue> {
        let email = rules::normalize_email(&text);
        if !rules::is_deliverable_email(&email) {
            return Err(InvalidValue(
                "Enter an email address, such as name@example.com.",
            ));
        }
        Ok(Self(email))
    }
}

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "challenge_purpose", rename_all = "snake_case")]
pub enum ChallengePurpose {
    SignIn,
    ConfirmEmail,
    ResetPassword,
    ChangeEmail,
    DeleteAccount,
}

pub struct Account {
    pub id: Uuid,
    pub email: String,
    pub password_hash: Option<String>,
    pub role: UserRole,
    pub email_confirmed: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub role: UserRole,
    pub email_confirmed: bool,
    pub has_password: bool,
    pub created_at: DateTime<Utc>,
    /// Null until onboarding is finished.
    #[schema(required)]
    pub profile: Option<UserProfile>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserProfile {
    pub user_id: Uuid,
    pub name: String,
    pub headline: String,
    #[schema(required)]
    pub photo_url: Option<MediaUrl>,
    pub country: CountryCode,
    pub member_type: MemberType,
    pub categories: Vec<Category>,
    pub message_privacy: MessagePrivacy,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub access_token: String,
    pub user: User,
    /// True when this sign-in was the first proof of the address and removed an earlier password.
    pub password_revoked: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RegisterRequest {
    pub email: EmailAddress,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    #[schema(min_length = 10, max_length = 128)]
    pub password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct Credentials {
    pub email: EmailAddress,
    #[validate(length(min = 1, max = MAX_PASSWORD_LENGTH))]
    pub password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct EmailRequest {
    pub email: EmailAddress,
}

/// Either `token`, or `email` with `code`.
#[derive(Deserialize, Validate, ToSchema)]
pub struct MagicLinkProof {
    pub token: Option<String>,
    pub email: Option<EmailAddress>,
    pub code: Option<String>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ResetPasswordRequest {
    pub email: EmailAddress,
    pub code: String,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    #[schema(min_length = 10, max_length = 128)]
    pub password: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ConfirmEmailRequest {
    pub code: String,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct ChangeEmailRequest {
    pub email: EmailAddress,
    pub code: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    /// Required when the account has a password.
    #[validate(length(max = MAX_PASSWORD_LENGTH))]
    pub current_password: Option<String>,
    #[validate(length(min = MIN_PASSWORD_LENGTH, max = MAX_PASSWORD_LENGTH))]
    #[schema(min_length = 10, max_length = 128)]
    pub new_password: String,
}

/// Either the password, or the code from `POST /me/deletion-code`.
#[derive(Deserialize, Validate, ToSchema)]
pub struct OwnershipProof {
    #[validate(length(max = MAX_PASSWORD_LENGTH))]
    pub password: Option<String>,
    pub code: Option<String>,
}
