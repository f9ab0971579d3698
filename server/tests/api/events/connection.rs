use std::time::Duration;

use knurl_server::events::socket::SocketTimeouts;
use tokio::time::sleep;

use super::replica::Replica;
use crate::support::*;

const PING_INTERVAL: Duration = Duration::from_millis(500);

async fn start_replica_with_frequent_pings(app: &TestApp) -> Replica {
    let timeouts = SocketTimeouts {
        ping_interval: PING_INTERVAL,
        ..SocketTimeouts::default()
    };
    Replica::start_with_timeouts(app, timeouts).await
}

/// Ends the listener's connection to the test's database, as a restart of PostgreSQL does.
async fn terminate_listener_connection(app: &TestApp) {
    let statement = "
        select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and application_name = 'knurl-event-listener'";
    app.execute_sql(statement, &[]).await;
}

#[sqlx::test]
async fn request_without_upgrade_returns_400(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.server.get("/events").await;

    assert_error(&response, StatusCode::BAD_REQUEST, "bad_request");
}

#[sqlx::test]
async fn unknown_token_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.open_socket().await;

    socket.send_json(json!({ "accessToken": "unknown" })).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn malformed_first_message_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.open_socket().await;

    socket.send_json(json!({ "token": 1 })).await;

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[sqlx::test]
async fn unauthenticated_socket_closes_after_timeout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let timeouts = SocketTimeouts {
        authentication: Duration::from_millis(50),
        ..SocketTimeouts::default()
    };
    let replica = Replica::start_with_timeouts(&app, timeouts).await;

    let mut socket = replica.open_socket().await;

    assert_eq!(socket.receive_close_code().await, 4408);
}

#[sqlx::test]
async fn message_above_1024_bytes_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let mut socket = replica.connect_user(&user).await;

    socket.send_json(json!("a".repeat(1024))).await;

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[sqlx::test]
async fn socket_that_answers_pings_stays_open(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let replica = start_replica_with_frequent_pings(&app).await;

    let mut socket = replica.connect_user(&user).await;

    for _ in 0..3 {
        assert!(socket.receive_message().await.is_ping());
    }
}

#[sqlx::test]
async fn unanswered_ping_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let replica = start_replica_with_frequent_pings(&app).await;
    let mut socket = replica.connect_user(&user).await;

    sleep(PING_INTERVAL * 4).await;

    assert!(socket.receive_message().await.is_ping());
    assert_eq!(socket.receive_close_code().await, 4408);
}

#[sqlx::test]
async fn sign_out_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let mut socket = replica.connect_user(&user).await;

    user.post("/auth/signout", json!({})).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn sign_out_keeps_socket_of_other_device_open(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let other_device = app.sign_in("user").await;
    let mut socket = replica.connect_user(&other_device).await;

    user.post("/auth/signout", json!({})).await;

    other_device.store([&build_session()]).await;
    assert_eq!(socket.receive_json().await["type"], "records_changed");
}

#[sqlx::test]
async fn suspension_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let mut socket = replica.connect_user(&user).await;

    app.suspend_user(&user).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn account_deletion_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let mut socket = replica.connect_user(&user).await;

    app.mark_user_deleted(&user).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn shutdown_closes_every_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let mut unauthenticated_socket = replica.open_socket().await;
    let mut socket = replica.connect_user(&user).await;

    replica.hub.close_sockets().await;

    assert_eq!(unauthenticated_socket.receive_close_code().await, 1001);
    assert_eq!(socket.receive_close_code().await, 1001);
}

#[sqlx::test]
async fn reconnected_listener_sends_ready_and_resumes_delivery(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let mut socket = replica.connect_user(&user).await;

    terminate_listener_connection(&app).await;

    assert_eq!(socket.receive_json().await, json!({ "type": "ready" }));
    user.store([&build_session()]).await;
    assert_eq!(socket.receive_json().await["type"], "records_changed");
}

#[sqlx::test]
async fn revocation_during_listener_outage_closes_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let replica = Replica::start(&app).await;
    let user = app.create_user("user").await;
    let mut socket = replica.connect_user(&user).await;
    terminate_listener_connection(&app).await;

    app.suspend_user(&user).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}
