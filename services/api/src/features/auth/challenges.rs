//! The life cycle of a mailed code: start, verify, consume.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{challenge_queries, rules, tasks::SendChallengeMail, types::ChallengePurpose};
use crate::{
    http::{ApiError, ApiResult, StoredRateLimit},
    state::AppState,
    tasks::enqueue_urgent_task,
};

const MAILS_PER_RECIPIENT: StoredRateLimit = StoredRateLimit {
    name: "challenge_mails_per_recipient",
    max_amount: 5,
    window: TimeDelta::minutes(30),
    message: "We have sent 5 emails to this address in the last 30 minutes. Use the latest one, or try again later.",
};

const EXPIRED_CODE_MESSAGE: &str = "This code has expired or has been used. Ask for a new one.";

/// Starts a challenge that a user asked for, within the recipient's mail limit.
pub async fn request_challenge(
    state: &AppState,
    email: &str,
    purpose: ChallengePurpose,
    requester_id: Option<Uuid>,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    MAILS_PER_RECIPIENT
        .consume(&mut transaction, email, 1, state.clock.now())
        .await?;
    start_challenge(&mut transaction, email, purpose, requester_id).await?;
    Ok(transaction.commit().await?)
}

pub async fn start_challenge(
    connection: &mut PgConnection,
    email: &str,
    purpose: ChallengePurpose,
    requester_id: Option<Uuid>,
) -> ApiResult<()> {
    let challenge_id =
        challenge_queries::replace_challenge(connection, email, purpose, requester_id).await?;
    Ok(enqueue_urgent_task(connection, SendChallengeMail { challenge_id }).await?)
}

/// Returns the id of the challenge that `code` answers. It uses a connection of its own, so that
/// a failed attempt is counted although the request fails.
pub async fn verify_code(
    state: &AppState,
    email: &str,
    purpose: ChallengePurpose,
    requester_id: Option<Uuid>,
    code: &str,
) -> ApiResult<Uuid> {
    let code_hash =
        rules::hash_challenge_secret(&state.config.jwt_secret, &rules::normalize_code(code));
    let mut connection = state.pool.acquire().await?;
    let attempt = challenge_queries::record_code_attempt(
        &mut connection,
        email,
        purpose,
        requester_id,
        &code_hash,
        state.clock.now(),
    )
    .await?
    .ok_or_else(|| ApiError::invalid_field("code", EXPIRED_CODE_MESSAGE))?;
    if !attempt.is_correct {
        return Err(ApiError::invalid_field(
            "code",
            "This code is not right. Check the latest email that we sent you.",
        ));
    }
    Ok(attempt.challenge_id)
}

/// Fails if a concurrent request consumed the challenge first.
pub async fn consume_challenge(connection: &mut PgConnection, challenge_id: Uuid) -> ApiResult<()> {
    if !challenge_queries::delete_challenge(connection, challenge_id).await? {
        return Err(ApiError::invalid_field("code", EXPIRED_CODE_MESSAGE));
    }
    Ok(())
}
