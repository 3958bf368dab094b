use std::net::IpAddr;

use chrono::TimeDelta;

use super::{
    password_hash::{create_hash, verify_hash},
    types::Account,
};
use crate::{
    http::{ApiError, ApiResult, BlockingPermit, StoredRateLimit},
    state::AppState,
};

const FAILURES_PER_ACCOUNT: StoredRateLimit = StoredRateLimit {
    name: "password_failures_per_account",
    max_amount: 10,
    window: TimeDelta::minutes(15),
    message: "There have been 10 wrong passwords for this account. Wait 15 minutes, or ask for a sign-in link.",
};

const FAILURES_PER_ADDRESS: StoredRateLimit = StoredRateLimit {
    name: "password_failures_per_address",
    max_amount: 300,
    window: TimeDelta::minutes(15),
    message: "There have been 300 wrong passwords from this network. Wait 15 minutes, or ask for a sign-in link.",
};

pub async fn hash_password(state: &AppState, password: String) -> anyhow::Result<String> {
    let permit = state.password_pool.acquire().await;
    permit.run(move || create_hash(&password)).await?
}

/// Returns whether `password` matches, and counts a failure against `email` and `client_address`.
pub async fn check_password(
    state: &AppState,
    permit: BlockingPermit,
    email: &str,
    client_address: Option<IpAddr>,
    password: String,
    password_hash: Option<String>,
) -> ApiResult<bool> {
    // An attempt counts as a failure until it succeeds. Holding `permit` keeps a queue of correct
    // sign-ins from filling the limit.
    let mut counters = vec![(FAILURES_PER_ACCOUNT, email.to_owned())];
    counters.extend(client_address.map(|address| (FAILURES_PER_ADDRESS, address.to_string())));

    let mut transaction = state.pool.begin().await?;
    for (limit, subject) in &counters {
        limit
            .consume(&mut transaction, subject, 1, state.clock.now())
            .await?;
    }
    transaction.commit().await?;

    let is_correct = permit
        .run(move || verify_hash(&password, password_hash.as_deref()))
        .await??;
    if is_correct {
        let mut connection = state.pool.acquire().await?;
        for (limit, subject) in &counters {
            limit.refund(&mut connection, subject).await?;
        }
    }
    Ok(is_correct)
}

/// Re-authenticates a signed-in user; a wrong `password` is reported on `field_name`.
pub async fn require_current_password(
    state: &AppState,
    account: &Account,
    field_name: &str,
    password: String,
) -> ApiResult<()> {
    if account.password_hash.is_none() {
        return Err(ApiError::invalid_field(
            field_name,
            "Your account has no password yet. Set one in Settings first.",
        ));
    }
    if !check_password(
        state,
        state.password_pool.acquire().await,
        &account.email,
        None,
        password,
        account.password_hash.clone(),
    )
    .await?
    {
        return Err(ApiError::invalid_field(
            field_name,
            "This password is not right.",
        ));
    }
    Ok(())
}
