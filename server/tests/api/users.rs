use crate::support::*;

#[sqlx::test]
async fn profile_has_name_and_gym(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let viewer = app.create_user("viewer").await;
    let fields = json!({ "displayName": "Nadia Okafor", "gym": "Eastside Barbell" });
    user.patch("/me", fields.clone()).await;

    viewer
        .get_profile(&user)
        .await
        .assert_json_contains(&json!({ "user": fields }));
}

#[sqlx::test]
async fn workout_count_covers_only_visible_workouts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let viewer = app.create_user("viewer").await;
    user.store(&["public", "followers", "private"].map(build_workout))
        .await;

    viewer
        .get_profile(&user)
        .await
        .assert_json_contains(&json!({ "workoutCount": 1 }));
}

#[sqlx::test]
async fn user_without_handle_has_no_profile(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;
    let user = app.sign_in("user").await;

    viewer.get_profile(&user).await.assert_status_not_found();
}

#[sqlx::test]
async fn purged_follower_is_not_counted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let follower = app.create_follower(&user).await;
    follower.share(&build_session(), "public").await;

    app.purge_user(&follower).await;

    user.get_profile(&user)
        .await
        .assert_json_contains(&json!({ "followerCount": 0 }));
}

#[sqlx::test]
async fn lists_have_presigned_avatar_urls(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let viewer = app.create_user("viewer").await;
    let user = app.create_follower(&viewer).await;
    let photo = app.upload_photo(&user).await;
    user.patch("/me", json!({ "avatarMediaId": photo.id }))
        .await;
    let post = user.share(&build_workout("public"), "public").await;
    user.add_comment(&post, "Hello").await;
    let expected = download_url(&user.get_media(&photo).await["url"]).await;

    for (path, pointer) in [
        ("/activity".to_owned(), "/activities/0/actor"),
        (format!("{}/comments", post.path()), "/comments/0/author"),
        (format!("/users/{}/followers", viewer.id), "/users/0/user"),
        (format!("/users/{}/posts", user.id), "/posts/0/author"),
        (format!("/users/{}/workouts", user.id), "/workouts/0/author"),
    ] {
        let page = viewer.get_json(&path).await;

        let avatar_url = &page.pointer(pointer).unwrap()["avatarUrl"];
        assert_eq!(download_url(avatar_url).await, expected, "{path}");
    }
}
