use crate::support::*;

#[sqlx::test]
async fn deletion_is_pulled_as_tombstone_without_content(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let session = build_session();
    user.store([&session]).await;

    user.store([&session.with("/deleted", true)]).await;

    let tombstone = &user.pull(1).await["records"][0]["record"]["data"];
    assert_eq!(tombstone["deleted"], true);
    assert_eq!(tombstone["exercises"], json!([]));
}

#[sqlx::test]
async fn deletion_of_invalid_unpushed_record_is_applied(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let invalid_records = [
        build_exercise("\0"),
        build_workout("public").with("/items/0/note", "\0"),
        build_session().with("/title", "\0"),
        build_body_entry().with("/note", "\0"),
        build_post(&build_session(), "public").with("/caption", "\0"),
    ];

    for record in invalid_records {
        let result = user.push(&record.with("/deleted", true)).await;

        assert_eq!(result["status"], "applied", "{}", record.kind);
    }
}

#[sqlx::test]
async fn tombstone_does_not_keep_date_outside_year_range(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let entry = build_body_entry().with("/date", "-0001-01-01");

    user.store([&entry.with("/deleted", true)]).await;

    assert_eq!(user.fetch_stored(&entry).await["date"], "1970-01-01");
}

#[sqlx::test]
async fn deletion_on_two_devices_is_no_conflict(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("private");
    let deletion = workout.with("/deleted", true);
    user.store([&workout, &deletion]).await;

    let result = user.create_device().push(&deletion, Some(1)).await;

    assert_eq!(result["status"], "applied");
}

#[sqlx::test]
async fn edit_of_current_tombstone_restores_record(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let workout = build_workout("public");
    user.store([&workout, &workout.with("/deleted", true)])
        .await;

    user.create_device().push(&workout, Some(2)).await;

    user.get(&workout.path()).await.assert_status_ok();
}

#[sqlx::test]
async fn deletion_of_stored_exercise_archives_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let exercise = build_exercise("Viking Press");
    user.store([&exercise]).await;

    user.store([&exercise.with("/deleted", true)]).await;

    let expected = exercise.with("/ownerId", user.id).with("/archived", true);
    assert_eq!(user.fetch_stored(&exercise).await, expected.data);
}
