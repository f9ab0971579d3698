use crate::support::*;

#[sqlx::test]
async fn push_stores_each_record_kind_for_a_second_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let exercise = build_exercise("Viking Press");
    let workout = build_workout_of(&exercise, "public");
    let post = build_post(&workout, "public");

    user.store([
        &exercise,
        &workout,
        &build_session(),
        &build_body_entry(),
        &post,
    ])
    .await;

    let changes = app.sign_in("user").await.pull(0).await;
    assert_eq!(
        select_each(&changes["records"], "/record/kind"),
        json!(["exercise", "workout", "session", "body_entry", "post"])
    );
}

#[sqlx::test]
async fn push_keeps_every_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let mut workout = build_workout("followers")
        .with("/ownerId", user.id)
        .with("/scheduledWeekdays", [1, 4])
        .with("/items/0/targetWeightKg", 61.25);
    workout.data["scheduleUpdatedAt"] = json!("2025-03-01T10:00:00.000Z");

    user.store([&workout]).await;

    assert_eq!(user.fetch_stored(&workout).await, workout.data);
}

#[sqlx::test]
async fn batch_is_applied_in_order(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");

    user.store([&workout, &workout.with("/title", "Second")])
        .await;

    assert_eq!(user.fetch_stored(&workout).await["title"], "Second");
}

#[sqlx::test]
async fn items_are_stored_in_position_order(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let items = [build_item(BENCH_PRESS_ID, 7), build_item(BACK_SQUAT_ID, 2)];
    let workout = build_workout("private").with("/items", items);

    user.store([&workout]).await;

    let items = &user.fetch_stored(&workout).await["items"];
    assert_eq!(select_each(items, "/position"), json!([0, 1]));
    assert_eq!(items[0]["exerciseId"], json!(BACK_SQUAT_ID));
}

#[sqlx::test]
async fn weight_is_stored_to_4_decimal_places(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let entry = build_body_entry().with("/weightKg", 81.6466266);

    user.store([&entry]).await;

    assert_eq!(user.fetch_stored(&entry).await["weightKg"], 81.6466);
}

#[sqlx::test]
async fn estimate_of_set_is_recalculated(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let session = build_session().with("/exercises/0/sets/0/estMaxKg", 999);

    user.store([&session]).await;

    let stored = user.fetch_stored(&session).await;
    assert_eq!(stored["exercises"][0]["sets"][0]["estMaxKg"], 116.6667);
}

#[sqlx::test]
async fn estimate_of_personal_best_is_recalculated(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let session = build_session_with_personal_best(999.0);

    user.store([&session]).await;

    let stored = user.fetch_stored(&session).await;
    assert_eq!(stored["personalBests"][0]["value"], 116.6667);
}

#[sqlx::test]
async fn invalid_record_does_not_block_its_batch(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let invalid = build_workout("private").with("/title", "");

    let results = user.push_batch([&invalid, &build_session()]).await;

    assert_eq!(
        select_each(&results, "/status"),
        json!(["invalid", "applied"])
    );
}

#[sqlx::test]
async fn malformed_record_does_not_block_its_batch(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let malformed = build_workout("private").with("/items/0/targetSets", "three");

    let results = user.push_batch([&malformed, &build_session()]).await;

    assert_eq!(
        select_each(&results, "/status"),
        json!(["invalid", "applied"])
    );
    assert_eq!(
        results[0]["error"]["fieldErrors"][0]["field"],
        "items[0].targetSets"
    );
}

#[sqlx::test]
async fn rejected_edit_returns_current_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    user.store([&workout]).await;

    let result = user.push(&workout.with("/title", 5)).await;

    assert_eq!(result["current"]["record"]["data"]["title"], "Heavy Push");
}

#[sqlx::test]
async fn missing_reference_is_applied_when_resent_after_its_exercise(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let device = user.create_device();
    let exercise = build_exercise("Viking Press");
    let mutation = build_mutation(&build_workout_of(&exercise, "private"), None);

    let first_result = device.send_mutation(&mutation).await;
    device.push(&exercise, None).await;
    let second_result = device.send_mutation(&mutation).await;

    assert_eq!(first_result["status"], "missing_reference");
    assert_eq!(second_result["status"], "applied");
}

#[sqlx::test]
async fn session_does_not_depend_on_its_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let result = user
        .push(&build_session().with("/workoutId", Uuid::new_v4()))
        .await;

    assert_eq!(result["status"], "applied");
}

#[sqlx::test]
async fn push_cannot_set_server_fields(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let other = app.create_user("other").await;
    let workout = build_workout("public").with("/ownerId", user.id);
    let forged = workout
        .with("/ownerId", other.id)
        .with("/assignedById", other.id)
        .with("/assignedByName", "Other")
        .with("/sourceWorkoutId", Uuid::new_v4())
        .with("/sourcePostId", Uuid::new_v4())
        .with("/sourceAuthorHandle", "other")
        .with("/visibilityLocked", true);

    user.store([&forged]).await;

    assert_eq!(user.fetch_stored(&workout).await, workout.data);
}

#[sqlx::test]
async fn push_with_id_of_another_user_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let other = app.create_user("other").await;
    let workout = build_workout("public");
    owner.store([&workout]).await;
    let changes_before = owner.pull(0).await;
    let forgeries = [
        workout.with("/title", "Replaced"),
        workout.with("/deleted", true),
        build_session().with("/id", workout.id),
    ];

    let results = other.push_batch(&forgeries).await;

    assert_eq!(
        select_each(&results, "/status"),
        json!(["invalid", "invalid", "invalid"])
    );
    assert_eq!(select_each(&results, "/current"), json!([null, null, null]));
    assert_eq!(owner.pull(0).await, changes_before);
    assert_eq!(other.pull(0).await["records"], json!([]));
}

#[sqlx::test]
async fn post_cannot_refer_to_session_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let other = app.create_user("other").await;
    let session = build_session();
    owner.store([&session]).await;

    let result = other.push(&build_post(&session, "public")).await;

    assert_eq!(result["status"], "missing_reference");
}

#[sqlx::test]
async fn workout_cannot_refer_to_exercise_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let other = app.create_user("other").await;
    let exercise = build_exercise("Viking Press");
    owner.store([&exercise]).await;

    let result = other.push(&build_workout_of(&exercise, "public")).await;

    assert_eq!(result["status"], "missing_reference");
}

#[sqlx::test]
async fn record_cannot_change_its_kind(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    user.store([&workout]).await;

    let result = user.push(&build_session().with("/id", workout.id)).await;

    assert_eq!(result["error"]["fieldErrors"][0]["field"], "id");
}

#[sqlx::test]
async fn post_cannot_change_its_source(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let post = user.share(&build_session(), "public").await;
    let other_session = build_session();
    user.store([&other_session]).await;

    let result = user.push(&post.with("/refId", other_session.id)).await;

    assert_eq!(result["error"]["fieldErrors"][0]["field"], "refId");
}

#[sqlx::test]
async fn post_type_must_match_its_source(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let entry = build_body_entry();
    user.store([&entry]).await;

    let result = user
        .push(&build_post(&entry, "public").with("/type", "session"))
        .await;

    assert_eq!(result["error"]["fieldErrors"][0]["field"], "refId");
}
