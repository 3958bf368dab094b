use uuid::Uuid;

use super::{
    challenges, passwords, queries,
    types::{ChallengePurpose, OwnershipProof},
};
use crate::{
    http::{ApiError, ApiResult},
    state::AppState,
};

/// Checks the password or mailed code that account deletion requires. It acquires its own
/// connections, so call it before starting a transaction.
pub async fn verify_account_ownership(
    state: &AppState,
    user_id: Uuid,
    proof: OwnershipProof,
) -> ApiResult<()> {
    let account = queries::get_account(&mut *state.pool.acquire().await?, user_id).await?;
    match (proof.password, proof.code) {
        (Some(password), _) => {
            passwords::require_current_password(state, &account, "password", password).await
        }
        (None, Some(code)) => {
            let challenge_id = challenges::verify_code(
                state,
                &account.email,
                ChallengePurpose::DeleteAccount,
                Some(user_id),
                &code,
            )
            .await?;
            challenges::consume_challenge(&mut *state.pool.acquire().await?, challenge_id).await
        }
        (None, None) => Err(ApiError::invalid_field(
            "password",
            "Enter your password, or the code that we emailed you.",
        )),
    }
}
