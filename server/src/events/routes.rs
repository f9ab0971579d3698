use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
use sqlx::PgPool;

use super::hub::EventHub;
use super::socket::serve_socket;
use crate::error::{ApiError, ApiResult};

/// Allocated for each socket. The default is 128 KiB.
const READ_BUFFER_BYTES: usize = 4096;
const MAX_CLIENT_MESSAGE_BYTES: usize = 1024;

/// Open a WebSocket that delivers the viewer's `PushMessage`s as JSON text.
///
/// The client sends a `SocketAuthentication` within 10 seconds, and the server answers with
/// `ready`. Close code 4401 means that the token is unknown or revoked. After any other close the
/// client should reconnect.
#[utoipa::path(
    get,
    path = "/events",
    tag = "events",
    security(()),
    responses((status = SWITCHING_PROTOCOLS))
)]
pub async fn open_event_socket(
    State(pool): State<PgPool>,
    State(hub): State<EventHub>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    Ok(upgrade
        .map_err(|rejection| ApiError::BadRequest(rejection.body_text()))?
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_message_size(MAX_CLIENT_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(socket, pool, hub)))
}
