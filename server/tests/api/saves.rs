use crate::support::*;

#[sqlx::test]
async fn save_makes_private_copy_with_source_link(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public").with("/scheduledWeekdays", [1]);
    author.store([&workout]).await;

    let copy = viewer.save(&workout).await;

    let stored = viewer.fetch_stored(&copy).await;
    assert_eq!(stored["title"], "Heavy Push");
    assert_eq!(stored["visibility"], "private");
    assert_eq!(stored["scheduledWeekdays"], json!([]));
    assert_eq!(stored["sourceWorkoutId"], json!(workout.id));
    assert_eq!(stored["sourceAuthorHandle"], "author");
}

#[sqlx::test]
async fn concurrent_saves_make_one_copy(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    let post = author.share(&workout, "public").await;

    let (first, second) = tokio::join!(viewer.save(&workout), viewer.save(&post));

    assert_eq!(first.id, second.id);
    assert_eq!(viewer.get_json(&workout.path()).await["saveCount"], 1);
}

#[sqlx::test]
async fn save_after_deleting_copy_makes_new_copy_and_counts_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    author.store([&workout]).await;
    let first = viewer.save(&workout).await;
    viewer
        .create_device()
        .push(&first.with("/deleted", true), Some(1))
        .await;

    let second = viewer.save(&workout).await;

    assert_ne!(second.id, first.id);
    assert_eq!(viewer.get_json(&workout.path()).await["saveCount"], 1);
}

#[sqlx::test]
async fn save_of_own_workout_returns_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let workout = build_workout("public");
    owner.store([&workout]).await;

    assert_eq!(owner.save(&workout).await.id, workout.id);
}

#[sqlx::test]
async fn save_returns_404_for_hidden_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("followers");
    author.store([&workout]).await;

    viewer
        .request_save(&workout)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn copy_of_followers_workout_stays_private(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let workout = build_workout("followers");
    author.store([&workout]).await;
    let copy = follower.save(&workout).await;
    let edit = copy
        .with("/visibility", "public")
        .with("/visibilityLocked", false);

    follower.create_device().push(&edit, Some(1)).await;

    assert_eq!(follower.fetch_stored(&copy).await["visibility"], "private");
}

#[sqlx::test]
async fn copy_survives_deletion_of_source(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    author.store([&workout]).await;
    let copy = viewer.save(&workout).await;

    author.store([&workout.with("/deleted", true)]).await;

    let pulled = &viewer.pull(1).await["records"][0]["record"]["data"];
    assert_eq!(*pulled, copy.with("/sourceAuthorHandle", Value::Null).data);
}

#[sqlx::test]
async fn copy_can_be_edited_after_author_is_purged(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let exercise = build_exercise("Saxon Press");
    let workout = build_workout_of(&exercise, "public");
    author.store([&exercise, &workout]).await;
    let copy = viewer.save(&workout).await;
    app.purge_user(&author).await;
    viewer.pull(0).await;

    let result = viewer
        .create_device()
        .push(&copy.with("/title", "Mine"), Some(2))
        .await;

    assert_eq!(result["status"], "applied");
}

#[sqlx::test]
async fn save_copies_custom_exercise(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let exercise = build_exercise("Saxon Press");
    let workout = build_workout_of(&exercise, "public");
    author.store([&exercise, &workout]).await;

    let records = viewer.save_with_exercises(&workout).await;

    assert_eq!(records[0].data["sourceExerciseId"], json!(exercise.id));
    assert_eq!(records[0].data["ownerId"], json!(viewer.id));
    assert_eq!(
        records[1].data["items"][0]["exerciseId"],
        json!(records[0].id)
    );
}

#[sqlx::test]
async fn save_matches_custom_exercise_by_normalized_name(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let exercise = build_exercise("Zoë’s Press");
    let workout = build_workout_of(&exercise, "public");
    author.store([&exercise, &workout]).await;
    let own_exercise = build_exercise("ZOES  - press!");
    viewer.store([&own_exercise]).await;

    let copy = viewer.save(&workout).await;

    assert_eq!(copy.data["items"][0]["exerciseId"], json!(own_exercise.id));
}

#[sqlx::test]
async fn save_does_not_match_another_measurement_type(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let exercise = build_exercise("Saxon Press");
    let workout = build_workout_of(&exercise, "public");
    author.store([&exercise, &workout]).await;
    viewer
        .store([&build_exercise("Saxon Press").with("/measurementType", "duration")])
        .await;

    let records = viewer.save_with_exercises(&workout).await;

    assert_eq!(records[0].data["sourceExerciseId"], json!(exercise.id));
}

#[sqlx::test]
async fn save_of_linked_session_post_copies_workout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let workout = build_workout("public");
    author.store([&workout]).await;
    let post = author
        .share(&build_session().with("/workoutId", workout.id), "public")
        .await;

    let copy = viewer.save(&post).await;

    assert_eq!(copy.data["sourceWorkoutId"], json!(workout.id));
}

#[sqlx::test]
async fn save_of_unlinked_session_post_builds_workout_from_working_sets(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let sets = [build_set(60.0, 8), build_set(100.0, 5), build_set(90.0, 6)];
    let session = build_session()
        .with("/exercises/0/sets", sets)
        .with("/exercises/0/sets/0/setType", "warmup")
        .with("/exercises/0/note", "Shoulder pain");
    let post = author.share(&session, "public").await;

    let response = viewer.request_save(&post).await;

    let item = json!({ "targetSets": 2, "targetReps": 5, "targetWeightKg": 100.0, "note": null });
    let copy = json!({ "title": "Chest Day", "sourcePostId": post.id, "items": [item] });
    response.assert_json_contains(&json!({ "records": [{ "record": { "data": copy } }] }));
}

#[sqlx::test]
async fn save_of_session_post_is_idempotent(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_session(), "public").await;

    assert_eq!(viewer.save(&post).await.id, viewer.save(&post).await.id);
}

#[sqlx::test]
async fn copy_of_followers_session_post_is_locked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    let post = author.share(&build_session(), "followers").await;

    assert_eq!(follower.save(&post).await.data["visibilityLocked"], true);
}

#[sqlx::test]
async fn save_of_session_with_41_exercises_returns_422(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let exercise = build_session_exercise(BENCH_PRESS_ID, &[build_set(100.0, 5)]);
    let post = author
        .share(
            &build_session().with("/exercises", vec![exercise; 41]),
            "public",
        )
        .await;

    viewer
        .request_save(&post)
        .await
        .assert_status(StatusCode::UNPROCESSABLE_ENTITY);
}

#[sqlx::test]
async fn save_of_graph_post_returns_400(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let post = author.share(&build_exercise("Saxon Press"), "public").await;

    viewer.request_save(&post).await.assert_status_bad_request();
}
