//! One WebSocket, from authentication to its close frame.

use std::convert::Infallible;
use std::time::Duration;

use axum::body::Bytes;
use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use sqlx::PgPool;
use tokio::time::{Instant, sleep_until, timeout};

use super::hub::EventHub;
use super::types::{PushMessage, SocketAuthentication, UserEvent};
use crate::auth::viewer::authenticate_token;
use crate::error::ApiError;

const SEND_TIMEOUT: Duration = Duration::from_secs(5);
const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;
const TIMEOUT_CLOSE_CODE: u16 = 4408;

#[derive(Clone, Copy)]
pub struct SocketTimeouts {
    pub authentication: Duration,
    /// Also the time that a client has to answer a ping.
    pub ping_interval: Duration,
}

impl Default for SocketTimeouts {
    fn default() -> Self {
        Self {
            authentication: Duration::from_secs(10),
            ping_interval: Duration::from_secs(25),
        }
    }
}

#[derive(Debug, thiserror::Error)]
enum CloseReason {
    #[error("the first message must be a SocketAuthentication")]
    InvalidFirstMessage,
    #[error("accessToken is unknown or revoked")]
    Unauthorized,
    #[error("the client did not respond within the timeout")]
    Timeout,
    #[error("the connection failed or a frame was invalid")]
    ConnectionEnded,
    #[error("the server is shutting down")]
    Shutdown,
    #[error("internal server error")]
    Internal(#[source] anyhow::Error),
}

impl CloseReason {
    fn to_close_frame(&self) -> CloseFrame {
        let code = match self {
            Self::InvalidFirstMessage | Self::ConnectionEnded => close_code::POLICY,
            Self::Unauthorized => UNAUTHORIZED_CLOSE_CODE,
            Self::Timeout => TIMEOUT_CLOSE_CODE,
            Self::Shutdown => close_code::AWAY,
            Self::Internal(_) => close_code::ERROR,
        };
        let reason = self.to_string().into();
        CloseFrame { code, reason }
    }
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        match error {
            ApiError::Unauthorized | ApiError::AccountDeleted | ApiError::AccountSuspended => {
                Self::Unauthorized
            }
            _ => Self::Internal(error.into()),
        }
    }
}

pub(super) async fn serve_socket(mut socket: WebSocket, pool: PgPool, hub: EventHub) {
    let mut shutdown = hub.watch_shutdown();
    let reason = tokio::select! {
        Err(reason) = forward_events(&mut socket, &pool, &hub) => reason,
        _ = shutdown.wait_for(|&is_shutting_down| is_shutting_down) => CloseReason::Shutdown,
    };
    if let CloseReason::Internal(cause) = &reason {
        tracing::error!("closing a socket: {cause:#}");
    }
    let close_message = Message::Close(Some(reason.to_close_frame()));
    if let Err(error) = send_message(&mut socket, close_message).await {
        tracing::debug!("the close frame was not sent: {error}");
    }
}

async fn forward_events(
    socket: &mut WebSocket,
    pool: &PgPool,
    hub: &EventHub,
) -> Result<Infallible, CloseReason> {
    let timeouts = hub.socket_timeouts;
    let access_token = timeout(timeouts.authentication, receive_access_token(socket))
        .await
        .or(Err(CloseReason::Timeout))??;
    let viewer = authenticate_token(pool, &access_token).await?;
    let mut subscription = hub.subscribe_to_user(viewer.id);
    // The subscription has missed every earlier event, which can include the token's revocation.
    handle_event(socket, pool, &access_token, UserEvent::DeliveryInterrupted).await?;

    let mut next_ping_at = Instant::now() + timeouts.ping_interval;
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            event = subscription.receive_event() => {
                handle_event(socket, pool, &access_token, event).await?;
            }
            message = receive_message(socket) => {
                if let Message::Pong(_) = message? {
                    is_awaiting_pong = false;
                }
            }
            () = sleep_until(next_ping_at) => {
                if is_awaiting_pong {
                    return Err(CloseReason::Timeout);
                }
                send_message(socket, Message::Ping(Bytes::new())).await?;
                next_ping_at = Instant::now() + timeouts.ping_interval;
                is_awaiting_pong = true;
            }
        }
    }
}

async fn handle_event(
    socket: &mut WebSocket,
    pool: &PgPool,
    access_token: &str,
    event: UserEvent,
) -> Result<(), CloseReason> {
    match event {
        UserEvent::Push(message) => send_push_message(socket, message).await,
        UserEvent::AccessChanged => {
            authenticate_token(pool, access_token).await?;
            Ok(())
        }
        UserEvent::DeliveryInterrupted => {
            authenticate_token(pool, access_token).await?;
            send_push_message(socket, PushMessage::Ready).await
        }
    }
}

async fn receive_access_token(socket: &mut WebSocket) -> Result<String, CloseReason> {
    loop {
        if let Message::Text(text) = receive_message(socket).await? {
            let authentication: SocketAuthentication =
                serde_json::from_str(&text).or(Err(CloseReason::InvalidFirstMessage))?;
            return Ok(authentication.access_token);
        }
    }
}

async fn receive_message(socket: &mut WebSocket) -> Result<Message, CloseReason> {
    match socket.recv().await {
        Some(Ok(message)) => Ok(message),
        Some(Err(_)) | None => Err(CloseReason::ConnectionEnded),
    }
}

async fn send_push_message(
    socket: &mut WebSocket,
    message: PushMessage,
) -> Result<(), CloseReason> {
    let text =
        serde_json::to_string(&message).map_err(|error| CloseReason::Internal(error.into()))?;
    send_message(socket, Message::text(text)).await
}

/// Waits until `message` is flushed, so at most one message is buffered for a slow client.
async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), CloseReason> {
    timeout(SEND_TIMEOUT, socket.send(message))
        .await
        .or(Err(CloseReason::Timeout))?
        .or(Err(CloseReason::ConnectionEnded))
}
