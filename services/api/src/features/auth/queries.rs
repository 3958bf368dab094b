use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Account, UserProfile};
use crate::{
    database::violates_constraint,
    http::{ApiError, ApiResult, ErrorCode},
};

pub fn create_email_taken_error() -> ApiError {
    ApiError::new(
        ErrorCode::EmailTaken,
        "An account with this email address already exists.",
    )
    .with_field("email")
}

/// Returns the new user's id, or `None` if `email` already has an account.
pub async fn insert_user(
    connection: &mut PgConnection,
    email: &str,
    password_hash: Option<&str>,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, email, password_hash, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING RETURNING id",
        Uuid::new_v4(),
        email,
        password_hash,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the caller's account, or 401 if it was deleted after authentication.
pub async fn get_account(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Account> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, email, password_hash, role AS "role: _", email_confirmed, created_at
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::unauthorized)
}

/// Locks the account until the end of the transaction, which serialises credential changes.
pub async fn lock_account_by_email(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<Option<Account>> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, email, password_hash, role AS "role: _", email_confirmed, created_at
           FROM users WHERE email = $1 FOR NO KEY UPDATE"#,
        email,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_user_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<UserProfile>> {
    sqlx::query_as!(
        UserProfile,
        r#"SELECT user_id, name, headline, photo_id AS "photo_url: _", country AS "country: _",
                  member_type AS "member_type: _", categories AS "categories: _",
                  message_privacy AS "message_privacy: _"
           FROM profiles WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_suspension_reason(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT reason FROM suspensions WHERE user_id = $1", user_id)
        .fetch_optional(connection)
        .await
}

/// Returns false, and changes nothing, if the password was changed after `account` was read.
pub async fn replace_password_hash(
    connection: &mut PgConnection,
    account: &Account,
    password_hash: Option<&str>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE users SET password_hash = $3
         WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $2",
        account.id,
        account.password_hash,
        password_hash,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn set_confirmed_email(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: &str,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE users SET email = $2, email_confirmed = true WHERE id = $1",
        user_id,
        email
    )
    .execute(connection)
    .await;
    match result {
        Ok(_) => Ok(()),
        Err(error) if violates_constraint(&error, "users_email_unique") => {
            Err(create_email_taken_error())
        }
        Err(error) => Err(error.into()),
    }
}
