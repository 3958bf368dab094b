//! Events for open sockets, on this instance and the others.

mod leases;
mod registry;
mod relay;

use std::sync::Arc;

pub use leases::{delete_lease, insert_lease};
pub use registry::Subscription;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tokio::sync::broadcast;
use uuid::Uuid;

use self::registry::SocketRegistry;

const RELAY_BUFFER_SIZE: usize = 16_384;

/// An event holds only ids, and each socket loads what its member may see. Its size is therefore
/// fixed, which bounds a socket's queue and a `NOTIFY` payload.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub enum Event {
    /// Closes the sockets that were opened with this access token.
    AccessTokenRevoked {
        user_id: Uuid,
        access_token_id: Uuid,
    },
    MessageCreated {
        user_id: Uuid,
        message_id: Uuid,
    },
    UnreadCountChanged {
        user_id: Uuid,
        conversation_id: Uuid,
    },
    NotificationsChanged {
        user_id: Uuid,
    },
    /// Events between instances may have been lost.
    RelayInterrupted,
}

impl Event {
    /// Returns `None` for an event that goes to every socket.
    fn get_recipient_id(self) -> Option<Uuid> {
        match self {
            Self::AccessTokenRevoked { user_id, .. }
            | Self::MessageCreated { user_id, .. }
            | Self::UnreadCountChanged { user_id, .. }
            | Self::NotificationsChanged { user_id } => Some(user_id),
            Self::RelayInterrupted => None,
        }
    }
}

pub struct Realtime {
    registry: Arc<SocketRegistry>,
    relay_sender: broadcast::Sender<Event>,
}

impl Default for Realtime {
    fn default() -> Self {
        Self {
            registry: Arc::default(),
            relay_sender: broadcast::Sender::new(RELAY_BUFFER_SIZE),
        }
    }
}

impl Realtime {
    /// Call this after the commit that caused `event`. It does not block or use a connection.
    pub fn publish(&self, event: Event) {
        self.registry.dispatch(event);
        // An error means that the relay is not running, as in a command-line tool.
        let _ = self.relay_sender.send(event);
    }

    /// Registers a socket for the events of `user_id`, until the subscription is dropped.
    pub fn subscribe(&self, user_id: Uuid) -> Subscription {
        self.registry.subscribe(user_id)
    }

    /// Exchanges events with the other instances and renews this one's leases. It never returns.
    pub async fn run(&self, pool: &PgPool) {
        let instance_id = Uuid::new_v4();
        tokio::join!(
            relay::send_events(pool, instance_id, self.relay_sender.subscribe()),
            relay::receive_events(pool, instance_id, &self.registry),
            leases::renew_leases_periodically(pool, &self.registry),
        );
    }
}
