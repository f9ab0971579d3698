use super::fixture::*;
use crate::support::*;

const FEEDBACK_ID: Uuid = Uuid::from_u128(1);

/// Returns the users and the feedback path of a session that has the feedback "Good depth".
async fn set_up_feedback(pool: PgPool) -> (LinkedUsers, String) {
    let users = LinkedUsers::new(pool).await;
    let session = build_session();
    users.client.share(&session, "public").await;
    let path = get_feedback_path(&session);
    users
        .trainer
        .post(&path, json!({ "id": FEEDBACK_ID, "body": " Good depth " }))
        .await;
    (users, path)
}

async fn list_bodies(user: &TestUser, path: &str) -> Value {
    select_each(&user.get_json(path).await["feedback"], "/body")
}

#[sqlx::test]
async fn feedback_is_visible_to_client_and_trainer_only(pool: PgPool) {
    let (users, path) = set_up_feedback(pool).await;
    let follower = users.app.create_follower(&users.client).await;

    assert_eq!(
        list_bodies(&users.client, &path).await,
        json!(["Good depth"])
    );
    assert_eq!(
        list_bodies(&users.trainer, &path).await,
        json!(["Good depth"])
    );
    follower.get(&path).await.assert_status_not_found();
}

#[sqlx::test]
async fn repeated_feedback_is_stored_and_listed_in_activity_once(pool: PgPool) {
    let (users, path) = set_up_feedback(pool).await;

    users
        .trainer
        .post(&path, json!({ "id": FEEDBACK_ID, "body": "Good depth" }))
        .await;

    assert_eq!(
        list_bodies(&users.client, &path).await,
        json!(["Good depth"])
    );
    assert_eq!(
        users.client.list_activity_kinds().await,
        json!(["feedback"])
    );
}

#[sqlx::test]
async fn feedback_of_former_trainer_is_visible_to_client_only(pool: PgPool) {
    let (users, path) = set_up_feedback(pool).await;
    users.end_link(&users.client).await;
    let new_trainer = register_trainer(&users.app, "other").await;
    link_client(&new_trainer, &users.client).await;

    assert_eq!(
        list_bodies(&users.client, &path).await,
        json!(["Good depth"])
    );
    assert_eq!(list_bodies(&new_trainer, &path).await, json!([]));
}

#[sqlx::test]
async fn client_cannot_add_feedback(pool: PgPool) {
    let (users, path) = set_up_feedback(pool).await;

    let response = users
        .client
        .post(&path, json!({ "id": Uuid::new_v4(), "body": "Thanks" }))
        .await;

    response.assert_status_not_found();
}

#[sqlx::test]
async fn feedback_above_500_characters_is_rejected(pool: PgPool) {
    let (users, path) = set_up_feedback(pool).await;

    let response = users
        .trainer
        .post(
            &path,
            json!({ "id": Uuid::new_v4(), "body": "a".repeat(501) }),
        )
        .await;

    response.assert_json_contains(&json!({ "fieldErrors": [{ "field": "body", "max": 500.0 }] }));
}

#[sqlx::test]
async fn deleted_feedback_is_not_listed(pool: PgPool) {
    let (users, path) = set_up_feedback(pool).await;

    users
        .trainer
        .delete(&format!("/trainer/feedback/{FEEDBACK_ID}"))
        .await;

    assert_eq!(list_bodies(&users.client, &path).await, json!([]));
}
