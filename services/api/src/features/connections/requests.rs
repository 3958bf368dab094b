//! The writes that each change of a request causes. The caller holds the lock on the pair.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries,
    rules::DECLINE_COOLDOWN,
    types::{Connection, ConnectionStatus},
};
use crate::{
    features::{
        follows,
        notifications::{CreatedNotifications, NotificationEvent, create_notifications},
    },
    http::{ApiResult, StoredRateLimit},
    state::AppState,
};

const REQUEST_LIMIT: StoredRateLimit = StoredRateLimit {
    name: "connection_requests",
    max_amount: 200,
    window: TimeDelta::days(1),
    message: "You have reached the limit of 200 connection requests a day. Try again tomorrow.",
};

/// Locks the pair of `request_id` and returns the request as it stands under that lock.
pub async fn lock_request(
    state: &AppState,
    connection: &mut PgConnection,
    viewer_id: Uuid,
    request_id: Uuid,
) -> ApiResult<Connection> {
    let now = state.clock.now();
    let request = queries::get_visible_connection(connection, viewer_id, request_id, now).await?;
    follows::lock_member_pair(connection, request.requester_id, request.addressee_id).await?;
    queries::get_visible_connection(connection, viewer_id, request_id, now).await
}

pub async fn send_request(
    state: &AppState,
    connection: &mut PgConnection,
    request_id: Uuid,
    requester_id: Uuid,
    addressee_id: Uuid,
) -> ApiResult<CreatedNotifications> {
    let now = state.clock.now();
    REQUEST_LIMIT
        .consume(connection, requester_id, 1, now)
        .await?;
    queries::upsert_request(connection, request_id, requester_id, addressee_id, now).await?;
    let event = NotificationEvent::ConnectionRequested;
    Ok(create_notifications(
        state,
        connection,
        &[addressee_id],
        Some(requester_id),
        event,
    )
    .await?)
}

/// Moves the pending `request` to `new_status`.
pub async fn close_request(
    state: &AppState,
    connection: &mut PgConnection,
    request: &Connection,
    new_status: ConnectionStatus,
) -> ApiResult<CreatedNotifications> {
    let now = state.clock.now();
    queries::update_status(connection, request.id, new_status, now).await?;
    if new_status == ConnectionStatus::Accepted {
        return connect_members(state, connection, request).await;
    }
    if new_status == ConnectionStatus::Declined {
        queries::upsert_cooldown(connection, request, now + DECLINE_COOLDOWN).await?;
    }
    Ok(CreatedNotifications::default())
}

async fn connect_members(
    state: &AppState,
    connection: &mut PgConnection,
    request: &Connection,
) -> ApiResult<CreatedNotifications> {
    let (requester_id, addressee_id) = (request.requester_id, request.addressee_id);
    let now = state.clock.now();
    queries::delete_cooldowns(connection, request).await?;
    follows::insert_follow(connection, requester_id, addressee_id, now).await?;
    follows::insert_follow(connection, addressee_id, requester_id, now).await?;
    let event = NotificationEvent::ConnectionAccepted;
    Ok(create_notifications(
        state,
        connection,
        &[requester_id],
        Some(addressee_id),
        event,
    )
    .await?)
}
