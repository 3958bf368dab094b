//! Events for open sockets, on this instance and the others.

use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use uuid::Uuid;

const EVENT_BUFFER_SIZE: usize = 4096;

#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum Event {
    /// Closes the sockets that were opened with this access token.
    AccessTokenRevoked {
        user_id: Uuid,
        access_token_id: Uuid,
    },
    NotificationsChanged {
        user_id: Uuid,
    },
}

pub struct Realtime {
    sender: broadcast::Sender<Event>,
}

impl Default for Realtime {
    fn default() -> Self {
        Self {
            sender: broadcast::Sender::new(EVENT_BUFFER_SIZE),
        }
    }
}

impl Realtime {
    /// Call this after the commit that caused `event`. It does not block or use a connection.
    pub fn publish(&self, event: Event) {
        // An error only means that there is no subscriber.
        let _ = self.sender.send(event);
    }

    pub fn subscribe(&self) -> broadcast::Receiver<Event> {
        self.sender.subscribe()
    }
}
