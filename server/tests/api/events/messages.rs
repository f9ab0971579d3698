//! Events arrive in commit order. To show that a write publishes nothing, a test follows it with a
//! write that does publish, and expects that message first.

use super::replica::Replica;
use crate::support::*;

#[sqlx::test]
async fn push_sends_pull_cursor_to_every_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let replica = Replica::start(&app).await;
    let mut first_socket = replica.connect_user(&user).await;
    let mut second_socket = replica.connect_user(&app.sign_in("user").await).await;

    user.store([&build_session(), &build_body_entry()]).await;

    let expected = json!({ "type": "records_changed", "cursor": 2 });
    assert_eq!(first_socket.receive_json().await, expected);
    assert_eq!(second_socket.receive_json().await, expected);
}

#[sqlx::test]
async fn follow_sends_activity_changed_to_followee(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&author).await;

    app.create_follower(&author).await;

    assert_eq!(
        socket.receive_json().await,
        json!({ "type": "activity_changed" })
    );
}

#[sqlx::test]
async fn push_sends_nothing_to_other_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&viewer).await;

    author.store([&build_session()]).await;

    author.follow(&viewer).await;
    assert_eq!(socket.receive_json().await["type"], "activity_changed");
}

#[sqlx::test]
async fn rolled_back_transaction_sends_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&user).await;
    let mut transaction = app.pool.begin().await.unwrap();
    let query =
        sqlx::query(r#"select publish_push_message($1, '{"type": "ready"}')"#).bind(user.id);
    query.execute(&mut *transaction).await.unwrap();

    transaction.rollback().await.unwrap();

    user.store([&build_session()]).await;
    assert_eq!(socket.receive_json().await["type"], "records_changed");
}

#[sqlx::test]
async fn log_entry_sends_client_log_changed_to_trainer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&trainer).await;

    for record in [build_session(), build_body_entry()] {
        client.store([&record]).await;

        let expected = json!({ "type": "client_log_changed", "clientId": client.id });
        assert_eq!(socket.receive_json().await, expected);
    }
}

#[sqlx::test]
async fn private_workout_sends_nothing_to_trainer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&trainer).await;

    client.store([&build_workout("private")]).await;

    client.follow(&trainer).await;
    assert_eq!(socket.receive_json().await["type"], "activity_changed");
}

#[sqlx::test]
async fn session_sends_nothing_to_former_trainer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    app.end_trainer_link(&client).await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&trainer).await;

    client.store([&build_session()]).await;

    client.follow(&trainer).await;
    assert_eq!(socket.receive_json().await["type"], "activity_changed");
}

#[sqlx::test]
async fn block_sends_trainer_link_changed_to_both_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let client = app.create_user("client").await;
    let trainer = app.create_trainer(&client).await;
    let replica = Replica::start(&app).await;
    let mut socket = replica.connect_user(&trainer).await;
    let mut client_socket = replica.connect_user(&client).await;

    client.block_user(&trainer).await;

    let expected =
        json!({ "type": "trainer_link_changed", "trainerId": trainer.id, "clientId": client.id });
    assert_eq!(socket.receive_json().await, expected);
    assert_eq!(client_socket.receive_json().await, expected);
}
