//! Receives the notifications of all replicas on one PostgreSQL connection per process.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::{Executor, PgPool};
use tokio::time::{sleep, timeout};

use super::hub::EventHub;
use super::types::{EventNotification, UserEvent};

const CHANNEL: &str = "user_events";
const APPLICATION_NAME: &str = "knurl-event-listener";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const HEALTH_CHECK_INTERVAL: Duration = Duration::from_secs(30);
const DATABASE_TIMEOUT: Duration = Duration::from_secs(5);

/// Starts a task that forwards events to `hub` until `pool` is closed.
pub async fn start_event_listener(pool: &PgPool, hub: EventHub) -> anyhow::Result<()> {
    // A separate pool, so that the listener takes no connection from requests.
    let options = pool.connect_options().as_ref().clone();
    let listener_pool = PgPoolOptions::new()
        .acquire_timeout(DATABASE_TIMEOUT)
        .connect_lazy_with(options.application_name(APPLICATION_NAME));
    let listener = connect_listener(&listener_pool)
        .await
        .context("failed to listen for events")?;

    let pool_closed = pool.close_event();
    tokio::spawn(async move {
        tokio::select! {
            () = pool_closed => {}
            () = run_listener(listener, &listener_pool, &hub) => {}
        }
        listener_pool.close().await;
    });
    Ok(())
}

async fn run_listener(mut listener: PgListener, pool: &PgPool, hub: &EventHub) {
    loop {
        let Err(error) = forward_notifications(listener, hub).await;
        tracing::warn!("the event listener lost its connection: {error:#}");
        listener = reconnect_listener(pool).await;
        // PostgreSQL does not keep notifications for a disconnected listener.
        hub.send_to_all_users(UserEvent::DeliveryInterrupted);
    }
}

async fn forward_notifications(
    mut listener: PgListener,
    hub: &EventHub,
) -> anyhow::Result<Infallible> {
    loop {
        let Ok(result) = timeout(HEALTH_CHECK_INTERVAL, listener.try_recv()).await else {
            // A connection that only reads never detects that its peer is unreachable.
            timeout(DATABASE_TIMEOUT, listener.execute("select 1")).await??;
            continue;
        };
        let notification = result?.context("the connection was closed")?;
        match serde_json::from_str::<EventNotification>(notification.payload()) {
            Ok(payload) => hub.send_to_user(payload.recipient_id, payload.event),
            Err(error) => tracing::error!("invalid payload on channel {CHANNEL}: {error}"),
        }
    }
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        sleep(RECONNECT_DELAY).await;
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!("the event listener failed to reconnect: {error}"),
        }
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}
