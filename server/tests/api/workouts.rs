use crate::support::*;

fn build_write(workout: &TestRecord) -> Value {
    json!({
        "deviceId": Uuid::new_v4(),
        "mutationId": 1,
        "baseVersion": null,
        "workout": workout.data,
    })
}

#[sqlx::test]
async fn get_workout_returns_only_shareable_fields(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public").with("/scheduledWeekdays", [1, 4]);
    author.store([&workout]).await;

    let detail = viewer.get_json(&workout.path()).await;

    let expected = json!({
        "id": workout.id,
        "author": {
            "id": author.id,
            "handle": "author",
            "displayName": "author",
            "avatarMediaId": null,
            "avatarUrl": null,
            "gym": null,
            "isTrainer": false,
        },
        "title": "Heavy Push",
        "description": null,
        "visibility": "public",
        "items": workout.data["items"],
        "exercises": [{
            "id": BENCH_PRESS_ID,
            "name": "Bench Press",
            "muscleGroup": "chest",
            "secondaryMuscles": ["triceps", "shoulders"],
            "equipment": "barbell",
            "measurementType": "weight_reps",
            "isCustom": false,
            "mediaIds": [],
        }],
        "saveCount": 0,
        "savedCopyId": null,
    });
    assert_eq!(detail, expected);
}

#[sqlx::test]
async fn get_workout_returns_copy_of_viewer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    author.store([&workout]).await;
    let copy = viewer.save(&workout).await;

    let detail = viewer.get_json(&workout.path()).await;

    assert_eq!(detail["savedCopyId"], json!(copy.id));
}

#[sqlx::test]
async fn get_workout_returns_404_after_deletion(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let workout = build_workout("public");
    owner.store([&workout]).await;

    owner.store([&workout.with("/deleted", true)]).await;

    owner.get(&workout.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn put_workout_is_pulled(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");

    user.put(&workout.path(), build_write(&workout)).await;

    let records = &user.pull(0).await["records"];
    assert_eq!(select_each(records, "/record/data/id"), json!([workout.id]));
}

#[sqlx::test]
async fn put_workout_detects_conflict(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    user.store([&workout]).await;

    let response = user
        .put(
            &workout.path(),
            build_write(&workout.with("/title", "Edited")),
        )
        .await;

    response.assert_json_contains(&json!({ "status": "conflict" }));
}

#[sqlx::test]
async fn put_workout_returns_422_for_invalid_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private").with("/title", "");

    let response = user.put(&workout.path(), build_write(&workout)).await;

    response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
}

#[sqlx::test]
async fn put_workout_returns_422_if_ids_differ(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let path = format!("/workouts/{}", Uuid::new_v4());

    let response = user
        .put(&path, build_write(&build_workout("private")))
        .await;

    response.assert_status(StatusCode::UNPROCESSABLE_ENTITY);
}

#[sqlx::test]
async fn put_workout_returns_404_for_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let other = app.create_user("other").await;
    let workout = build_workout("public");
    owner.store([&workout]).await;

    let response = other.put(&workout.path(), build_write(&workout)).await;

    response.assert_status_not_found();
}
