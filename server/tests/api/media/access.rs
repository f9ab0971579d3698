use crate::support::*;

struct BodyPhoto {
    owner: TestUser,
    file: TestFile,
    entry: TestRecord,
}

async fn create_body_photo(app: &TestApp) -> BodyPhoto {
    let owner = app.create_user("owner").await;
    let file = app.upload_photo(&owner).await;
    let entry = build_body_entry().with("/photoMediaId", file.id);
    owner.store([&entry]).await;
    BodyPhoto { owner, file, entry }
}

async fn create_viewers(app: &TestApp, owner: &TestUser) -> [TestUser; 3] {
    [
        app.create_follower(owner).await,
        app.create_trainer(owner).await,
        app.create_user("stranger").await,
    ]
}

#[sqlx::test]
async fn private_body_photo_is_404_for_follower_trainer_and_stranger(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let BodyPhoto { owner, file, .. } = create_body_photo(&app).await;

    for viewer in create_viewers(&app, &owner).await {
        viewer.get(&file.path()).await.assert_status_not_found();
        viewer
            .complete_upload(&file)
            .await
            .assert_status_not_found();
    }
}

#[sqlx::test]
async fn attaching_private_body_photo_grants_no_access(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let BodyPhoto { owner, file, .. } = create_body_photo(&app).await;

    for viewer in create_viewers(&app, &owner).await {
        let session = build_session();
        let post = build_post(&session, "public").with("/mediaId", file.id);
        let entry = build_body_entry().with("/photoMediaId", file.id);
        let exercise = build_exercise("Saxon Press").with("/mediaIds", [file.id]);

        viewer
            .push_batch([&session, &post, &entry, &exercise])
            .await;
        viewer
            .patch("/me", json!({ "avatarMediaId": file.id }))
            .await;

        viewer.get(&file.path()).await.assert_status_not_found();
        viewer.get(&post.path()).await.assert_status_not_found();
        assert_eq!(viewer.get_json("/me").await["avatarUrl"], json!(null));
    }
}

#[sqlx::test]
async fn request_upload_refuses_id_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let BodyPhoto { file, .. } = create_body_photo(&app).await;
    let stranger = app.create_user("stranger").await;

    let response = stranger.post("/media", file.build_upload_request()).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "validation_failed",
    );
}

#[sqlx::test]
async fn timeline_post_shows_photo_until_entry_is_unshared(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let BodyPhoto { owner, file, entry } = create_body_photo(&app).await;
    let follower = app.create_follower(&owner).await;

    owner.share(&entry.with("/shared", true), "followers").await;
    download_url(&follower.get_media(&file).await["url"]).await;

    owner.store([&entry]).await;
    follower.get(&file.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn timeline_post_without_photo_part_gives_no_url(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let BodyPhoto { owner, file, entry } = create_body_photo(&app).await;
    let follower = app.create_follower(&owner).await;
    let post = build_post(&entry, "public").with("/timelineParts/photo", false);

    owner.store([&entry.with("/shared", true), &post]).await;

    let detail = follower.get_json(&post.path()).await;
    assert_eq!(detail["post"]["imageUrl"], json!(null));
    follower.get(&file.path()).await.assert_status_not_found();
}

#[sqlx::test]
async fn public_copy_does_not_expose_media_of_private_source(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let owner = app.create_user("owner").await;
    let copier = app.create_user("copier").await;
    let file = build_photo();
    let exercise = build_exercise("Saxon Press").with("/mediaIds", [file.id]);
    let workout = build_workout_of(&exercise, "public");
    owner.store([&exercise, &workout]).await;
    let public_copy = copier.save(&workout).await.with("/visibility", "public");
    copier.create_device().push(&public_copy, Some(2)).await;

    owner.store([&workout.with("/visibility", "private")]).await;

    for viewer in [copier, app.create_follower(&owner).await] {
        viewer.get(&public_copy.path()).await.assert_status_ok();
        viewer.get(&file.path()).await.assert_status_not_found();
    }
}
