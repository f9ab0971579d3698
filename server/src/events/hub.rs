//! Routes events to the sockets of this process.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use tokio::sync::{broadcast, watch};
use uuid::Uuid;

use super::socket::SocketTimeouts;
use super::types::UserEvent;

/// A socket that falls further behind receives [`UserEvent::DeliveryInterrupted`].
const QUEUE_CAPACITY: usize = 16;

struct UserChannel {
    sender: broadcast::Sender<UserEvent>,
    subscription_count: usize,
}

#[derive(Clone, Default)]
pub struct EventHub {
    pub(super) socket_timeouts: SocketTimeouts,
    channels: Arc<Mutex<HashMap<Uuid, UserChannel>>>,
    /// Each open socket holds a receiver.
    is_shutting_down: watch::Sender<bool>,
}

impl EventHub {
    pub fn new(socket_timeouts: SocketTimeouts) -> Self {
        Self {
            socket_timeouts,
            ..Self::default()
        }
    }

    /// Returns once every socket is closed. axum's graceful shutdown does not cover WebSockets.
    pub async fn close_sockets(&self) {
        self.is_shutting_down.send_replace(true);
        self.is_shutting_down.closed().await;
    }

    pub(super) fn watch_shutdown(&self) -> watch::Receiver<bool> {
        self.is_shutting_down.subscribe()
    }

    pub(super) fn subscribe_to_user(&self, user_id: Uuid) -> Subscription<'_> {
        let mut channels = self.lock_channels();
        let channel = channels.entry(user_id).or_insert_with(|| UserChannel {
            sender: broadcast::Sender::new(QUEUE_CAPACITY),
            subscription_count: 0,
        });
        channel.subscription_count += 1;
        Subscription {
            hub: self,
            user_id,
            receiver: channel.sender.subscribe(),
        }
    }

    pub(super) fn send_to_user(&self, user_id: Uuid, event: UserEvent) {
        if let Some(channel) = self.lock_channels().get(&user_id) {
            channel.send_event(event);
        }
    }

    pub(super) fn send_to_all_users(&self, event: UserEvent) {
        for channel in self.lock_channels().values() {
            channel.send_event(event);
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Uuid, UserChannel>> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl UserChannel {
    fn send_event(&self, event: UserEvent) {
        // `send` fails only without receivers, and a channel is removed with its last one.
        self.sender.send(event).ok();
    }
}

pub(super) struct Subscription<'a> {
    hub: &'a EventHub,
    user_id: Uuid,
    receiver: broadcast::Receiver<UserEvent>,
}

impl Subscription<'_> {
    pub async fn receive_event(&mut self) -> UserEvent {
        let result = self.receiver.recv().await;
        result.unwrap_or(UserEvent::DeliveryInterrupted)
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut channels = self.hub.lock_channels();
        if let Some(channel) = channels.get_mut(&self.user_id) {
            channel.subscription_count -= 1;
            if channel.subscription_count == 0 {
                channels.remove(&self.user_id);
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const USER_ID: Uuid = Uuid::nil();

    #[tokio::test]
    async fn queue_overflow_is_reported_as_interruption() {
        let hub = EventHub::default();
        let mut subscription = hub.subscribe_to_user(USER_ID);

        for _ in 0..=QUEUE_CAPACITY {
            hub.send_to_user(USER_ID, UserEvent::AccessChanged);
        }

        let event = subscription.receive_event().await;
        assert_eq!(event, UserEvent::DeliveryInterrupted);
    }

    #[test]
    fn channel_is_removed_with_its_last_subscription() {
        let hub = EventHub::default();
        let first = hub.subscribe_to_user(USER_ID);
        let second = hub.subscribe_to_user(USER_ID);

        drop(first);
        assert_eq!(hub.lock_channels().len(), 1);
        drop(second);
        assert_eq!(hub.lock_channels().len(), 0);
    }
}
