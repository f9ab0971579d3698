use crate::support::*;

#[sqlx::test]
async fn push_creates_media_row_for_owner(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let media_id = Uuid::new_v4();

    user.store([&build_body_entry().with("/photoMediaId", media_id)])
        .await;

    let query = sqlx::query_as("select id, owner_id from media");
    let rows: Vec<(Uuid, Uuid)> = query.fetch_all(&app.pool).await.unwrap();
    assert_eq!(rows, [(media_id, user.id)]);
}

#[sqlx::test]
async fn push_refuses_media_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let other = app.create_user("other").await;
    let media_id = Uuid::new_v4();
    owner
        .store([&build_body_entry().with("/photoMediaId", media_id)])
        .await;
    let post = other.share(&build_session(), "public").await;
    let records = [
        build_body_entry().with("/photoMediaId", media_id),
        build_exercise("Saxon Press").with("/mediaIds", [media_id]),
        post.with("/mediaId", media_id),
    ];

    let results = other.push_batch(&records).await;

    assert_eq!(
        select_each(&results, "/error/fieldErrors/0/field"),
        json!(["photoMediaId", "mediaIds", "mediaId"])
    );
}

#[sqlx::test]
async fn copied_exercise_can_be_edited_with_media_of_its_source(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let viewer = app.create_user("viewer").await;
    let exercise = build_exercise("Saxon Press").with("/mediaIds", [Uuid::new_v4()]);
    let workout = build_workout_of(&exercise, "public");
    author.store([&exercise, &workout]).await;
    let copy = &viewer.save_with_exercises(&workout).await[0];

    let result = viewer
        .create_device()
        .push(&copy.with("/name", "Renamed"), Some(1))
        .await;

    assert_eq!(result["status"], "applied");
    assert_eq!(
        viewer.fetch_stored(copy).await["mediaIds"],
        exercise.data["mediaIds"]
    );
}
