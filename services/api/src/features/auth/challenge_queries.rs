use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{rules::MAX_CODE_ATTEMPTS, types::ChallengePurpose};

pub struct Challenge {
    pub id: Uuid,
    pub email: String,
    pub purpose: ChallengePurpose,
}

pub struct CodeAttempt {
    pub challenge_id: Uuid,
    pub is_correct: bool,
}

/// Stores a challenge without secrets, replacing any with the same `email` and `purpose`.
pub async fn replace_challenge(
    connection: &mut PgConnection,
    email: &str,
    purpose: ChallengePurpose,
    requester_id: Option<Uuid>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO email_challenges (id, email, purpose, requester_id) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email, purpose) DO UPDATE SET
             id = $1, requester_id = $4, token_hash = NULL, code_hash = NULL, expires_at = NULL
         RETURNING id",
        Uuid::new_v4(),
        email,
        purpose as ChallengePurpose,
        requester_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns `None` if the challenge was replaced or deleted.
pub async fn set_secrets(
    connection: &mut PgConnection,
    challenge_id: Uuid,
    token_hash: &[u8],
    code_hash: &[u8],
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Option<Challenge>> {
    sqlx::query_as!(
        Challenge,
        r#"UPDATE email_challenges
           SET token_hash = $2, code_hash = $3, expires_at = $4, attempt_count = 0
           WHERE id = $1 RETURNING id, email, purpose AS "purpose: _""#,
        challenge_id,
        token_hash,
        code_hash,
        expires_at,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_sign_in_challenge(
    connection: &mut PgConnection,
    token_hash: &[u8],
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Challenge>> {
    sqlx::query_as!(
        Challenge,
        r#"SELECT id, email, purpose AS "purpose: _" FROM email_challenges
           WHERE token_hash = $1 AND purpose = 'sign_in' AND expires_at > $2"#,
        token_hash,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Counts one attempt. Returns `None` if no unexpired challenge has attempts left.
pub async fn record_code_attempt(
    connection: &mut PgConnection,
    email: &str,
    purpose: ChallengePurpose,
    requester_id: Option<Uuid>,
    code_hash: &[u8],
    now: DateTime<Utc>,
) -> sqlx::Result<Option<CodeAttempt>> {
    sqlx::query_as!(
        CodeAttempt,
        r#"UPDATE email_challenges SET attempt_count = attempt_count + 1
           WHERE email = $1 AND purpose = $2 AND requester_id IS NOT DISTINCT FROM $3
             AND expires_at > $5 AND attempt_count < $6
           RETURNING id AS challenge_id, code_hash = $4 AS "is_correct!""#,
        email,
        purpose as ChallengePurpose,
        requester_id,
        code_hash,
        now,
        MAX_CODE_ATTEMPTS,
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_challenge(
    connection: &mut PgConnection,
    challenge_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!("DELETE FROM email_challenges WHERE id = $1", challenge_id)
        .execute(connection)
        .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_requested_challenges(
    connection: &mut PgConnection,
    requester_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM email_challenges WHERE requester_id = $1",
        requester_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_challenges(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM email_challenges WHERE expires_at <= $1", now)
        .execute(connection)
        .await?;
    Ok(())
}
