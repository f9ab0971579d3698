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
