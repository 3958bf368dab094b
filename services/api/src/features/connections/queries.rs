use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    relationship::NetworkMember,
    types::{Connection, ConnectionStatus},
};
use crate::http::{ApiError, ApiResult};

/// Returns 404 unless `viewer_id` may see the profile of `member_id`.
pub async fn get_network_member(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    member_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<NetworkMember> {
    sqlx::query_scalar!(
        r#"SELECT network_member AS "member!: NetworkMember" FROM find_network_member($1, $2, $3)"#,
        viewer_id,
        member_id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("profile"))
}

/// Returns `None` unless `viewer_id` is one of its members and may see the other.
pub async fn find_visible_connection(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    connection_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Connection>> {
    sqlx::query_as!(
        Connection,
        r#"SELECT id AS "id!", requester_id AS "requester_id!", addressee_id AS "addressee_id!",
                  status AS "status!: _", direction AS "direction!: _",
                  updated_at AS "updated_at!", network_member AS "member!: _"
           FROM member_connections, find_network_member($1, member_id, $3)
           WHERE owner_id = $1 AND id = $2"#,
        viewer_id,
        connection_id,
        now,
    )
    .fetch_optional(connection)
    .await
}

pub async fn get_visible_connection(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    connection_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Connection> {
    find_visible_connection(connection, viewer_id, connection_id, now)
        .await?
        .ok_or_else(|| ApiError::not_found("connection"))
}

/// Stores a pending request, in place of the pair's declined or withdrawn one.
pub async fn upsert_request(
    connection: &mut PgConnection,
    connection_id: Uuid,
    requester_id: Uuid,
    addressee_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO connections (id, requester_id, addressee_id, status, updated_at)
         VALUES ($1, $2, $3, 'pending', $4)
         ON CONFLICT (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
         DO UPDATE SET
             id = $1, requester_id = $2, addressee_id = $3, status = 'pending', updated_at = $4",
        connection_id,
        requester_id,
        addressee_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_status(
    connection: &mut PgConnection,
    connection_id: Uuid,
    status: ConnectionStatus,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE connections SET status = $2, updated_at = $3 WHERE id = $1",
        connection_id,
        status as ConnectionStatus,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the pair's connection or request, whatever its status.
pub async fn delete_connection_between(
    connection: &mut PgConnection,
    first_id: Uuid,
    second_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM connections WHERE id = (SELECT id FROM find_connection($1, $2))",
        first_id,
        second_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn upsert_cooldown(
    connection: &mut PgConnection,
    request: &Connection,
    retry_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO connection_cooldowns (requester_id, addressee_id, retry_at) VALUES ($1, $2, $3)
         ON CONFLICT (requester_id, addressee_id) DO UPDATE SET retry_at = $3",
        request.requester_id,
        request.addressee_id,
        retry_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ends the cooldowns between the members of `request`, in both directions.
pub async fn delete_cooldowns(
    connection: &mut PgConnection,
    request: &Connection,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM connection_cooldowns WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1))",
        request.requester_id,
        request.addressee_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
