//! Carries events between instances with `NOTIFY` and `LISTEN`.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::{
    PgPool,
    postgres::{PgListener, PgPoolOptions},
};
use tokio::{
    sync::broadcast,
    time::{sleep, timeout},
};
use uuid::Uuid;

use super::{Event, registry::SocketRegistry};

const CHANNEL_NAME: &str = "realtime_events";
/// Keeps a batch within the 8,000 bytes of a `NOTIFY` payload.
const MAX_BATCH_SIZE: usize = 60;
/// `NOTIFY` takes a cluster-wide lock, so events accumulate for this long after each one.
const BATCH_INTERVAL: Duration = Duration::from_millis(5);
/// An idle instance sends an empty batch this often, which its own listener also receives.
const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(10);
/// A database connection that is silent for this long is half-open.
const SILENCE_TIMEOUT: Duration = Duration::from_secs(25);
const RETRY_DELAY: Duration = Duration::from_millis(500);

#[derive(Serialize, Deserialize)]
struct Batch {
    instance_id: Uuid,
    events: Vec<Event>,
}

pub async fn send_events(
    pool: &PgPool,
    instance_id: Uuid,
    mut receiver: broadcast::Receiver<Event>,
) {
    loop {
        let events = timeout(KEEP_ALIVE_INTERVAL, collect_events(&mut receiver))
            .await
            .unwrap_or_default();
        let batch = Batch {
            instance_id,
            events,
        };
        while let Err(error) = send_batch(pool, &batch).await {
            tracing::warn!(%error, "NOTIFY of realtime events failed");
            sleep(RETRY_DELAY).await;
        }
        if batch.events.len() < MAX_BATCH_SIZE {
            sleep(BATCH_INTERVAL).await;
        }
    }
}

/// Waits for one event, and adds those that are already queued.
async fn collect_events(receiver: &mut broadcast::Receiver<Event>) -> Vec<Event> {
    // A receive fails only if the buffer has overflowed, which has discarded its oldest events.
    let mut events = vec![receiver.recv().await.unwrap_or(Event::RelayInterrupted)];
    while events.len() < MAX_BATCH_SIZE && !receiver.is_empty() {
        events.push(receiver.try_recv().unwrap_or(Event::RelayInterrupted));
    }
    events
}

async fn send_batch(pool: &PgPool, batch: &Batch) -> anyhow::Result<()> {
    let payload = serde_json::to_string(batch)?;
    let query = sqlx::query!("SELECT FROM pg_notify($1, $2)", CHANNEL_NAME, payload);
    timeout(SILENCE_TIMEOUT, query.execute(pool)).await??;
    Ok(())
}

pub async fn receive_events(pool: &PgPool, instance_id: Uuid, registry: &SocketRegistry) {
    loop {
        if let Err(error) = listen_until_disconnected(pool, instance_id, registry).await {
            tracing::warn!(%error, "LISTEN for realtime events failed");
        }
        sleep(RETRY_DELAY).await;
    }
}

async fn listen_until_disconnected(
    pool: &PgPool,
    instance_id: Uuid,
    registry: &SocketRegistry,
) -> anyhow::Result<()> {
    // In a pool of its own, a half-open connection cannot occupy a slot that tasks need.
    let listener_pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(pool.options().get_acquire_timeout())
        .connect_lazy_with((*pool.connect_options()).clone());
    let mut listener = PgListener::connect_with(&listener_pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    registry.dispatch(Event::RelayInterrupted);

    while let Some(notification) = timeout(SILENCE_TIMEOUT, listener.try_recv()).await?? {
        let batch: Batch = serde_json::from_str(notification.payload())?;
        if batch.instance_id != instance_id {
            batch
                .events
                .into_iter()
                .for_each(|event| registry.dispatch(event));
        }
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    const LARGEST_EVENT: Event = Event::AccessTokenRevoked {
        user_id: Uuid::max(),
        access_token_id: Uuid::max(),
    };

    #[test]
    fn full_batch_fits_a_notify_payload() {
        let batch = Batch {
            instance_id: Uuid::max(),
            events: vec![LARGEST_EVENT; MAX_BATCH_SIZE],
        };

        assert!(serde_json::to_string(&batch).unwrap().len() < 8000);
    }

    #[tokio::test]
    async fn buffer_overflow_is_relayed_as_an_interruption() {
        let (sender, mut receiver) = broadcast::channel(1);
        sender.send(LARGEST_EVENT).unwrap();
        sender.send(LARGEST_EVENT).unwrap();

        assert_eq!(
            collect_events(&mut receiver).await,
            [Event::RelayInterrupted, LARGEST_EVENT]
        );
    }
}
