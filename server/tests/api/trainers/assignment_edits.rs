use super::fixture::*;
use crate::support::*;

const EARLIER_TIME: &str = "2025-03-04T10:00:00.000Z";
const LATER_TIME: &str = "2025-03-04T11:00:00.000Z";

async fn set_up_assignment(pool: PgPool) -> (LinkedUsers, TestRecord, i64) {
    let users = LinkedUsers::new(pool).await;
    let (copy, version) = users.assign_workout(&build_workout("private")).await;
    (users, copy, version)
}

fn rename_workout(workout: &TestRecord, title: &str, updated_at: &str) -> TestRecord {
    workout.with("/title", title).with("/updatedAt", updated_at)
}

async fn push_client_edit(users: &LinkedUsers, workout: &TestRecord, base_version: i64) {
    users
        .client
        .create_device()
        .push(workout, Some(base_version))
        .await;
}

#[sqlx::test]
async fn edit_changes_copy_and_notifies_client(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;

    request_edit(
        &users.trainer,
        &copy.with("/items/0/targetWeightKg", 82.5),
        version,
    )
    .await;

    assert_eq!(
        users.client.fetch_stored(&copy).await["items"][0]["targetWeightKg"],
        82.5
    );
    assert_eq!(
        users.client.list_activity_kinds().await,
        json!(["assignment_updated", "workout_assigned"])
    );
}

#[sqlx::test]
async fn edit_copies_new_custom_exercise(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    let exercise = build_exercise("Viking Press");
    users.trainer.store([&exercise]).await;

    request_edit(
        &users.trainer,
        &copy.with("/items/0/exerciseId", exercise.id),
        version,
    )
    .await;

    let detail = users.client.get_json(&copy.path()).await;
    assert_eq!(
        select_each(&detail["exercises"], "/name"),
        json!(["Viking Press"])
    );
}

#[sqlx::test]
async fn edit_with_visibility_is_rejected(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    let mut edit = build_edit(&copy, version);
    edit["content"]["visibility"] = json!("public");

    let response = users.trainer.put(&get_assignment_path(&copy), edit).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "validation_failed",
    );
}

#[sqlx::test]
async fn edit_keeps_visibility_that_client_chose(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    push_client_edit(&users, &copy.with("/visibility", "followers"), version).await;

    request_edit(&users.trainer, &copy.with("/title", "Lower B"), version + 1).await;

    let expected = json!({ "title": "Lower B", "visibility": "followers" });
    users
        .client
        .get(&copy.path())
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test]
async fn trainer_cannot_write_workout_that_client_built(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let workout = build_workout("public").with("/assignedById", users.trainer.id);
    users.client.store([&workout]).await;

    request_edit(&users.trainer, &workout, 1)
        .await
        .assert_status_not_found();
    users
        .trainer
        .delete(&get_assignment_path(&workout))
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn trainer_cannot_write_assignment_of_former_trainer(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    users.end_link(&users.client).await;
    let new_trainer = register_trainer(&users.app, "other").await;
    link_client(&new_trainer, &users.client).await;

    request_edit(&new_trainer, &copy, version)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn trainer_cannot_push_copy_through_sync(pool: PgPool) {
    let (users, copy, _) = set_up_assignment(pool).await;

    let result = users
        .trainer
        .push(&copy.with("/visibility", "public"))
        .await;

    assert_eq!(result["status"], "invalid");
}

#[sqlx::test]
async fn later_trainer_edit_wins_and_client_keeps_losing_copy(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    push_client_edit(
        &users,
        &rename_workout(&copy, "Client", EARLIER_TIME),
        version,
    )
    .await;

    let response = request_edit(
        &users.trainer,
        &rename_workout(&copy, "Trainer", LATER_TIME),
        version,
    )
    .await;

    response.assert_json(&json!({ "status": "conflict_won" }));
    let conflicts = &users.client.pull(0).await["conflicts"];
    assert_eq!(
        select_each(conflicts, "/record/data/title"),
        json!(["Client"])
    );
}

#[sqlx::test]
async fn earlier_trainer_edit_is_reported_as_lost(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    push_client_edit(
        &users,
        &rename_workout(&copy, "Client", LATER_TIME),
        version,
    )
    .await;

    let response = request_edit(
        &users.trainer,
        &rename_workout(&copy, "Trainer", EARLIER_TIME),
        version,
    )
    .await;

    response.assert_json(&json!({ "status": "conflict_lost" }));
    assert_eq!(users.client.fetch_stored(&copy).await["title"], "Client");
}

#[sqlx::test]
async fn trainer_is_notified_when_stored_edit_loses_to_client_push(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    request_edit(
        &users.trainer,
        &rename_workout(&copy, "Trainer", EARLIER_TIME),
        version,
    )
    .await;

    push_client_edit(
        &users,
        &rename_workout(&copy, "Client", LATER_TIME),
        version,
    )
    .await;

    assert_eq!(
        users.trainer.list_activity_kinds().await[0],
        "assignment_conflict"
    );
}

#[sqlx::test]
async fn trainer_is_notified_when_stored_edit_loses_to_deletion(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    request_edit(
        &users.trainer,
        &rename_workout(&copy, "Trainer", LATER_TIME),
        version,
    )
    .await;

    push_client_edit(&users, &copy.with("/deleted", true), version).await;

    assert_eq!(
        users.trainer.list_activity_kinds().await[0],
        "assignment_conflict"
    );
}

#[sqlx::test]
async fn trainer_is_not_notified_when_stored_edit_wins(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    request_edit(
        &users.trainer,
        &rename_workout(&copy, "Trainer", LATER_TIME),
        version,
    )
    .await;

    push_client_edit(
        &users,
        &rename_workout(&copy, "Client", EARLIER_TIME),
        version,
    )
    .await;

    assert_eq!(
        users.trainer.list_activity_kinds().await,
        json!(["trainer_link_started"])
    );
}

async fn withdraw_assignment(users: &LinkedUsers, copy: &TestRecord, base_version: i64) {
    let path = format!("{}?baseVersion={base_version}", get_assignment_path(copy));
    users.trainer.delete(&path).await.assert_status_success();
}

#[sqlx::test]
async fn withdrawal_keeps_unseen_client_edit_as_conflict(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;
    push_client_edit(&users, &copy.with("/title", "Client title"), version).await;

    withdraw_assignment(&users, &copy, version).await;

    let conflicts = &users.client.pull(0).await["conflicts"];
    assert_eq!(
        select_each(conflicts, "/record/data/title"),
        json!(["Client title"])
    );
}

#[sqlx::test]
async fn withdrawal_of_seen_version_creates_no_conflict(pool: PgPool) {
    let (users, copy, version) = set_up_assignment(pool).await;

    withdraw_assignment(&users, &copy, version).await;

    assert_eq!(users.client.pull(0).await["conflicts"], json!([]));
}
