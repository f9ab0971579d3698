use std::time::Duration;

use axum_test::{TestServer, TestWebSocket, WsMessage};
use knurl_server::events::hub::EventHub;
use knurl_server::events::listener::start_event_listener;
use knurl_server::events::socket::SocketTimeouts;
use knurl_server::http::router::build_router;
use knurl_server::http::state::AppState;
use tokio::time::timeout;

use crate::support::*;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

/// A second server on the app's database. The app handles the requests and the replica the sockets,
/// so an event arrives only if it crosses PostgreSQL.
pub struct Replica {
    pub hub: EventHub,
    server: TestServer,
}

impl Replica {
    pub async fn start(app: &TestApp) -> Self {
        Self::start_with_timeouts(app, SocketTimeouts::default()).await
    }

    pub async fn start_with_timeouts(app: &TestApp, timeouts: SocketTimeouts) -> Self {
        let hub = EventHub::new(timeouts);
        start_event_listener(&app.pool, hub.clone()).await.unwrap();
        let state = AppState {
            event_hub: hub.clone(),
            ..app.state.clone()
        };
        let router = build_router(state, &app.http_config);
        let server = TestServer::builder().http_transport().build(router);
        Self { hub, server }
    }

    pub async fn open_socket(&self) -> TestSocket {
        let response = self.server.get_websocket("/events").await;
        TestSocket(response.into_websocket().await)
    }

    /// Returns an authenticated socket that has received `ready`.
    pub async fn connect_user(&self, user: &TestUser) -> TestSocket {
        let mut socket = self.open_socket().await;
        socket
            .send_json(json!({ "accessToken": user.access_token }))
            .await;
        assert_eq!(socket.receive_json().await, json!({ "type": "ready" }));
        socket
    }
}

pub struct TestSocket(TestWebSocket);

impl TestSocket {
    pub async fn send_json(&mut self, message: Value) {
        self.0.send_json(&message).await;
    }

    /// Also sends the pong for a previously received ping.
    pub async fn receive_message(&mut self) -> WsMessage {
        timeout(RECEIVE_TIMEOUT, self.0.receive_message())
            .await
            .expect("no message within RECEIVE_TIMEOUT")
    }

    pub async fn receive_json(&mut self) -> Value {
        match self.receive_message().await {
            WsMessage::Text(text) => serde_json::from_str(&text).unwrap(),
            message => panic!("expected text, got {message:?}"),
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            WsMessage::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, got {message:?}"),
        }
    }
}
