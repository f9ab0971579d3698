use super::fixture::*;
use crate::support::*;

async fn pull_record_data(user: &TestUser) -> Value {
    select_each(&user.pull(0).await["records"], "/record/data")
}

#[sqlx::test]
async fn each_client_pulls_own_private_copy(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let other_client = users.add_client("other").await;
    let workout = build_workout("public").with("/scheduledWeekdays", [4, 1]);

    request_assignment(
        &users.trainer,
        &workout,
        &[users.client.id, other_client.id],
    )
    .await;

    for client in [&users.client, &other_client] {
        let expected = json!({
            "ownerId": client.id,
            "visibility": "private",
            "scheduledWeekdays": [1, 4],
            "assignedById": users.trainer.id,
        });
        let response = client.get("/sync").await;
        response.assert_json_contains(&json!({ "records": [{ "record": { "data": expected } }] }));
    }
}

#[sqlx::test]
async fn concurrently_repeated_assignment_makes_one_copy(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let (workout, client_ids) = (build_workout("private"), [users.client.id]);

    let (first, second) = tokio::join!(
        request_assignment(&users.trainer, &workout, &client_ids),
        request_assignment(&users.trainer, &workout, &client_ids),
    );

    second.assert_json(&first.json::<Value>());
    assert_eq!(
        select_each(&pull_record_data(&users.client).await, "/title"),
        json!(["Heavy Push"])
    );
}

#[sqlx::test]
async fn assignment_that_includes_non_client_writes_nothing(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let client_ids = [users.client.id, users.app.create_user("other").await.id];

    let response = request_assignment(&users.trainer, &build_workout("private"), &client_ids).await;

    response.assert_status_not_found();
    assert_eq!(pull_record_data(&users.client).await, json!([]));
}

#[sqlx::test]
async fn assignment_content_is_validated(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let workout = build_workout("private").with("/items/0/targetReps", 101);

    let response = request_assignment(&users.trainer, &workout, &[users.client.id]).await;

    response.assert_json_contains(&json!({ "fieldErrors": [{ "field": "items[0].targetReps" }] }));
}

#[sqlx::test]
async fn custom_exercise_is_copied_once(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let exercise = build_exercise("Viking Press");
    users.trainer.store([&exercise]).await;

    users
        .assign_workout(&build_workout_of(&exercise, "private"))
        .await;
    let (second_copy, _) = users
        .assign_workout(&build_workout_of(&exercise, "private"))
        .await;

    let copied_exercise = &pull_record_data(&users.client).await[0];
    assert_eq!(copied_exercise["sourceExerciseId"], json!(exercise.id));
    assert_eq!(
        second_copy.data["items"][0]["exerciseId"],
        copied_exercise["id"]
    );
}

#[sqlx::test]
async fn hidden_exercise_cannot_be_assigned(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let other_user = users.app.create_user("other").await;

    for owner in [&users.client, &other_user] {
        let exercise = build_exercise("Viking Press");
        owner.store([&exercise]).await;
        let workout = build_workout_of(&exercise, "private");

        let response = request_assignment(&users.trainer, &workout, &[users.client.id]).await;

        assert_error(&response, StatusCode::CONFLICT, "missing_reference");
    }
}

#[sqlx::test]
async fn withdrawal_deletes_copy(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let (copy, _) = users.assign_workout(&build_workout("private")).await;

    users.trainer.delete(&get_assignment_path(&copy)).await;

    assert_eq!(users.client.fetch_stored(&copy).await["deleted"], true);
    assert_eq!(
        users.client.list_activity_kinds().await,
        json!(["assignment_withdrawn"])
    );
}

#[sqlx::test]
async fn client_keeps_copy_after_link_ends(pool: PgPool) {
    let users = LinkedUsers::new(pool).await;
    let (copy, _) = users.assign_workout(&build_workout("private")).await;

    users.end_link(&users.trainer).await;

    assert_eq!(pull_record_data(&users.client).await, json!([copy.data]));
}
