use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries, token_queries,
    types::{Session, User},
};
use crate::{
    http::{ApiError, ApiResult, ErrorCode},
    realtime::Event,
    state::AppState,
};

/// Access tokens that a transaction has deleted.
#[must_use = "call close_sockets after the transaction commits"]
pub struct RevokedTokens {
    user_id: Uuid,
    access_token_ids: Vec<Uuid>,
}

impl RevokedTokens {
    pub fn close_sockets(self, state: &AppState) {
        for access_token_id in self.access_token_ids {
            state.realtime.publish(Event::AccessTokenRevoked {
                user_id: self.user_id,
                access_token_id,
            });
        }
    }
}

/// Revokes every access token of `user_id` except `retained_token_id`.
pub async fn revoke_access_tokens(
    connection: &mut PgConnection,
    user_id: Uuid,
    retained_token_id: Option<Uuid>,
) -> sqlx::Result<RevokedTokens> {
    let access_token_ids =
        token_queries::delete_user_access_tokens(connection, user_id, retained_token_id).await?;
    Ok(RevokedTokens {
        user_id,
        access_token_ids,
    })
}

/// Returns 403 with the reason if the user is suspended.
pub async fn issue_access_token(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<String> {
    if let Some(reason) = queries::find_suspension_reason(connection, user_id).await? {
        return Err(ApiError::new(
            ErrorCode::AccountSuspended,
            format!("This account is suspended. Reason: {reason}"),
        ));
    }
    let access_token_id =
        token_queries::insert_access_token(connection, user_id, state.clock.now()).await?;
    Ok(state.access_tokens.encode(access_token_id)?)
}

pub async fn create_session(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Session> {
    Ok(Session {
        access_token: issue_access_token(state, connection, user_id).await?,
        user: load_user(connection, user_id).await?,
        password_revoked: false,
    })
}

pub async fn load_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    let account = queries::get_account(connection, user_id).await?;
    Ok(User {
        id: account.id,
        email: account.email,
        role: account.role,
        email_confirmed: account.email_confirmed,
        has_password: account.password_hash.is_some(),
        created_at: account.created_at,
        profile: queries::find_user_profile(connection, user_id).await?,
    })
}
