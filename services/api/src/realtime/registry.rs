//! This instance's open sockets, each with a bounded queue of events.

use std::{collections::HashMap, sync::Arc};

use parking_lot::Mutex;
use tokio::sync::mpsc;
use tokio_util::sync::{CancellationToken, DropGuard};
use uuid::Uuid;

use super::Event;

const MAX_QUEUED_EVENTS: usize = 1024;
const MAX_SOCKETS_PER_MEMBER: usize = 20;

#[derive(Default)]
pub struct SocketRegistry {
    entries_by_user: Mutex<HashMap<Uuid, Vec<SocketEntry>>>,
}

struct SocketEntry {
    socket_id: Uuid,
    sender: mpsc::Sender<Event>,
    _eviction_guard: DropGuard,
}

pub struct Subscription {
    pub socket_id: Uuid,
    pub events: mpsc::Receiver<Event>,
    /// Cancelled when `events` overflows, or when newer sockets fill the member's limit.
    pub eviction: CancellationToken,
    user_id: Uuid,
    registry: Arc<SocketRegistry>,
}

impl SocketRegistry {
    pub fn subscribe(self: &Arc<Self>, user_id: Uuid) -> Subscription {
        let socket_id = Uuid::new_v4();
        let (sender, events) = mpsc::channel(MAX_QUEUED_EVENTS);
        let eviction = CancellationToken::new();

        let mut entries_by_user = self.entries_by_user.lock();
        let entries = entries_by_user.entry(user_id).or_default();
        if entries.len() == MAX_SOCKETS_PER_MEMBER {
            entries.remove(0);
        }
        entries.push(SocketEntry {
            socket_id,
            sender,
            _eviction_guard: eviction.clone().drop_guard(),
        });
        Subscription {
            socket_id,
            events,
            eviction,
            user_id,
            registry: self.clone(),
        }
    }

    pub fn dispatch(&self, event: Event) {
        let enqueue_or_evict = |entries: &mut Vec<SocketEntry>| {
            entries.retain(|entry| entry.sender.try_send(event).is_ok());
        };
        let mut entries_by_user = self.entries_by_user.lock();
        match event.get_recipient_id() {
            Some(user_id) => entries_by_user
                .get_mut(&user_id)
                .into_iter()
                .for_each(enqueue_or_evict),
            None => entries_by_user.values_mut().for_each(enqueue_or_evict),
        }
    }

    pub fn list_socket_ids(&self) -> Vec<Uuid> {
        let entries_by_user = self.entries_by_user.lock();
        entries_by_user
            .values()
            .flatten()
            .map(|entry| entry.socket_id)
            .collect()
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut entries_by_user = self.registry.entries_by_user.lock();
        let entries = entries_by_user.entry(self.user_id).or_default();
        entries.retain(|entry| entry.socket_id != self.socket_id);
        if entries.is_empty() {
            entries_by_user.remove(&self.user_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const USER_ID: Uuid = Uuid::max();
    const EVENT: Event = Event::NotificationsChanged { user_id: USER_ID };

    #[test]
    fn event_reaches_only_its_recipient() {
        let registry = Arc::new(SocketRegistry::default());
        let mut recipient = registry.subscribe(USER_ID);
        let other_member = registry.subscribe(Uuid::nil());

        registry.dispatch(EVENT);

        assert_eq!(recipient.events.try_recv(), Ok(EVENT));
        assert!(other_member.events.is_empty());
    }

    #[test]
    fn full_queue_evicts_the_socket_and_stops_growing() {
        let registry = Arc::new(SocketRegistry::default());
        let subscription = registry.subscribe(USER_ID);

        (0..MAX_QUEUED_EVENTS * 2).for_each(|_| registry.dispatch(EVENT));

        assert!(subscription.eviction.is_cancelled());
        assert_eq!(subscription.events.len(), MAX_QUEUED_EVENTS);
    }

    #[test]
    fn socket_past_the_limit_evicts_the_oldest() {
        let registry = Arc::new(SocketRegistry::default());

        let subscriptions: Vec<_> = (0..=MAX_SOCKETS_PER_MEMBER)
            .map(|_| registry.subscribe(USER_ID))
            .collect();

        assert!(subscriptions[0].eviction.is_cancelled());
        assert!(!subscriptions[1].eviction.is_cancelled());
    }

    #[test]
    fn dropped_subscription_leaves_no_entry() {
        let registry = Arc::new(SocketRegistry::default());

        drop(registry.subscribe(USER_ID));

        assert!(registry.entries_by_user.lock().is_empty());
    }
}
