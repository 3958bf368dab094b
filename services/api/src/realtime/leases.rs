//! Records open sockets in PostgreSQL, so that any instance can tell who is online. A lease
//! measures whether a process is alive, so it uses the database's time and not `Clock`.

use std::time::Duration;

use sqlx::PgPool;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::registry::SocketRegistry;

const RENEWAL_INTERVAL: Duration = Duration::from_secs(15);
const LEASE_TTL: Duration = Duration::from_secs(40);

/// Fails if `access_token_id` has been revoked.
pub async fn insert_lease(
    pool: &PgPool,
    socket_id: Uuid,
    access_token_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO socket_leases (socket_id, access_token_id, expires_at)
         VALUES ($1, $2, now() + $3)",
        socket_id,
        access_token_id,
        LEASE_TTL as _,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_lease(pool: &PgPool, socket_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM socket_leases WHERE socket_id = $1", socket_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn renew_leases_periodically(pool: &PgPool, registry: &SocketRegistry) {
    loop {
        sleep(RENEWAL_INTERVAL).await;
        let socket_ids = registry.list_socket_ids();
        match timeout(RENEWAL_INTERVAL, renew_leases(pool, &socket_ids)).await {
            Ok(Ok(())) => {}
            Ok(Err(error)) => tracing::warn!(%error, "renewal of socket leases failed"),
            Err(_) => tracing::warn!("renewal of socket leases timed out"),
        }
    }
}

/// An expired lease is retained for an hour, so that its instance can renew it after an outage.
async fn renew_leases(pool: &PgPool, socket_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE socket_leases SET expires_at = now() + $2
         FROM unnest($1::uuid[]) AS open_socket_id WHERE socket_id = open_socket_id",
        socket_ids,
        LEASE_TTL as _,
    )
    .execute(pool)
    .await?;
    sqlx::query!("DELETE FROM socket_leases WHERE expires_at < now() - interval '1 hour'")
        .execute(pool)
        .await?;
    Ok(())
}
