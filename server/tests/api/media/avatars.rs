use crate::support::*;

async fn create_user_with_avatar(app: &TestApp) -> (TestUser, TestFile) {
    let user = app.create_user("user").await;
    let photo = app.upload_photo(&user).await;
    user.patch("/me", json!({ "avatarMediaId": photo.id }))
        .await
        .assert_status_ok();
    (user, photo)
}

#[sqlx::test]
async fn avatar_set_before_upload_has_url_once_ready(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let photo = build_photo();

    let response = user
        .patch("/me", json!({ "avatarMediaId": photo.id }))
        .await;
    response.assert_json_contains(&json!({ "avatarMediaId": photo.id, "avatarUrl": null }));

    let media = app.upload_file(&user, &photo).await;
    assert_eq!(
        download_url(&user.get_json("/me").await["avatarUrl"]).await,
        download_url(&media["url"]).await
    );
}

#[sqlx::test]
async fn profile_has_avatar_url(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (user, photo) = create_user_with_avatar(&app).await;
    let viewer = app.create_user("viewer").await;

    let profile: Value = viewer.get_profile(&user).await.json();

    assert_eq!(
        download_url(&profile["user"]["avatarUrl"]).await,
        download_url(&user.get_media(&photo).await["url"]).await
    );
}

#[sqlx::test]
async fn null_clears_avatar(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (user, _) = create_user_with_avatar(&app).await;

    let response = user.patch("/me", json!({ "avatarMediaId": null })).await;

    response.assert_json_contains(&json!({ "avatarMediaId": null, "avatarUrl": null }));
}

#[sqlx::test]
async fn absent_field_keeps_avatar(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (user, photo) = create_user_with_avatar(&app).await;

    let response = user.patch("/me", json!({ "unit": "lb" })).await;

    response.assert_json_contains(&json!({ "avatarMediaId": photo.id }));
}

#[sqlx::test]
async fn video_gives_no_avatar_url(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let video = TestFile::from_fixture("location.mp4");
    app.upload_file(&user, &video).await;

    let response = user
        .patch("/me", json!({ "avatarMediaId": video.id }))
        .await;

    response.assert_json_contains(&json!({ "avatarUrl": null }));
}
